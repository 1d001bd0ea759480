import { openReferenceCopy } from "./referenceCopy.js";

const JSON_COLUMNS = new Set([
  "synonyms",
  "profileIds",
  "roles",
  "household",
  "ingredients",
  "evidence",
  "flags",
  "ratings",
  "sources",
  "comments",
  "words",
]);

const jsonObject = (columns) =>
  `json_object(${columns.split(" ").map((name) => `'${name}', ${JSON_COLUMNS.has(name) ? `json("${name}")` : `"${name}"`}`)})`;

// SQLite hands over each list as one JSON text, which crosses to JavaScript far faster than rows do.
const list = (columns, rows) =>
  `(SELECT json_group_array(${jsonObject(columns)}) FROM (SELECT * FROM ${rows}))`;

// Patching an empty object drops the nulls, since the rules take an absent field as unknown.
const ofFood = (key, columns, table) =>
  `(SELECT json_group_object(${key}, json_patch('{}', ${jsonObject(columns)})) FROM ${table} WHERE foodId = Food.id)`;

const CATALOGUE = {
  foods: list(
    "id name synonyms categoryId isNew packedRatings roles familiarity isMixture",
    "Food ORDER BY sortOrder",
  ),
  categories: list("id name icon", "Category ORDER BY sortOrder"),
  profiles: list("id group name description articleId", "Profile ORDER BY sortOrder"),
  nutrients: list("id name unit profileIds", "Nutrient ORDER BY sortOrder"),
  roles: list("id groupName", "Role"),
  sources: list("id name credit licence", "Source ORDER BY sortOrder"),
  dataVersion: "(SELECT json_quote(version) FROM DataVersion)",
};

const COLLECTIONS = {
  keyValues:
    "(SELECT json_group_object(id, json_object('portionGrams', portionGrams, 'values', json(keyValues))) FROM Food JOIN FoodFacts USING (id))",
  additives: list("id eNumber name synonyms purpose foundIn ratings comment", "Additive ORDER BY id"),
  medicines: list(
    "id substance synonyms usedFor reason profileIds comment strength sources",
    "Medicine ORDER BY id",
  ),
  articles: list("id title topic summary body updatedIn", "Article ORDER BY id"),
  labelWords: list("id name synonyms packedRatings isMixture comments", "LabelWord"),
  poorInBulk: "(SELECT json_group_object(id, json(poorInBulk)) FROM FoodFacts WHERE poorInBulk != '[]')",
  labelPhrases: list("kind words profileIds", "LabelPhrase"),
};

const FOOD_DETAILS = `SELECT
  ${jsonObject("id phrase portionGrams portionWords household encyclopediaSlug isProduce ingredients evidence")} AS food,
  ${ofFood("profileId", "rating basis comment flags", "FoodRating")} AS ratings,
  ${ofFood("nutrientId", "per100g min max qualifier note sourceId sourceCode study", "FoodValue")} AS "values"
  FROM Food JOIN FoodFacts USING (id) WHERE id IN (SELECT value FROM json_each(?))`;

const parseColumns = (row) =>
  Object.fromEntries(Object.entries(row).map(([name, json]) => [name, JSON.parse(json)]));

/** The reads of an open reference database. */
export const referenceQueries = (getDb) => ({
  async getCatalogue() {
    const columns = Object.entries(CATALOGUE).map(([name, query]) => `${query} AS ${name}`);
    return parseColumns(await getDb().getFirstAsync(`SELECT ${columns}`));
  },

  async getCollection(name) {
    return parseColumns(await getDb().getFirstAsync(`SELECT ${COLLECTIONS[name]} AS items`)).items;
  },

  /** Ratings, comments and values of those of the foods that exist. */
  async getFoodDetails(ids) {
    const rows = await getDb().getAllAsync(FOOD_DETAILS, [JSON.stringify(ids)]);
    return rows.map(parseColumns).map(({ food, ratings, values }) => ({ ...food, ratings, values }));
  },
});

/** The bundled, read-only data. `bundle` is { sqlite, assetId, fingerprint }. */
export function createReferenceData(bundle) {
  let db;
  return {
    ...referenceQueries(() => db),
    async open() {
      db ??= await openReferenceCopy(bundle);
    },
  };
}
