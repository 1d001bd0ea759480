import { DEFAULT_SETTINGS, toggled } from "../rules/settings.js";

function withMember(ids, id, isMember) {
  const next = new Set(ids);
  if (isMember) next.add(id);
  else next.delete(id);
  return next;
}

function withOverride(overrides, foodId, profileId, rating) {
  const next = new Map(overrides);
  const ratings = { ...next.get(foodId), [profileId]: rating };
  if (rating === null) delete ratings[profileId];
  if (Object.keys(ratings).length > 0) next.set(foodId, ratings);
  else next.delete(foodId);
  return next;
}

function overridesByFood(rows) {
  const overrides = new Map();
  for (const { foodId, profileId, rating } of rows) {
    if (!overrides.has(foodId)) overrides.set(foodId, {});
    overrides.get(foodId)[profileId] = rating;
  }
  return overrides;
}

/** Every action writes first and changes state after, so a failed write leaves the screen as it was. */
export function personalSlice(set, get, { personal }) {
  const save = (write, changeMarks) =>
    get().attempt("save", async () => {
      await write();
      set(({ marks }) => ({ marks: { ...marks, ...changeMarks(marks) } }));
    });

  return {
    settings: DEFAULT_SETTINGS,
    marks: null,

    async loadPersonalData() {
      // Queued together and shown at once, so that no save can slip in between and be overwritten.
      const [settings, overrides, noted, starred, ownFoods] = await Promise.all([
        personal.getSettings(),
        personal.listOverrides(),
        personal.listNotedFoodIds(),
        personal.listStarredFoodIds(),
        personal.listOwnFoods(),
      ]);
      set({
        settings,
        marks: {
          overrides: overridesByFood(overrides),
          notedIds: new Set(noted),
          starredIds: new Set(starred),
        },
      });

      await get().showOwnFoods(ownFoods);
    },

    saveSettings: (change) =>
      get().attempt("save", async () => set({ settings: await personal.saveSettings(change) })),

    toggleProfile: (id) =>
      get().saveSettings(({ activeProfileIds }) => ({ activeProfileIds: toggled(activeProfileIds, id) })),

    /** A rating of null resets the override. */
    async setOverride(foodId, profileId, rating) {
      const isSaved = await save(
        () =>
          rating === null
            ? personal.resetOverride(foodId, profileId)
            : personal.setOverride(foodId, profileId, rating),
        ({ overrides }) => ({ overrides: withOverride(overrides, foodId, profileId, rating) }),
      );
      get().rerateRecipesWith(foodId);
      return isSaved;
    },

    loadNote: async (foodId) => (await personal.getNote(foodId))?.text ?? "",

    saveNote: (foodId, text) =>
      save(
        () => personal.saveNote(foodId, text),
        ({ notedIds }) => ({ notedIds: withMember(notedIds, foodId, text.trim() !== "") }),
      ),

    setStarred: (foodId, isStarred) =>
      save(
        () => personal.setStarred(foodId, isStarred),
        ({ starredIds }) => ({ starredIds: withMember(starredIds, foodId, isStarred) }),
      ),
  };
}
