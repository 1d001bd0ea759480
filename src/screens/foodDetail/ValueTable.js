import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Row from "../../components/Row.js";
import Text from "../../components/Text.js";
import { describeValue, formatNumber } from "../../rules/portions.js";
import { useCatalogue } from "../../store/hooks.js";
import { themed } from "../../theme/ThemeProvider.js";

// Most foods have no figure for the rarer amines, so those share one "n/a" row.
const isRareAmine = ({ id, unit }) => unit === "mg/kg" && id !== "histamine" && id !== "tyramine";

function sourceLine(t, { sourceId, study, note, per100g, max }, sources) {
  const source = study ?? sources.get(sourceId)?.name ?? t(`values.sources.${sourceId}`);
  const highest =
    per100g !== undefined &&
    max !== undefined &&
    t("values.highestSample", { amount: formatNumber(max * 10) });
  return [source, note && t(`values.notes.${note}`), highest].filter(Boolean).join(", ");
}

export default function ValueTable({ food, nutrients, grams }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sources } = useCatalogue();
  const listed = nutrients.filter((nutrient) => food.values[nutrient.id] || !isRareAmine(nutrient));
  const rows =
    listed.length < nutrients.length
      ? [...listed, { id: "otherAmines", name: t("values.otherAmines") }]
      : listed;
  const caption = t("values.caption", { amount: formatNumber(grams) });

  return (
    <View>
      <Text variant="label" quiet style={styles.caption}>
        {caption}
      </Text>
      <View role="table" aria-label={caption}>
        {rows.map(({ id, name, unit }) => {
          const { form, amount, concentration } = describeValue(food.values[id], unit, grams);
          const isKnown = form !== "unknown";
          return (
            <Row key={id} accessible role="row" style={styles.row}>
              <View role="rowheader" style={styles.name}>
                <Text>{name}</Text>
                {isKnown && (
                  <Text variant="small" quiet>
                    {sourceLine(t, food.values[id], sources)}
                  </Text>
                )}
              </View>
              <Text role="cell" variant={isKnown ? "strong" : "body"} quiet={!isKnown} style={styles.value}>
                {t(`values.forms.${form}`, {
                  amount: concentration ? `${amount} (${concentration})` : amount,
                })}
              </Text>
            </Row>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  caption: { paddingVertical: 6 },
  row: { paddingVertical: 6, borderTopWidth: 1, borderColor: palette.divider },
  name: { flex: 1 },
  value: { maxWidth: "55%", textAlign: "right" },
}));
