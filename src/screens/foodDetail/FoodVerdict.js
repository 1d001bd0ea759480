import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import Notice from "../../components/Notice.js";
import { ratingWords } from "../../components/ratingWords.js";
import VerdictCard from "../../components/VerdictCard.js";
import { overallAmount } from "../../rules/amounts.js";
import { combinedRating, effectiveRating } from "../../rules/combinedRating.js";
import { useActiveProfileIds, useProfileNames } from "../../store/hooks.js";
import amountWords from "./amountWords.js";
import useOverrides from "./useOverrides.js";

const MOST_NAMED = 3;

export default function FoodVerdict({ food }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ids = useActiveProfileIds();
  const namesOf = useProfileNames();
  const overrides = useOverrides(food);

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
      </VerdictCard>
    );
  }

  const combined = combinedRating(food, ids, overrides);
  const ratedAt = (rating) => ids.filter((id) => effectiveRating(food, id, overrides) === rating);
  const deciders = ratedAt(combined.rating);
  const overridden = ids.filter((id) => overrides?.[id] !== undefined);
  const estimated = ids.filter((id) => food.ratings[id]?.basis === "estimate" && !overridden.includes(id));
  const unrated = ratedAt(null);
  const grams = overallAmount(food, ids, overrides);
  const isAll = deciders.length > MOST_NAMED && deciders.length + unrated.length >= ids.length;
  const detail = isAll
    ? t(deciders.length < ids.length ? "food.verdict.forTheRest" : "food.verdict.forAll")
    : t("food.verdict.for", { profiles: namesOf(deciders) });

  return (
    <VerdictCard
      {...combined}
      title={ratingWords(t, combined)}
      detail={
        combined.isIncomplete ? `${ratingWords(t, { ...combined, isIncomplete: false })} ${detail}` : detail
      }
    >
      {grams !== null && (
        <Notice tone="green" icon="scale">
          {t("amount.overall", { amount: amountWords(t, food, grams) })}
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
    </VerdictCard>
  );
}
