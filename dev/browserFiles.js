import { getDocumentAsync } from "expo-document-picker";

const DOWNLOAD_TIME_MS = 10000;

function download(name, text, type) {
  const href = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_TIME_MS);
}

/** A browser has no share sheet and no app files, so sharing becomes a download. */
export const browserFiles = {
  shareJson: async (name, text) => download(name, text, "application/json"),
  shareText: async (title, text) => download(`${title}.txt`, text, "text/plain"),

  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({ type: "*/*", base64: false });
    if (canceled) return null;
    const [{ file }] = assets;
    return { size: file.size, readBytes: () => file.arrayBuffer() };
  },
};
