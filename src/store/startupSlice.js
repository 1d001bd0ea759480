import { NewerDatabaseError } from "../services/personal/migrations.js";

// A database that fails to load may never answer at all.
const TIME_LIMIT_MS = 30000;

export const startupSlice = (set, get, { personal, app }) => ({
  app,
  status: "loading",
  failure: null,

  async start() {
    set({ status: "loading", failure: null });
    const fail = (cause, error) => set({ status: "failed", failure: { cause, detail: error?.message } });
    const timer = setTimeout(() => fail("slow"), TIME_LIMIT_MS);
    let stage = "reference";
    try {
      set({ settings: await personal.getSettings() });
      // One after the other: two first opens at once can lose a database's contents.
      await get().loadCatalogue();
      stage = "personal";
      await personal.open();
      await get().loadPersonalData();
      set({ status: "ready" });
    } catch (error) {
      fail(error instanceof NewerDatabaseError ? "newer" : stage, error);
    } finally {
      clearTimeout(timer);
    }
  },
});
