import { ratingWords } from "../../components/ratingWords.js";
import { combinedRating, severity } from "../../rules/combinedRating.js";

/** The list under one heading for each verdict, best first, so that a host can read it without the app. */
export default function listAsText(t, foods, profiles, overrides) {
  const profileIds = profiles.map(({ id }) => id);
  const rated = foods.map((food) => ({ food, ...combinedRating(food, profileIds, overrides.get(food.id)) }));
  const groups = new Map();
  for (const entry of rated.sort((a, b) => severity(a) - severity(b))) {
    const heading = ratingWords(t, entry);
    if (!groups.has(heading)) groups.set(heading, [heading]);
    const isOwnRating = profileIds.some((id) => overrides.get(entry.food.id)?.[id] !== undefined);
    groups.get(heading).push(`- ${entry.food.name}${isOwnRating ? ` ${t("foods.share.ownRating")}` : ""}`);
  }
  const title =
    profiles.length > 0
      ? t("foods.share.ratedFor", { profiles: profiles.map(({ name }) => name).join(", ") })
      : t("foods.share.title");
  return [title, ...[...groups.values()].map((lines) => lines.join("\n")), t("common.medicalNotice")].join(
    "\n\n",
  );
}
