import { useTranslation } from "react-i18next";
import Notice from "../../components/Notice.js";
import useAnnouncement from "../../components/useAnnouncement.js";
import VerdictCard from "../../components/VerdictCard.js";
import { isAllergen } from "../../rules/profiles.js";
import { useProfileNames } from "../../store/hooks.js";

function titleKey(rating, isIncomplete, deciders) {
  if (isIncomplete) return "label.verdict.incomplete";
  if (rating === 0) return "label.verdict.clear";
  return rating >= 2 && deciders.every(isAllergen)
    ? `label.verdict.allergen.${rating}`
    : `rating.tolerance.${rating}`;
}

export default function LabelVerdict({ result: { rating, ratings, gaps, recognised } }) {
  const { t } = useTranslation();
  const namesOf = useProfileNames();
  const deciders = Object.keys(ratings).filter((id) => ratings[id] === rating);
  const isIncomplete = gaps.length > 0 && rating < 2;
  const title = t(titleKey(rating, isIncomplete, deciders));
  const detail =
    rating > 0
      ? namesOf(deciders)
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
