import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Text from "../../components/Text.js";
import { amountBands, positionInBands } from "../../rules/amounts.js";
import { formatNumber } from "../../rules/portions.js";
import { themed, usePalette } from "../../theme/ThemeProvider.js";
import { radius, RATING_TONES, space } from "../../theme/tokens.js";
import amountWords from "./amountWords.js";

/** The four bands by weight, with `grams` marked. It draws nothing unless figures decide the rating. */
export default function AmountBar({ food, profileId, grams, overallGrams }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();

  const bands = amountBands(food, profileId);
  if (!bands) return null;
  const position = positionInBands(bands, grams);
  const marked = t(grams === food.portionGrams ? "amount.portionMark" : "amount.grams", {
    amount: formatNumber(grams),
  });
  const [first, second, third] = bands.shownEdges.map((edge) =>
    edge === Infinity ? "" : t("amount.grams", { amount: formatNumber(edge) }),
  );

  return (
    <View style={styles.block}>
      {bands.toleratedGrams !== overallGrams && (
        <Text variant="label">
          {t("amount.forProfile", { amount: amountWords(t, food, bands.toleratedGrams) })}
        </Text>
      )}
      <View accessible role="img" aria-label={t("amount.bar", { marked, first, second, third })}>
        <View style={styles.line}>
          <View style={{ flexGrow: position * 100 }} />
          <Text variant="label">{marked}</Text>
          <View style={{ flexGrow: (1 - position) * 100 }} />
        </View>
        <View style={[styles.line, styles.bar]}>
          {RATING_TONES.map((tone, rating) => (
            <Text
              key={tone}
              variant="tab"
              centred
              style={[styles.band, { backgroundColor: palette[tone].fill, color: palette[tone].onFill }]}
            >
              {rating}
            </Text>
          ))}
          <View style={[styles.marker, { left: `${position * 100}%` }]} />
        </View>
        <View style={[styles.line, styles.edges]}>
          {[first, second, third].map((edge, index) => (
            <Text key={index} variant="small" quiet centred style={styles.edge}>
              {edge}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = themed((palette) => ({
  block: { gap: space.sm },
  line: { flexDirection: "row" },
  bar: { gap: 2, paddingVertical: 5 },
  band: { flex: 1, paddingVertical: 1, borderRadius: space.xs, overflow: "hidden" },
  marker: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: 8,
    marginLeft: -4,
    borderWidth: 2,
    borderColor: palette.card,
    borderRadius: radius.pill,
    backgroundColor: palette.text,
  },
  edges: { paddingHorizontal: "12.5%" },
  edge: { flex: 1 },
}));
