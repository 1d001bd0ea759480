import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import Notice from "../../components/Notice.js";
import { allergenWarning, ratingWords } from "../../components/ratingWords.js";
import VerdictCard from "../../components/VerdictCard.js";
import { combinedRating, effectiveRating } from "../../rules/combinedRating.js";
import { isAllergen } from "../../rules/profiles.js";
import { useActiveProfileIds, useProfileNames } from "../../store/hooks.js";
import amountWords from "./amountWords.js";
import useOverrides from "./useOverrides.js";

const MOST_NAMED = 3;

function wording(t, combined, { deciders, activeCount, namesOf }) {
  const warning = allergenWarning(t, combined, namesOf(deciders.filter(isAllergen)));
  if (warning) {
    const others = deciders.filter((id) => !isAllergen(id));
    const also =
      others.length > 0 &&
      t("food.verdict.also", {
        words: ratingWords(t, { rating: combined.rating }),
        profiles: namesOf(others),
      });
    return {
      title: warning,
      detail: also || t(combined.rating === 3 ? "food.verdict.atAnyAmount" : "food.verdict.readLabel"),
    };
  }
  const isLongList = deciders.length > MOST_NAMED && !combined.rating;
  const scope = isLongList
    ? t(deciders.length < activeCount ? "food.verdict.forTheRest" : "food.verdict.forAll")
    : t("food.verdict.for", { profiles: namesOf(deciders) });
  const known = combined.isIncomplete && ratingWords(t, { ...combined, isIncomplete: false });
  return { title: ratingWords(t, combined), detail: known ? `${known} ${scope}` : scope };
}

export default function FoodVerdict({ food, note, overallGrams }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ids = useActiveProfileIds();
  const namesOf = useProfileNames();
  const overrides = useOverrides(food);

  const noteStrip = note !== "" && (
    <Notice tone="brown" icon="stickyNote" numberOfLines={3}>
      {t("food.verdict.note", { text: note })}
    </Notice>
  );

  if (ids.length === 0) {
    return (
      <VerdictCard
        rating={null}
        title={t("food.verdict.noProfile")}
        detail={t("food.verdict.noProfileDetail")}
      >
        <Button
          kind="soft"
          title={t("profiles.choose")}
          onPress={() => navigation.popTo("Tabs", { screen: "Profiles" })}
        />
        {noteStrip}
      </VerdictCard>
    );
  }

  const combined = combinedRating(food, ids, overrides);
  const ratedAt = (rating) => ids.filter((id) => effectiveRating(food, id, overrides) === rating);
  const deciders = ratedAt(combined.rating);
  const overridden = ids.filter((id) => overrides?.[id] !== undefined);
  const estimated = ids.filter((id) => food.ratings[id]?.basis === "estimate" && !overridden.includes(id));
  const unrated = ratedAt(null);

  return (
    <VerdictCard {...combined} {...wording(t, combined, { deciders, activeCount: ids.length, namesOf })}>
      {overallGrams !== null && (
        <Notice tone="green" icon="scale">
          {t("amount.overall", { amount: amountWords(t, food, overallGrams) })}
        </Notice>
      )}
      {food.missingIngredients?.length > 0 && (
        <Notice icon="triangleAlert">
          {t("food.verdict.missing", { names: food.missingIngredients.join(", ") })}
        </Notice>
      )}
      {unrated.length > 0 && (
        <Notice icon="circleQuestionMark">{t("food.verdict.unrated", { profiles: namesOf(unrated) })}</Notice>
      )}
      {estimated.length > 0 && (
        <Notice>{t("food.verdict.estimated", { profiles: namesOf(estimated) })}</Notice>
      )}
      {overridden.length > 0 && (
        <Notice tone="brown" icon="pencil">
          {t("food.verdict.overridden", { profiles: namesOf(overridden) })}
        </Notice>
      )}
      {noteStrip}
    </VerdictCard>
  );
}
