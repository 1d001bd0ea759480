import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Card from "../../components/Card.js";
import Text from "../../components/Text.js";
import { themed } from "../../theme/ThemeProvider.js";
import { radius, space } from "../../theme/tokens.js";

export default function ImportProgress({ progress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  const label = t("backup.import.progress", { percent });
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Text variant="label">{label}</Text>
      <View style={styles.track}>
        <View style={[styles.track, styles.done, { width: `${percent}%` }]} />
      </View>
    </Card>
  );
}

const useStyles = themed((palette) => ({
  track: { height: space.sm, borderRadius: radius.pill, backgroundColor: palette.grey.fill },
  done: { backgroundColor: palette.green.fill },
}));
