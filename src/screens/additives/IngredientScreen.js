import { useTranslation } from "react-i18next";
import EntryPage from "../../components/EntryPage.js";
import Title from "../../components/Title.js";
import { bundledRating } from "../../rules/combinedRating.js";
import AffectedProfiles from "./AffectedProfiles.js";

const ratingsOf = (word) =>
  Object.entries(word.comments)
    .map(([profileId, comment]) => ({ profileId, comment, rating: bundledRating(word, profileId) }))
    .sort((a, b) => b.rating - a.rating);

/** An ingredient that stands only on labels, such as casein. */
export default function IngredientScreen({ route }) {
  const { t } = useTranslation();
  return (
    <EntryPage collection="labelWords" id={route.params.id}>
      {(word) => (
        <>
          <Title eyebrow={t("label.ingredient")} title={word.name} synonyms={word.synonyms} />
          <AffectedProfiles ratings={ratingsOf(word)} />
        </>
      )}
    </EntryPage>
  );
}
