import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Button from "../../components/Button.js";
import FieldError from "../../components/FieldError.js";
import Fill from "../../components/Fill.js";
import GramsInput, { gramsProblem } from "../../components/GramsInput.js";
import Notice from "../../components/Notice.js";
import { ratingWords } from "../../components/ratingWords.js";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import UnitSwitch from "../../components/UnitSwitch.js";
import { combinedRatingAt } from "../../rules/amounts.js";
import { formatNumber } from "../../rules/portions.js";
import { useActiveProfileIds } from "../../store/hooks.js";
import { space, toneOfRating } from "../../theme/tokens.js";
import useOverrides from "./useOverrides.js";

/** `typed` is the amount being tried, or null while the typical portion stands. */
export default function PortionControls({
  food,
  hasTables,
  unit,
  onUnit,
  canTry,
  typed,
  tried: { grams, problem },
  onType,
}) {
  const { t } = useTranslation();
  const isTrying = typed !== null;
  const weight = formatNumber(Number(food.portionGrams.toPrecision(3)));
  const profileIds = useActiveProfileIds();
  const overrides = useOverrides(food);
  const rated = grams && combinedRatingAt(food, profileIds, overrides, grams);
  return (
    <View style={styles.block}>
      <Row wraps spread gap={0}>
        <View style={styles.portion}>
          <Text variant="strong">{t("food.portion", { weight })}</Text>
          <Text variant="small" quiet>
            {food.portionWords ?? t("food.oneServing", { count: food.definition.servings })}
          </Text>
        </View>
        {canTry && (
          <Button
            kind="link"
            icon={isTrying ? "undo2" : "scale"}
            title={t(isTrying ? "amount.stop" : "amount.try")}
            onPress={() => onType(isTrying ? null : weight)}
          />
        )}
      </Row>
      {isTrying && (
        <Row>
          <Fill>
            <Text>{t("amount.prompt")}</Text>
          </Fill>
          <GramsInput
            autoFocus
            selectTextOnFocus
            label={t("amount.field")}
            value={typed}
            onChangeText={onType}
            isInvalid={!!problem}
          />
        </Row>
      )}
      {!isTrying && hasTables && <UnitSwitch label={t("food.valuesPer")} value={unit} onChange={onUnit} />}
      {rated && (
        <Notice tone={toneOfRating(rated)} icon="scale">
          {t("amount.overallAt", { words: ratingWords(t, rated), amount: formatNumber(grams) })}
        </Notice>
      )}
      <FieldError>{gramsProblem(t, problem)}</FieldError>
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: space.sm }, portion: { flexShrink: 1 } });
