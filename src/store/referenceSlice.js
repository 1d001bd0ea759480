import i18n from "../i18n/index.js";
import { createLexicon, loadLexiconParts } from "../rules/label/lexicon.js";
import { OWN_CATEGORY_ID } from "../rules/ownFoods.js";

export const byId = (items) => new Map(items.map((item) => [item.id, item]));

export const profileNames = ({ profiles }, ids) => ids.map((id) => profiles.get(id).name).join(", ");

export function referenceSlice(set, get, { reference }) {
  const readLexicon = async () =>
    createLexicon({ foods: get().catalogue.foods, ...(await loadLexiconParts(get().loadCollection)) });

  return {
    catalogue: null,
    collections: {},

    async loadCatalogue() {
      await reference.open();
      const { categories, profiles, roles, sources, ...rest } = await reference.getCatalogue();
      const ownCategory = { id: OWN_CATEGORY_ID, name: i18n.t("foods.ownCategory"), icon: "chefHat" };
      set({
        catalogue: {
          ...rest,
          categories: byId([ownCategory, ...categories]),
          profiles: byId(profiles),
          sources: byId(sources),
          roleGroups: new Map(roles.map(({ id, groupName }) => [id, groupName])),
        },
      });
    },

    /** Whatever the launch does not need is read on first use, and kept. */
    async loadCollection(name) {
      if (!get().collections[name]) {
        const loaded = await (name === "lexicon" ? readLexicon() : reference.getCollection(name));
        set(({ collections }) => ({ collections: { [name]: loaded, ...collections } }));
      }
      return get().collections[name];
    },

    loadFoodDetails: async (ids) => byId(ids.length > 0 ? await reference.getFoodDetails(ids) : []),
  };
}
