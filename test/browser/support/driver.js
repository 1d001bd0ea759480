const literal = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, "\\$&");

/** What a user does, by role and name. Tests, screenshots and the benchmark share it. */
export function drive(page, url) {
  const button = (name) => page.getByRole("button", { name, exact: true });
  const row = (start) => page.getByRole("button", { name: new RegExp(`^${literal(start)}`) });
  const field = (name) => page.getByRole("textbox", { name, exact: true });
  const dialog = page.getByRole("dialog");
  const tap = (name) => button(name).click();
  const tab = (name) => page.getByRole("tab", { name, exact: true }).click();
  const profile = (name) => page.getByRole("checkbox", { name, exact: true });
  const food = (name) => row(`${name},`);
  const search = (text) => field("Search foods").fill(text);
  const answer = (name) => dialog.getByRole("button", { name, exact: true }).click();

  async function pick(label) {
    await dialog.getByRole("combobox").selectOption({ label });
    await answer("Save");
  }

  return {
    page,
    button,
    row,
    field,
    dialog,
    tap,
    tab,
    profile,
    food,
    search,
    answer,
    pick,
    text: (text, options) => page.getByText(text, options).filter({ visible: true }),
    heading: (name) => page.getByRole("heading", { name, exact: true }),
    group: (name) => page.getByRole("group", { name, exact: true }),
    alert: page.getByRole("alert"),
    status: page.getByRole("status"),
    back: () => tap("Back"),
    launch: () => page.goto(url),

    async onboard(...profiles) {
      await page.goto(url);
      for (const name of profiles) await profile(name).click();
      await tap("Done");
      await field("Search foods").waitFor();
    },

    async openFood(name) {
      await search(name);
      await food(name).click();
      await field("Your note").waitFor();
    },

    async saveNote(text) {
      await field("Your note").fill(text);
      await tap("Save note");
      await button("Save note").and(page.locator(":disabled")).waitFor();
    },

    async override(profileName, label) {
      await tap(`Change ${profileName} rating`);
      await pick(label);
    },

    async checkLabel(text) {
      await tab("Check a label");
      if (await button("Check another label").isVisible()) await tap("Check another label");
      await field("Ingredient list").fill(text);
      await tap("Check");
      await button("Check another label").waitFor();
    },

    async addIngredient(name, grams) {
      await field("Add an ingredient").fill(name);
      await food(name).click();
      await field(`Grams of ${name}`).fill(grams);
    },

    async download(start) {
      const [download] = await Promise.all([page.waitForEvent("download"), row(start).click()]);
      return download.path();
    },

    async pickBackup(file, start = "Import a backup") {
      const [chooser] = await Promise.all([page.waitForEvent("filechooser"), row(start).click()]);
      await chooser.setFiles(file);
    },
  };
}
