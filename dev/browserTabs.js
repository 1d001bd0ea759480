/** expo-linking would replace the app's own tab. */
export const newTabBrowser = {
  async open(url) {
    const tab = window.open(url);
    if (!tab) throw new Error("The browser refused to open a tab.");
    tab.opener = null;
  },
};

/** A browser lends its SQLite files to one tab at a time, and after a refusal only a reload can ask again. */
export function inOneTabOnly(reference) {
  let wasRefused = false;
  async function open() {
    if (wasRefused) window.location.reload();
    try {
      await reference.open();
    } catch (error) {
      wasRefused = /NoModificationAllowed|Access Handle/.test(error.message);
      throw wasRefused ? new Error("Sitswell is already open in another tab. Close that one first.") : error;
    }
  }
  return { ...reference, open };
}
