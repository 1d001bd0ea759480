import { fold, stem, WORD_CHARACTERS } from "../search/words.js";

const AMOUNT =
  "(\\d{1,6}(?:[.,]\\d{1,4})?) ?(%|(?:mg|μg|mcg|kg|g|grams?|ml|cl|l|oz|kcal|kj|ppm|percent)(?![a-z]))";
const E_NUMBER = "((?:e|ins)[ -]?)?(\\d{3,4}[a-hj]?(?: ?\\([ivx]{1,4}\\)|[ivx]{1,4})?)(?![a-z0-9])";
const WORD = `([${WORD_CHARACTERS}]+(?:['’‘\`][${WORD_CHARACTERS}]*)*)`;
const MARK = "([([{]|[)\\]}]|\\.\\.\\.| [-–—] |[,;•·|.!?:\\n&+/])";
const TOKEN = new RegExp([AMOUNT, E_NUMBER, WORD, MARK].join("|"), "gi");

// "Yellow No. 5" is printed with and without the "No.", so labels and names both drop it.
export const NUMBER_SIGN = /\bno\.? ?(?=\d)/gi;

const MARKS = {
  open: ["(", "[", "{"],
  close: [")", "]", "}"],
  stop: [".", "!", "?"],
  colon: [":", " - ", " – ", " — "],
  ellipsis: ["..."],
};
const MARK_KINDS = new Map(
  Object.entries(MARKS).flatMap(([kind, marks]) => marks.map((mark) => [mark, kind])),
);

const count = (text, pattern) => text.match(pattern)?.length ?? 0;

const tidyText = (text) =>
  text
    .replace(/[™®¹²³⁴\u00ad\u200b-\u200d]/g, "")
    .normalize("NFKC")
    .replace(/[^\S\n\r\u2028\u2029]+/g, " ")
    .replace(/ ?[\n\r\u2028\u2029]\s*/g, "\n")
    .trim()
    .replace(/[\u25a0-\u27bf]|\n[-–*] /g, ", ")
    .replace(/([a-z])[-\u2010]\n(?!and\b)([a-z])/gi, "$1$2")
    .replace(NUMBER_SIGN, "")
    .replace(/\bvit\./gi, "vitamin ")
    .replace(/([a-z])(free\b|\d{1,3}(?:[.,]\d{1,4})?%)/gi, "$1 $2")
    .replace(/ - (?=and\b)/gi, " ")
    .replace(/\bpepper(?= \((red|green|yellow)\b)/gi, "peppers")
    // "For allergens, including cereals containing gluten, see…" must be read as one phrase.
    .replace(
      /(allergens),?\s\(?(including[a-z\s]{0,40})\)?/gi,
      (_, start, rest) => `${start} ${rest.replace(/\n/g, " ")}`,
    );

/** Splits a label into words, amounts and marks. Words know their place in the returned `text`. */
export function tokenise(label) {
  const text = tidyText(label);
  // Printed lists wrap in the middle of a name. A list typed one to a line has next to no commas.
  const isOnePerLine = count(text, /[,;]/g) < count(text, /\n/g);
  const tokens = [];
  for (const match of text.matchAll(TOKEN)) {
    const [whole, quantity, unit, prefix, number, word, mark] = match;
    const place = {
      start: match.index,
      end: match.index + whole.length,
      startsLine: text[match.index - 1] === "\n",
    };
    if (quantity) {
      const percent = /%|percent/i.test(unit) ? Number(quantity.replace(",", ".")) : undefined;
      tokens.push({ kind: "amount", percent });
    } else if (number) tokens.push({ kind: "word", key: fold(whole), number, hasPrefix: !!prefix, ...place });
    else if (word)
      tokens.push({ kind: "word", key: stem(fold(word)), spelling: word.toLowerCase(), ...place });
    else if ("&+/".includes(mark)) tokens.push({ kind: "word", key: mark === "/" ? "or" : "and", ...place });
    else if (mark !== "\n") tokens.push({ kind: MARK_KINDS.get(mark) ?? "comma" });
    else if (isOnePerLine) tokens.push({ kind: "comma", isLineBreak: true });
  }
  return { text, tokens };
}
