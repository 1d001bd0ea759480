import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { SegmentedButtons } from "react-native-paper";
import { themed } from "../theme/ThemeProvider.js";
import { radius, typeScale } from "../theme/tokens.js";

/** One of a few `values`, each worded under the i18n key `wording`. */
export default function Segments({ label, values, wording, value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const buttons = values.map((option) => {
    const words = t(`${wording}.${option}`);
    // Paper tells a phone which segment is chosen, but not a browser.
    const needsState = option === value && Platform.OS === "web";
    return {
      value: option,
      label: words,
      accessibilityLabel: needsState ? t("common.selected", { words }) : words,
      labelStyle: styles.label,
      labelMaxFontSizeMultiplier: 1.3,
    };
  });
  return (
    <View role="group" aria-label={label} style={styles.track}>
      <SegmentedButtons value={value} onValueChange={onChange} buttons={buttons} />
    </View>
  );
}

const useStyles = themed((palette) => ({
  track: { borderRadius: radius.md, backgroundColor: palette.card },
  // The line height brings Paper's fixed padding up to a 44-point target.
  label: { ...typeScale.strong, fontSize: 14, lineHeight: 26 },
}));
