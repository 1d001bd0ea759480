// normalize("NFKD") leaves these letters whole.
const LETTERS = { ß: "ss", ø: "o", œ: "oe", æ: "ae", ł: "l", đ: "d", ı: "i" };

const SPELLINGS = new Map(
  Object.entries({
    tinned: "canned",
    yogurt: "yoghurt",
    soya: "soy",
    chili: "chilli",
    chile: "chilli",
    fiber: "fibre",
    savory: "savoury",
    gelatin: "gelatine",
  }),
);

/** What a word is made of once folded: anything but ASCII and Latin-1 marks, and the punctuation blocks. */
export const WORD_CHARACTERS = "a-z0-9\\u00c0-\\u1fff\\u3040-\\ufdff";

const WORDS = new RegExp(`[${WORD_CHARACTERS}]+`, "g");

export function fold(text) {
  const lower = text.toLowerCase().replace(/['’‘`´ʼ\u00ad\u200b-\u200d™]/g, "");
  if (/^[ -~]*$/.test(lower)) return lower;
  return lower
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/[ßøœæłđı]/g, (letter) => LETTERS[letter]);
}

export const wordsOf = (text) => fold(text).replace(/&/g, " and ").match(WORDS) ?? [];

/** One form for a word's singular, plural and regional spellings. It need not be a real word. */
export function stem(word) {
  const singular = word.length > 2 && word.endsWith("s") && !word.endsWith("ss") ? word.slice(0, -1) : word;
  const root = singular.replace(/(..[oi]|ch|sh|ss|x)e$/, "$1").replace(/(lea|loa|hal)ve$/, "$1f");
  return (SPELLINGS.get(root) ?? root)
    .replace(/([^aeiou])y$/, "$1i")
    .replace(/(flavo|colo)ur/, "$1r")
    .replace(/([iy])zed$/, "$1sed")
    .replace("sulph", "sulf");
}

/** Equal for names that differ only in case, accents, plurals, spelling or spacing. */
export const nameKey = (name) => wordsOf(name).map(stem).join("");

/** The order of the food list. It avoids localeCompare, which is slow on phones and differs between machines. */
export const sortedByName = (items) =>
  items
    .map((item) => ({ item, key: fold(item.name) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ item }) => item);
