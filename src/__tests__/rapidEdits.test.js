import fc from "fast-check";
import { backupText, holds, manyEntries } from "../../test/arbitraries.js";
import { buildBundle } from "../../test/fixtureContent.js";
import { createPhoneStorage } from "../../test/standIns/phoneStorage.js";
import { createTestServices, fileWith } from "../../test/standIns/services.js";
import { createAppStore } from "../store/StoreProvider.js";

const bundle = buildBundle({ apple: {} });

async function launch(storage) {
  await storage.quitApp();
  const services = createTestServices(storage, bundle);
  const store = createAppStore(services);
  await store.getState().start();
  return { store, ...services };
}

const EDITS = {
  note: {
    write: (app, id, turn) => app.saveNote(id, `note ${turn}`),
    expected: (turn) => `note ${turn}`,
    read: (app, id) => app.loadNote(id),
  },
  override: {
    write: (app, id, turn) => app.setOverride(id, "histamine", turn % 4),
    expected: (turn) => turn % 4,
    read: (app, id) => app.marks.overrides.get(id).histamine,
  },
  star: {
    write: (app, id, turn) => app.setStarred(id, turn % 2 === 0),
    expected: (turn) => turn % 2 === 0,
    read: (app, id) => app.marks.starredIds.has(id),
  },
};

const anyEdit = fc.record({
  kind: fc.constantFrom(...Object.keys(EDITS)),
  id: fc.integer({ min: 1, max: 12 }),
});
const failingWrites = fc.uniqueArray(fc.integer({ min: 1, max: 110 }), { maxLength: 12 });

test("after 100 rapid edits, some during an import, the screen equals the disk and no success is lost", () =>
  holds(
    [fc.array(anyEdit, { minLength: 100, maxLength: 100 }), failingWrites],
    async (edits, failing) => {
      const storage = createPhoneStorage();
      const { store, world } = await launch(storage);
      const app = store.getState();
      const outcomes = [];
      const fire = (count) => {
        for (const { kind, id } of edits.slice(outcomes.length, outcomes.length + count))
          outcomes.push(EDITS[kind].write(app, id, outcomes.length));
      };
      let writes = 0;
      storage.beforeWrite = (sql) => {
        if (sql.startsWith("BEGIN")) fire(40);
        if (failing.includes(++writes)) throw new Error("disk I/O error");
      };

      world.pickedFile = fileWith(backupText(manyEntries(1500, "imported")));
      fire(30);
      await app.importBackup(() => "merge");
      fire(30);
      const succeeded = await Promise.all(outcomes);
      expect(succeeded).toHaveLength(100);

      const relaunched = (await launch(storage)).store.getState();
      expect(store.getState().marks).toEqual(relaunched.marks);
      const lastSuccesses = new Map(
        edits.flatMap((edit, turn) =>
          succeeded[turn] ? [[`${edit.kind} ${edit.id}`, { ...edit, turn }]] : [],
        ),
      );
      for (const { kind, id, turn } of lastSuccesses.values())
        expect(await EDITS[kind].read(relaunched, id)).toBe(EDITS[kind].expected(turn));
    },
    5,
  ));
