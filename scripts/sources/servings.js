import path from "node:path";
import { readCsv } from "../files.js";
import { strictNumber } from "./cells.js";

const GRAMS_PER_OUNCE = 28.3495;

/** USDA's household measures, coded as food code, slash, sequence number. */
export function readMeasures(folder) {
  return ["usda-sr-legacy", "usda-fndds-2021-2023"].flatMap((source) =>
    readCsv(path.join(folder, source, "portions.csv")).map((row) => ({
      code: `${row.food_code}/${row.seq}`,
      name: row.name_en,
      measure: [row.quantity, row.measure].filter(Boolean).join(" "),
      grams: row.weight_g,
    })),
  );
}

/** Weighs a serving written as "3 oz" or as a multiple of a USDA measure, "0.5 x 168462/1". */
export function servingGrams(serving, getMeasures) {
  const ounces = serving.match(/^(\S+) oz$/);
  if (ounces) return strictNumber(ounces[1]) * GRAMS_PER_OUNCE;
  const [count, code] = serving.split(" x ");
  const measure = getMeasures().find((candidate) => candidate.code === code);
  if (!measure) throw new Error(`"${serving}" names no USDA measure`);
  return strictNumber(count) * strictNumber(measure.grams);
}
