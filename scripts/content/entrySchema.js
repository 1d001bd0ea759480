import { z } from "zod/v3";
import { ALLERGEN_PROFILES, AMINE_PROFILES, DOSE_PROFILES, PROFILE_IDS } from "../../src/rules/profiles.js";
import { TRAITS } from "../../src/rules/rating/amines.js";
import { TABLE_IDS } from "../sources/openSources.js";

export const prose = z.string().min(8).refine((text) => !/\bsafe(ly|r|st)?\b/i.test(text), 'the app never calls a food "safe"');

const oneOrMany = (item) => z.union([item, z.array(item)]).transform((value) => [value].flat());

const judgement = z.coerce
  .string()
  .regex(/^[0-3] \S.{7,}$/, "needs a rating from 0 to 3 and then its reason")
  .pipe(prose)
  .transform((text) => ({ rating: Number(text[0]), reason: text.slice(2) }));

// One key can name several profiles: "sorbitol mannitol".
const byProfile = (profileIds, value) =>
  z
    .record(z.string().refine((key) => key.split(" ").every((id) => profileIds.includes(id)), "is no profile that can stand here"), value)
    .transform((record) => Object.fromEntries(Object.entries(record).flatMap(([key, item]) => key.split(" ").map((id) => [id, item]))));

const JUDGED_PROFILES = [...DOSE_PROFILES, ...AMINE_PROFILES];
const shares = z.record(z.number().positive().max(1000));

export const familySchema = byProfile(JUDGED_PROFILES, judgement);

const portion = z
  .string()
  .regex(/^\d+(\.\d+)? g, \S/, 'must read like "75 g, half an onion"')
  .transform((text) => ({ grams: Number(text.split(" ")[0]), words: text.slice(text.indexOf(", ") + 2) }));

export const entrySchema = z
  .object({
    id: z.number().int().positive(),
    also: z.array(z.string().min(2)),
    like: z.string(),
    portion,
    wiki: z.string(),
    roles: oneOrMany(z.string()),
    is: oneOrMany(z.string()),
    made: shares,
    often: shares,
    risks: byProfile(ALLERGEN_PROFILES, prose),
    family: z.string(),
    traits: oneOrMany(z.enum(Object.keys(TRAITS))),
    rows: z.record(z.enum(TABLE_IDS), oneOrMany(z.union([z.string(), z.number()]))),
    ignore: z.record(z.string().regex(/^\w+ \w+$/, 'must read like "bls sorbitol"'), prose),
    estimates: byProfile([...JUDGED_PROFILES, "fodmap"], judgement),
    overrule: byProfile(JUDGED_PROFILES, judgement),
    tips: byProfile(PROFILE_IDS, prose),
  })
  .partial()
  .strict();
