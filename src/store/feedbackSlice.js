import i18n from "../i18n/index.js";

export const feedbackSlice = (set, get) => ({
  toast: null,
  question: null,

  showToast: (title, { detail, isError = false } = {}) => set({ toast: { title, detail, isError } }),
  dismissToast: () => set({ toast: null }),

  /** Runs `work` and says whether it succeeded. A failure becomes a toast, worded under `failures`. */
  async attempt(failure, work) {
    try {
      await work();
      return true;
    } catch (error) {
      const detail = /\bfull\b|no space/i.test(error?.message)
        ? i18n.t("failures.storageFull")
        : i18n.t(`failures.${failure}.detail`);
      get().showToast(i18n.t(`failures.${failure}.title`), { detail, isError: true });
      return false;
    }
  },

  /** Shows a dialog. Resolves to the chosen answer's value, or to undefined when it is cancelled. */
  ask: (question) =>
    new Promise((resolve) => {
      get().question?.answer(undefined);
      function answer(value) {
        set({ question: null });
        resolve(value);
      }
      set({ question: { ...question, answer } });
    }),
});
