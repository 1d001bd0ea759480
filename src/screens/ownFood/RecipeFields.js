import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Card from "../../components/Card.js";
import FieldError from "../../components/FieldError.js";
import GramsInput, { gramsProblem } from "../../components/GramsInput.js";
import Input from "../../components/Input.js";
import RoundButton from "../../components/RoundButton.js";
import Row from "../../components/Row.js";
import Section from "../../components/Section.js";
import Text from "../../components/Text.js";
import { MOST_INGREDIENTS, MOST_SERVINGS } from "../../rules/ownFoodDraft.js";
import { space } from "../../theme/tokens.js";
import IngredientSearch from "./IngredientSearch.js";

export default function RecipeFields({ draft: { ingredients, servings }, problems, onChange }) {
  const { t } = useTranslation();
  const add = ({ id, name }) => onChange({ ingredients: [...ingredients, { foodId: id, name, grams: "" }] });
  const weigh = (target, grams) =>
    onChange({ ingredients: ingredients.map((other) => (other === target ? { ...target, grams } : other)) });
  const remove = (target) => onChange({ ingredients: ingredients.filter((other) => other !== target) });

  return (
    <>
      <Section title={t("ownFood.servings")}>
        <Input
          label={t("ownFood.servings")}
          inputMode="numeric"
          selectTextOnFocus
          value={servings}
          onChangeText={(text) => onChange({ servings: text })}
          isInvalid={!!problems.servings}
        />
        <FieldError>
          {problems.servings && t("ownFood.problems.servings", { limit: MOST_SERVINGS })}
        </FieldError>
      </Section>
      <Section title={t("ownFood.ingredients")} hint={t("ownFood.ingredientsHint")}>
        {ingredients.map((ingredient) => (
          <Card key={ingredient.foodId} style={styles.ingredient}>
            <Row wraps spread>
              <Text variant="strong">{ingredient.name}</Text>
              <Row gap={space.xs}>
                <GramsInput
                  autoFocus={ingredient.grams === ""}
                  label={t("ownFood.gramsOf", { name: ingredient.name })}
                  value={ingredient.grams}
                  onChangeText={(grams) => weigh(ingredient, grams)}
                  isInvalid={!!problems[ingredient.foodId]}
                />
                <RoundButton
                  isBare
                  icon="x"
                  label={t("ownFood.remove", { name: ingredient.name })}
                  onPress={() => remove(ingredient)}
                />
              </Row>
            </Row>
            <FieldError>{gramsProblem(t, problems[ingredient.foodId])}</FieldError>
          </Card>
        ))}
        <FieldError>{problems.ingredients && t(`ownFood.problems.${problems.ingredients}`)}</FieldError>
        {ingredients.length < MOST_INGREDIENTS ? (
          <IngredientSearch
            takenIds={ingredients.map(({ foodId }) => foodId)}
            onType={(search) => onChange({ search })}
            onPick={add}
          />
        ) : (
          <Text variant="small" quiet>
            {t("ownFood.mostIngredients", { limit: MOST_INGREDIENTS })}
          </Text>
        )}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({ ingredient: { paddingVertical: 6, paddingRight: space.xs } });
