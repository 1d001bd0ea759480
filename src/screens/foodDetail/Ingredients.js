import { useTranslation } from "react-i18next";
import Card from "../../components/Card.js";
import Section from "../../components/Section.js";
import Text from "../../components/Text.js";
import { formatNumber } from "../../rules/portions.js";
import { capitalise } from "../../rules/wording.js";

export default function Ingredients({ food }) {
  const { t } = useTranslation();
  const recipe = food.definition?.ingredients?.map(
    ({ name, grams }) => `${name} ${t("amount.grams", { amount: formatNumber(grams) })}`,
  );
  const { usual = recipe ?? [], often = [] } = food.ingredients ?? {};
  if (usual.length === 0) return null;
  return (
    <Section
      title={t(recipe ? "ownFood.ingredients" : "food.ingredients.title")}
      hint={recipe ? undefined : t("food.ingredients.hint")}
    >
      <Card>
        <Text>{capitalise(usual.join(", "))}</Text>
        {often.length > 0 && <Text quiet>{t("food.ingredients.often", { names: often.join(", ") })}</Text>}
      </Card>
    </Section>
  );
}
