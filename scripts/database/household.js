import pluralize from "pluralize";

const COUNT_WORDS = {
  half: 1 / 2,
  "a third of": 1 / 3,
  "a quarter of": 1 / 4,
  "two thirds of": 2 / 3,
  "three quarters of": 3 / 4,
  "an eighth of": 1 / 8,
};
const MEASURE = new RegExp(
  `^(?:about )?(?:(\\d+(?:\\.\\d+)?)( and a half)?|(${Object.keys(COUNT_WORDS).join("|")}) an?|an?(?! few)) ([a-z][^,]*?)((?:,| (?:of|with|in|from|on|for|without) ).*)?$`,
  "i",
);

/** Splits "2 slices, toasted" into a count and the words for one and for many, so that it can be scaled. */
export function readHousehold(words) {
  const [, number, andAHalf, countWords, noun, rest = ""] =
    words.replace("-third", " third").replace("-quarter", " quarter").match(MEASURE) ?? [];
  // A second quantity, as in "1 large or 2 small", would not scale with the first.
  if (!noun || /\d|\b(or|half|third|quarter|fifth|sixth|eighth)s?\b/.test(noun + rest)) return null;
  const count = (number ? Number(number) : (COUNT_WORDS[countWords] ?? 1)) + (andAHalf ? 0.5 : 0);
  return { count, one: pluralize.singular(noun) + rest, many: pluralize.plural(noun) + rest };
}
