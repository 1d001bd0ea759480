import { bundledRating } from "../../src/rules/combinedRating.js";
import { createNameSearch, namesOf } from "../../src/rules/search/lists.js";
import { nameKey, stem, wordsOf } from "../../src/rules/search/words.js";
import { builtCatalogue } from "../builtReference.js";
import { readCsv } from "../files.js";
import { printList, share } from "./report.js";

const inAnyOrder = (name) => wordsOf(name).map(stem).sort().join(" ");

// A row counts only when it names one of our foods, so "fruit" is not scored as whatever search finds first.
const isNamed = (food, name) =>
  namesOf(food).some((own) => nameKey(own) === nameKey(name) || inAnyOrder(own) === inAnyOrder(name));

export async function scoreRatings(file) {
  const search = createNameSearch((await builtCatalogue()).foods);
  const rows = readCsv(file).map((row) => {
    const food = search(row.name).items.find((found) => isNamed(found, row.name));
    return { ...row, food, rating: food ? bundledRating(food, row.profile) : null };
  });
  const describe = ({ name, food, rating }) =>
    food ? `${name} → ${food.name} ${rating ?? "unrated"}` : name;

  for (const profile of new Set(rows.map((row) => row.profile))) {
    const listed = rows.filter((row) => row.profile === profile);
    const decisive = listed.filter(({ level }) => level !== "medium");
    const scored = decisive.filter(({ rating }) => rating !== null);
    const high = scored.filter(({ level }) => level === "high");
    const misses = scored.filter(({ level, rating }) => (level === "high") !== rating >= 2);
    const falseGreens = high.filter(({ rating }) => rating === 0);
    console.log(
      `${profile}: agreement ${share(scored.length - misses.length, scored.length)}, false greens ${share(falseGreens.length, high.length)}`,
    );
    printList("false greens", falseGreens.map(describe));
    printList("listed high, rated 1", high.filter(({ rating }) => rating === 1).map(describe));
    printList("listed low, rated 2 or 3", misses.filter(({ level }) => level === "low").map(describe));
    printList(
      "left out: no such food, or unrated",
      decisive.filter(({ rating }) => rating === null).map(describe),
    );
    printList("left out: medium", listed.filter(({ level }) => level === "medium").map(describe));
  }
}
