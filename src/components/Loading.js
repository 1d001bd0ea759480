import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { usePalette } from "../theme/ThemeProvider.js";
import { space } from "../theme/tokens.js";

export default function Loading() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={t("common.loading")}
      color={usePalette().green.ink}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { margin: space.lg } });
