// Lists are stored as JSON.
export const SCHEMA = `
CREATE TABLE DataVersion (version TEXT NOT NULL);
CREATE TABLE Category (id INTEGER PRIMARY KEY, name TEXT NOT NULL, sortOrder INTEGER NOT NULL, icon TEXT NOT NULL);
CREATE TABLE Profile (
  id TEXT NOT NULL UNIQUE, "group" TEXT NOT NULL, name TEXT NOT NULL, description TEXT NOT NULL,
  articleId INTEGER, sortOrder INTEGER PRIMARY KEY
);
CREATE TABLE Nutrient (id TEXT PRIMARY KEY, name TEXT NOT NULL, unit TEXT NOT NULL, profileIds TEXT NOT NULL, sortOrder INTEGER NOT NULL);
CREATE TABLE Source (id TEXT PRIMARY KEY, name TEXT NOT NULL, credit TEXT NOT NULL, licence TEXT NOT NULL, sortOrder INTEGER NOT NULL);
CREATE TABLE Role (id TEXT PRIMARY KEY, groupName TEXT NOT NULL);

-- Food holds what the list needs at launch, and FoodFacts what only one food's page needs.
CREATE TABLE Food (
  id INTEGER PRIMARY KEY, name TEXT NOT NULL, synonyms TEXT NOT NULL, categoryId INTEGER NOT NULL,
  portionGrams REAL NOT NULL, encyclopediaSlug TEXT, isNew INTEGER NOT NULL, sortOrder INTEGER NOT NULL,
  packedRatings TEXT NOT NULL, roles TEXT NOT NULL, familiarity INTEGER NOT NULL, isMixture INTEGER NOT NULL
);
CREATE TABLE FoodFacts (
  id INTEGER PRIMARY KEY, phrase TEXT NOT NULL, portionWords TEXT NOT NULL, household TEXT, isProduce INTEGER NOT NULL,
  madeOf TEXT NOT NULL, ingredients TEXT NOT NULL, evidence TEXT NOT NULL, keyValues TEXT NOT NULL,
  poorInBulk TEXT NOT NULL
);
CREATE TABLE FoodValue (
  foodId INTEGER, nutrientId TEXT, per100g REAL, min REAL, max REAL, qualifier TEXT, note TEXT,
  sourceId TEXT NOT NULL, sourceCode TEXT, study TEXT, PRIMARY KEY (foodId, nutrientId)
) WITHOUT ROWID;

-- Foods share a verdict when their comments differ only in what they are made of, which {} stands for.
CREATE TABLE Verdict (id INTEGER PRIMARY KEY, rating INTEGER NOT NULL, basis TEXT NOT NULL, comment TEXT NOT NULL, flags TEXT NOT NULL);
CREATE TABLE FoodVerdict (foodId INTEGER, profileOrder INTEGER, verdictId INTEGER NOT NULL, PRIMARY KEY (foodId, profileOrder)) WITHOUT ROWID;
CREATE VIEW FoodRating AS
  SELECT foodId, Profile.id AS profileId, rating, replace(comment, '{}', madeOf) AS comment, flags, basis
  FROM FoodVerdict
  JOIN FoodFacts ON FoodFacts.id = foodId
  JOIN Profile ON Profile.sortOrder = profileOrder
  JOIN Verdict ON Verdict.id = verdictId;

CREATE TABLE Additive (
  id INTEGER PRIMARY KEY, eNumber TEXT NOT NULL, name TEXT NOT NULL, ratings TEXT NOT NULL, comment TEXT NOT NULL,
  synonyms TEXT NOT NULL, purpose TEXT NOT NULL, foundIn TEXT NOT NULL
);
CREATE TABLE Medicine (
  id INTEGER PRIMARY KEY, substance TEXT NOT NULL, reason TEXT NOT NULL, profileIds TEXT NOT NULL, synonyms TEXT NOT NULL,
  usedFor TEXT NOT NULL, comment TEXT NOT NULL, strength TEXT NOT NULL, sources TEXT NOT NULL
);
CREATE TABLE Article (id INTEGER PRIMARY KEY, title TEXT NOT NULL, topic TEXT NOT NULL, body TEXT NOT NULL, updatedIn TEXT NOT NULL, summary TEXT NOT NULL);
CREATE TABLE LabelWord (
  id INTEGER PRIMARY KEY, name TEXT NOT NULL, synonyms TEXT NOT NULL, packedRatings TEXT NOT NULL,
  isMixture INTEGER NOT NULL, comments TEXT NOT NULL
);
CREATE TABLE LabelPhrase (kind TEXT NOT NULL, words TEXT NOT NULL, profileIds TEXT NOT NULL);
`;
