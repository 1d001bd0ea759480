import i18n from "../i18n/index.js";
import { countEntries, previewImport } from "../rules/backup/changes.js";
import { BackupRefusal, checkBackupSize, readBackup, writeBackup } from "../rules/backup/format.js";

export function backupSlice(set, get, { personal, files }) {
  // The share sheet and the file picker both throw when opened twice, so one task runs at a time.
  async function asTask(name, work) {
    if (get().task) return;
    set({ task: { name } });
    await get().attempt(name, work);
    set({ task: null });
  }

  async function pickBackup() {
    const file = await files.pickFile();
    if (!file) return undefined;
    try {
      checkBackupSize(file.size);
      const backup = readBackup(await file.readBytes());
      return { backup, ...previewImport(await personal.exportAll(), backup) };
    } catch (error) {
      if (!(error instanceof BackupRefusal)) throw error;
      get().showToast(i18n.t("backup.refused"), {
        detail: i18n.t(`backup.refusals.${error.reason}`, error.details),
        isError: true,
      });
      return undefined;
    }
  }

  async function showOutcome(name, detail) {
    // The write has committed by now, so a failed read must not be reported as a failed write.
    if (await get().attempt("reload", get().loadPersonalData))
      get().showToast(i18n.t(`backup.done.${name}`), { detail });
  }

  function offerUndo(name, receipt) {
    // A repeat that changed nothing must not take away the way back from the first time.
    if (receipt.changes.length > 0 || !get().undoable) set({ undoable: { name, receipt } });
    return showOutcome(name, receipt.settingsError && i18n.t("backup.settingsNotSaved"));
  }

  return {
    task: null,
    undoable: null,

    exportBackup: () =>
      asTask("export", async () => {
        const now = new Date().toISOString();
        const text = writeBackup(await personal.exportAll(), (id) => get().foodsById.get(id)?.name, now);
        await files.shareJson(`sitswell-backup-${now.slice(0, 10)}.json`, text);
      }),

    /** `chooseMode(preview)` asks the user for "merge" or "replace", and may decline. */
    importBackup: (chooseMode) =>
      asTask("import", async () => {
        const preview = await pickBackup();
        const mode = preview && (await chooseMode(preview));
        if (!mode) return;
        const showProgress = (progress) => set({ task: { name: "import", progress } });
        showProgress(0);
        await offerUndo("import", await personal.importAll(mode, preview.backup, showProgress));
      }),

    /** `confirm(counts)` asks the user first. */
    deleteAll: (confirm) =>
      asTask("deleteAll", async () => {
        if (await confirm(countEntries(await personal.exportAll())))
          await offerUndo("deleteAll", await personal.deleteAll());
      }),

    undo: () =>
      asTask("undo", async () => {
        const { keptNewer } = await personal.undo(get().undoable.receipt);
        set({ undoable: null });
        await showOutcome("undo", keptNewer > 0 && i18n.t("backup.keptNewer", { count: keptNewer }));
      }),
  };
}
