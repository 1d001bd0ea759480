import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import FoodRow from "../../components/FoodRow.js";
import Section from "../../components/Section.js";
import { combinedRating } from "../../rules/combinedRating.js";
import { isAllergen } from "../../rules/profiles.js";
import { findSwaps } from "../../rules/swaps.js";
import { useActiveProfileIds, useCatalogue } from "../../store/hooks.js";
import { useApp } from "../../store/StoreProvider.js";

export default function Swaps({ food }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { foods, roleGroups } = useCatalogue();
  const profileIds = useActiveProfileIds();
  const overrides = useApp((state) => state.marks.overrides);
  const swaps = useMemo(() => {
    const isPoor = combinedRating(food, profileIds, overrides.get(food.id)).rating >= 2;
    return isPoor ? findSwaps(food, { foods, roleGroups, profileIds, overrides }) : [];
  }, [food, foods, roleGroups, profileIds, overrides]);

  if (swaps.length === 0) return null;
  return (
    <Section
      title={t("food.swaps.title")}
      hint={t(profileIds.some(isAllergen) ? "food.swaps.allergyHint" : "food.swaps.hint")}
    >
      {swaps.map((swap) => (
        <FoodRow key={swap.id} food={swap} onPress={({ id }) => navigation.push("Food", { foodId: id })} />
      ))}
    </Section>
  );
}
