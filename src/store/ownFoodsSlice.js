import i18n from "../i18n/index.js";
import {
  ingredientIds,
  outdatedOverrides,
  ownFoodId,
  rateOwnFood,
  withRaisedRatings,
} from "../rules/ownFoods.js";
import { sortedByName } from "../rules/search/words.js";
import { byId, profileNames } from "./referenceSlice.js";

/** `foods` is the bundled catalogue with the user's own foods sorted in. */
export function ownFoodsSlice(set, get, { personal, newUuid }) {
  let stored = { entries: [], ingredients: new Map() };

  function rateAndList() {
    const { catalogue, marks } = get();
    const ingredients = byId(
      [...stored.ingredients.values()].map((food) => withRaisedRatings(food, marks.overrides.get(food.id))),
    );
    const own = stored.entries.map((entry) => rateOwnFood(entry, ingredients));
    const foods = own.length > 0 ? sortedByName([...catalogue.foods, ...own]) : catalogue.foods;
    set({ foods, foodsById: byId(foods) });
  }

  const saveAndReload = async (write) =>
    (await get().attempt("save", write)) && get().attempt("reload", get().loadPersonalData);

  async function resetOutdatedOverrides(before) {
    const { catalogue, foodsById, marks, setOverride, showToast } = get();
    const ids = outdatedOverrides(before, foodsById.get(before.id), marks.overrides.get(before.id));
    const outcomes = await Promise.all(ids.map((id) => setOverride(before.id, id, null)));
    if (ids.length === 0 || outcomes.includes(false)) return;
    const profiles = profileNames(catalogue, ids);
    showToast(i18n.t("ownFood.overridesReset.title"), {
      detail: i18n.t("ownFood.overridesReset.detail", { profiles }),
    });
  }

  return {
    foods: [],
    foodsById: new Map(),

    async showOwnFoods(entries) {
      stored = { entries, ingredients: await get().loadFoodDetails(ingredientIds(entries)) };
      rateAndList();
    },

    rerateRecipesWith: (foodId) => stored.ingredients.has(foodId) && rateAndList(),

    newOwnFoodId: () => ownFoodId(newUuid()),

    async saveOwnFood(foodId, definition) {
      const before = get().foodsById.get(foodId);
      const isSaved = await saveAndReload(() => personal.saveOwnFood(foodId, definition));
      if (isSaved && before) await resetOutdatedOverrides(before);
      return isSaved;
    },

    deleteOwnFood: (foodId) => saveAndReload(() => personal.deleteOwnFood(foodId)),
  };
}
