/** The few things that reach outside the app, each only when the user taps. */
export const outsideSlice = (set, get, { connectivity, browser, files, clipboard }) => ({
  openLink: (url) =>
    get().attempt("link", async () => {
      if (!(await connectivity.isOnline())) throw new Error("Offline");
      await browser.open(url);
    }),

  shareText: (title, text) => get().attempt("share", () => files.shareText(title, text)),

  paste: (onText) =>
    get().attempt("paste", async () => {
      // A refused paste on iOS looks the same as an empty clipboard.
      const text = await clipboard.read();
      if (text.trim() === "") throw new Error("No text");
      onText(text);
    }),
});
