import { ingredientIds, ownFoodId, rateOwnFood } from "../rules/ownFoods.js";
import { byName } from "../rules/search/words.js";
import { DEFAULT_SETTINGS, toggled } from "../rules/settings.js";
import { byId } from "./referenceSlice.js";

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
export function personalSlice(set, get, { personal, newUuid }) {
  const save = (write, changeMarks) =>
    get().attempt("save", async () => {
      await write();
      set(({ marks }) => ({ marks: { ...marks, ...changeMarks(marks) } }));
    });

  const saveAndReload = (write) =>
    get().attempt("save", async () => {
      await write();
      await get().loadPersonalData();
    });

  return {
    settings: DEFAULT_SETTINGS,
    marks: null,
    foods: [],
    foodsById: new Map(),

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

      const ingredients = await get().loadFoodDetails(ingredientIds(ownFoods));
      const own = ownFoods.map((entry) => rateOwnFood(entry, ingredients));
      const bundled = get().catalogue.foods;
      const foods = own.length > 0 ? [...bundled, ...own].sort(byName) : bundled;
      set({ foods, foodsById: byId(foods) });
    },

    saveSettings: (change) =>
      get().attempt("save", async () => set({ settings: await personal.saveSettings(change) })),

    toggleProfile: (id) =>
      get().saveSettings(({ activeProfileIds }) => ({ activeProfileIds: toggled(activeProfileIds, id) })),

    /** A rating of null resets the override. */
    setOverride: (foodId, profileId, rating) =>
      save(
        () =>
          rating === null
            ? personal.resetOverride(foodId, profileId)
            : personal.setOverride(foodId, profileId, rating),
        ({ overrides }) => ({ overrides: withOverride(overrides, foodId, profileId, rating) }),
      ),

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

    newOwnFoodId: () => ownFoodId(newUuid()),
    saveOwnFood: (foodId, definition) => saveAndReload(() => personal.saveOwnFood(foodId, definition)),
    deleteOwnFood: (foodId) => saveAndReload(() => personal.deleteOwnFood(foodId)),
  };
}
