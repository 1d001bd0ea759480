import { useTranslation } from "react-i18next";
import Notice from "../../components/Notice.js";
import useAnnouncement from "../../components/useAnnouncement.js";
import VerdictCard from "../../components/VerdictCard.js";
import { isAllergen } from "../../rules/profiles.js";
import { useProfileNames } from "../../store/hooks.js";

function titleKey(rating, isIncomplete, allergens) {
  if (isIncomplete) return "label.verdict.incomplete";
  if (rating === 0) return "label.verdict.clear";
  return rating >= 2 && allergens.length > 0
    ? `label.verdict.allergen.${rating}`
    : `rating.tolerance.${rating}`;
}

export default function LabelVerdict({ result: { rating, ratings, gaps, recognised } }) {
  const { t } = useTranslation();
  const namesOf = useProfileNames();
  const flagged = Object.keys(ratings)
    .filter((id) => ratings[id] > 0)
    .sort((a, b) => ratings[b] - ratings[a]);
  const allergens = flagged.filter((id) => isAllergen(id) && ratings[id] === rating);
  const isIncomplete = gaps.length > 0 && rating < 2;
  const title = t(titleKey(rating, isIncomplete, allergens), { allergens: namesOf(allergens).toLowerCase() });
  const detail =
    rating > 0
      ? t("label.verdict.flaggedFor", { profiles: namesOf(flagged) })
      : t(isIncomplete ? "label.verdict.noAllClear" : "label.verdict.checked", { count: recognised.length });
  useAnnouncement(`${title}. ${detail}`);
  return (
    <VerdictCard rating={rating} isIncomplete={isIncomplete} title={title} detail={detail}>
      {gaps.length > 0 && (
        <Notice icon="triangleAlert">{gaps.map((gap) => t(`label.gaps.${gap}`)).join(" ")}</Notice>
      )}
    </VerdictCard>
  );
}
