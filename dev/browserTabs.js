/** expo-linking would replace the app's own tab. */
export const newTabBrowser = {
  async open(url) {
    const tab = window.open(url);
    if (!tab) throw new Error("The browser refused to open a tab.");
    tab.opener = null;
  },
};

const TAB_LOCK = "sitswell-tab";

const forever = () => new Promise(() => {});

function reload() {
  window.location.reload();
  return forever();
}

/** A browser lends its SQLite files to one page at a time, and after a refusal only a reload can ask again. */
export function inOneTabOnly(reference) {
  let wasRefused = false;
  async function open() {
    if (wasRefused) await reload();
    try {
      await reference.open();
      navigator.locks.request(TAB_LOCK, forever);
    } catch (error) {
      wasRefused = /NoModificationAllowed|Access Handle/.test(error.message);
      if (!wasRefused) throw error;
      // With no other tab, the files are held by this tab's last page, which is about to let go.
      if ((await navigator.locks.query()).held.length === 0) await reload();
      throw new Error("Sitswell is already open in another tab. Close that one first.");
    }
  }
  return { ...reference, open };
}
