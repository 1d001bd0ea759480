import fs from "node:fs";
import path from "node:path";
import { z } from "zod/v3";
import { ALLERGEN_PROFILES, PROFILE_IDS } from "../../src/rules/profiles.js";
import { OFTEN_RATING } from "../../src/rules/rating/mixture.js";
import { parseENumber } from "../../src/rules/search/eNumbers.js";
import { filesIn, parseYaml, readYaml } from "../files.js";
import { prose } from "./entrySchema.js";

const ADRENALINE_NOTICE = "adrenaline is never withheld in an emergency";

const text = z.string().min(1);
const profileIds = z.array(z.enum(PROFILE_IDS));

const additiveSchema = z
  .object({
    eNumber: z.string().regex(/^E\d{3,4}[a-hj]?(\([ivx]+\))?$/),
    name: text,
    also: z.array(text).default([]),
    purpose: text,
    foundIn: text,
    canComeFrom: z.array(z.enum(ALLERGEN_PROFILES)).default([]),
    ratings: z.record(z.enum(PROFILE_IDS), z.number().int().min(1).max(3)).default({}),
    comment: prose,
  })
  .strict()
  .transform(({ also, canComeFrom, ratings, ...rest }) => {
    const all = { ...Object.fromEntries(canComeFrom.map((id) => [id, OFTEN_RATING])), ...ratings };
    const listed = Object.entries(all).map(([profileId, rating]) => ({ profileId, rating }));
    return { ...rest, synonyms: also, ratings: listed.sort((a, b) => b.rating - a.rating) };
  });

const medicineSchema = z
  .object({
    substance: text,
    also: z.array(text).default([]),
    usedFor: text,
    reason: text,
    profiles: profileIds.min(1),
    comment: prose,
    evidence: z.enum(["regulator", "clinical", "review", "laboratory", "list"]),
    sources: z.array(text).min(1),
  })
  .strict()
  .refine(({ profiles, comment }) => !profiles.includes("sulfites") || comment.toLowerCase().includes(ADRENALINE_NOTICE), `must say that ${ADRENALINE_NOTICE}`)
  .transform(({ also, profiles, evidence, ...rest }) => ({ ...rest, synonyms: also, profileIds: profiles, strength: evidence }));

const articleSchema = z
  .object({ id: z.number().int(), title: text, topic: text, summary: text, profiles: profileIds, updatedIn: text, body: z.string().includes("\n## Sources\n") })
  .strict();

const wordList = z.array(text).transform((words) => [{ words, profiles: [] }]);
const wordGroups = z.array(z.object({ words: z.array(text), profiles: profileIds }).strict());
const each = (kinds, schema) => Object.fromEntries(kinds.map((kind) => [kind, schema]));

const phrasesSchema = z
  .object({
    ...each(["heading", "contains", "traces", "lessThan", "joiner", "freeFrom", "without", "free", "negation", "ripening", "filler"], wordList),
    ...each(["claim", "allergenWord", "vague", "class"], wordGroups),
  })
  .strict()
  .transform((kinds) => Object.entries(kinds).flatMap(([kind, groups]) => groups.map(({ words, profiles }) => ({ kind, words, profileIds: profiles }))));

function readArticle(file) {
  const [, frontMatter, ...rest] = fs.readFileSync(file, "utf8").replaceAll("\r\n", "\n").split(/^---\n/m);
  return [{ ...parseYaml(frontMatter), body: rest.join("---\n").trim() }];
}

const numberOf = ({ eNumber }) => Number(parseENumber(eNumber).digits);

/** Additives, medicines, articles and label phrases, each in the order that the app shows. */
export function loadReferenceLists(contentDir, problems) {
  function readList(files, schema, keyField, read = readYaml) {
    const seen = new Set();
    return files.flatMap((file) =>
      (problems.attempt(file, "", () => read(file)) ?? []).flatMap((raw) => {
        if (seen.has(raw[keyField])) problems.add(file, raw[keyField], "stands twice");
        seen.add(raw[keyField]);
        return problems.attempt(file, raw[keyField], () => schema.parse(raw)) ?? [];
      }),
    );
  }
  const at = (name) => path.join(contentDir, name);
  const numbered = (items) => items.map((item, index) => ({ id: index + 1, ...item }));
  const additives = readList(filesIn(at("additives"), ".yaml"), additiveSchema, "eNumber");
  const medicines = readList([at("medicines.yaml")], medicineSchema, "substance");
  const phrasesFile = at("label-phrases.yaml");
  return {
    additives: numbered(additives.sort((a, b) => numberOf(a) - numberOf(b) || (a.eNumber < b.eNumber ? -1 : 1))),
    medicines: numbered(medicines.sort((a, b) => (a.substance.toLowerCase() < b.substance.toLowerCase() ? -1 : 1))),
    articles: readList(filesIn(at("articles"), ".md"), articleSchema, "id", readArticle).sort((a, b) => a.id - b.id),
    labelPhrases: problems.attempt(phrasesFile, "", () => phrasesSchema.parse(readYaml(phrasesFile))) ?? [],
  };
}
