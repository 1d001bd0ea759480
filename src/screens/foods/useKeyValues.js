import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { describeValue } from "../../rules/portions.js";
import { useCatalogue, useCollection } from "../../store/hooks.js";
import { useApp } from "../../store/StoreProvider.js";

/** Returns a function that gives a food's line of raw data, or nothing while a profile is active. */
export default function useKeyValues() {
  const { t } = useTranslation();
  const { nutrients } = useCatalogue();
  const unit = useApp((state) => state.settings.unit);
  const isNeeded = useApp((state) => state.settings.activeProfileIds.length === 0);
  const keyValues = useCollection("keyValues", isNeeded);

  return useCallback(
    (food) => {
      if (!isNeeded || !keyValues) return undefined;
      const { portionGrams, values = [] } = keyValues[food.id] ?? {};
      const parts = values.map(([nutrientId, per100g]) => {
        const nutrient = nutrients.find(({ id }) => id === nutrientId);
        return `${nutrient.name} ${describeValue({ per100g }, nutrient.unit, unit === "portion" ? portionGrams : 100).amount}`;
      });
      return parts.join(" · ") || t("foods.noValues");
    },
    [isNeeded, keyValues, nutrients, t, unit],
  );
}
