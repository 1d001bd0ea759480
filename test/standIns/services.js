import { randomUUID } from "node:crypto";
import { createPersonalData } from "../../src/services/personal/personalData.js";
import { createReferenceData } from "../../src/services/reference/referenceData.js";

/** The real data services on `storage`, with an outside `world` that a test sets and reads. */
export function createTestServices(storage, bundle) {
  const world = {
    isOnline: true,
    browserRefuses: false,
    openedUrls: [],
    sharedText: null,
    pickedFile: null,
    clipboard: "",
  };
  async function share(name, text) {
    world.sharedText = text;
  }
  async function open(url) {
    if (world.browserRefuses) throw new Error("No app can open this link");
    world.openedUrls.push(url);
  }
  return {
    world,
    reference: createReferenceData({ sqlite: storage.sqlite, ...bundle }),
    personal: createPersonalData(storage),
    connectivity: { isOnline: async () => world.isOnline },
    browser: { open },
    files: { shareJson: share, shareText: share, pickFile: async () => world.pickedFile },
    clipboard: { read: async () => world.clipboard },
    newUuid: randomUUID,
    app: { version: "1.0.0", blog: { name: "A blog", url: "https://example.org/blog" } },
  };
}

export function fileWith(text) {
  const bytes = Buffer.from(text);
  return { size: bytes.length, readBytes: async () => bytes };
}
