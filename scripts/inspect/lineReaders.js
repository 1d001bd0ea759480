import { checkLabel } from "../../src/rules/label/checkLabel.js";
import { LABEL_LIMIT } from "../../src/rules/label/parseLabel.js";
import { PROFILE_IDS } from "../../src/rules/profiles.js";
import { createAdditiveSearch, createNameSearch } from "../../src/rules/search/lists.js";
import { builtCollection, builtFoods, builtLexicon } from "../builtReference.js";

const MOST_MATCHES = 10;

const bestMatches = (search) => (query) => search(query).items.slice(0, MOST_MATCHES);

const printedFields = ({ id, name, synonyms, categoryId, portionGrams, encyclopediaSlug, isNew }) => ({
  id,
  name,
  synonyms,
  categoryId,
  portionGrams,
  encyclopediaSlug,
  isNew: !!isNew,
});

const texts = (findings) => findings.map(({ text }) => text);

/** Each makes a function from one line of input to the JSON to print for it. */
export const LINE_READERS = {
  search: async () => bestMatches(createNameSearch((await builtFoods()).map(printedFields))),
  additive: async () => bestMatches(createAdditiveSearch(await builtCollection("additives"))),
  medicine: async () => bestMatches(createNameSearch(await builtCollection("medicines"))),
  async label() {
    const lexicon = await builtLexicon();
    return (label) => {
      const { isTooLong, ratings, recognised, unrecognised, vague, gaps } = checkLabel(label, {
        lexicon,
        profileIds: PROFILE_IDS,
      });
      if (isTooLong) return { error: `A label may have at most ${LABEL_LIMIT} characters.` };
      return {
        ratings,
        recognised: texts(recognised),
        unrecognised: texts(unrecognised),
        vague: texts(vague),
        gaps,
      };
    };
  },
};
