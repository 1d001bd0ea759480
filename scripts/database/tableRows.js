import { foodRows, listedFields } from "./foodRows.js";

const ordered = (record) =>
  Object.entries(record).map(([id, fields], sortOrder) => ({ id, ...fields, sortOrder }));

const warnings = (ratings) =>
  Object.fromEntries(
    Object.entries(ratings).flatMap(([id, { rating, comment }]) => (rating > 0 ? [[id, comment]] : [])),
  );

/** The content as rows, by table name. */
export const tableRows = (content) => ({
  DataVersion: [{ version: content.version }],
  Category: ordered(content.categories),
  Profile: ordered(content.profiles).map((profile) => ({
    ...profile,
    articleId: content.articles.find((article) => article.profiles.includes(profile.id)).id,
  })),
  Nutrient: ordered(content.nutrients),
  Source: ordered(content.sources),
  Role: Object.entries(content.roles).map(([id, groupName]) => ({ id, groupName })),
  ...foodRows(content),
  Additive: content.additives,
  Medicine: content.medicines,
  Article: content.articles,
  LabelWord: content.labelWords.map((word, index) => ({
    id: index + 1,
    ...listedFields(word),
    comments: warnings(word.ratings),
  })),
  LabelPhrase: content.labelPhrases,
});
