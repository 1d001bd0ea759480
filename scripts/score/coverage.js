import { findSwaps } from "../../src/rules/swaps.js";
import { builtCatalogue, builtFoods } from "../builtReference.js";
import { share } from "./report.js";

const BASES = ["figures", "ingredients", "estimate"];

/** How much of the catalogue is rated, on what basis, and with how many published figures. */
export async function printCoverage() {
  const [foods, { profiles, nutrients, roles }] = [await builtFoods(), await builtCatalogue()];
  const roleGroups = new Map(roles.map(({ id, groupName }) => [id, groupName]));
  console.log(`profile | rated | ${BASES.join(" | ")} | 2s and 3s with a swap`);
  for (const { id } of profiles) {
    const rated = foods.filter(({ ratings }) => ratings[id]);
    const byBasis = BASES.map((basis) => rated.filter(({ ratings }) => ratings[id].basis === basis).length);
    const poor = rated.filter(({ ratings }) => ratings[id].rating >= 2);
    const swappable = poor.filter(
      (food) => findSwaps(food, { foods, roleGroups, profileIds: [id], overrides: new Map() }).length > 0,
    );
    console.log(
      [id, share(rated.length, foods.length), ...byBasis, share(swappable.length, poor.length)].join(" | "),
    );
  }
  console.log("nutrient | foods with a published figure | of which shared with another food");
  for (const { id } of nutrients) {
    const figures = foods.map(({ values }) => values[id]).filter((value) => value?.sourceCode);
    if (figures.length > 0)
      console.log([id, figures.length, figures.filter(({ note }) => note === "shared").length].join(" | "));
  }
}
