import { z } from "zod/v3";
import { PROFILE_IDS } from "./profiles.js";

export const UNITS = ["portion", "per100g"];
export const HIDE_THRESHOLDS = [2, 3];
export const APPEARANCES = ["system", "light", "dark"];

export const DEFAULT_SETTINGS = {
  activeProfileIds: [],
  unit: "portion",
  hideThreshold: 2,
  hideUnsuitable: false,
  appearance: "system",
  onboarded: false,
};

// A field added later needs a default, so that stored settings still open.
export const settingsSchema = z.object({
  activeProfileIds: z.array(z.string()).transform((ids) => PROFILE_IDS.filter((id) => ids.includes(id))),
  unit: z.enum(UNITS),
  hideThreshold: z.number().int().min(2).max(3),
  hideUnsuitable: z.boolean(),
  appearance: z.enum(APPEARANCES).default("system"),
  onboarded: z.boolean(),
});

export const toggled = (ids, id) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]);
