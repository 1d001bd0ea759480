import { householdWords } from "../../rules/amounts.js";
import { formatNumber } from "../../rules/portions.js";

export default function amountWords(t, food, grams) {
  const household = householdWords(food, grams);
  const amount = formatNumber(grams);
  if (household) return t("amount.withHousehold", { amount, household });
  const portions = householdWords(
    { ...food, household: { count: 1, one: t("amount.portion"), many: t("amount.portions") } },
    grams,
  );
  return portions
    ? t("amount.withHousehold", { amount, household: portions })
    : t("amount.aTaste", { amount });
}
