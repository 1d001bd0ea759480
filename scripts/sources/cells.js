import { tidy } from "../../src/rules/values.js";

const UNKNOWN_MARKS = new Set(["", "-", "N"]);
const TRACE_MARKS = new Set(["TR", "Tr", "traces"]);

/** Unlike Number and parseFloat, refuses "", "1,5" and "2 g". */
export function strictNumber(text) {
  if (!/^\d+(\.\d+)?([eE][-+]?\d+)?$/.test(text)) throw new Error(`"${text}" is not a number`);
  return Number(text);
}

export const scaled = (text, factor) => (text === "" ? undefined : tidy(strictNumber(text) * factor));

/** One cell of a national table, as a value or as undefined for unknown. */
export function readCell(text = "") {
  if (UNKNOWN_MARKS.has(text)) return undefined;
  if (TRACE_MARKS.has(text)) return { qualifier: "trace" };
  if (text.startsWith("<")) return { qualifier: "notDetected" };
  return { per100g: scaled(text, 1) };
}
