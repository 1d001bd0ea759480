import { useTranslation } from "react-i18next";
import Notice from "../../components/Notice.js";
import { ratingWords } from "../../components/ratingWords.js";
import { bundledRating } from "../../rules/combinedRating.js";

/** What an override stands in place of. */
export default function BundledRating({ food, profile }) {
  const { t } = useTranslation();
  const rating = bundledRating(food, profile.id);
  const words = ratingWords(t, { rating, deciderId: profile.id });
  return (
    <Notice tone="brown" icon="pencil">
      {t("override.beside", { rating: rating ?? "–", words })}
    </Notice>
  );
}
