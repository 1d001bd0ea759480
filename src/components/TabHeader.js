import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { space } from "../theme/tokens.js";
import RoundButton from "./RoundButton.js";
import Row from "./Row.js";
import Title from "./Title.js";

/** Its children are buttons that stand before the gear. */
export default function TabHeader({ eyebrow, title, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <Title eyebrow={eyebrow} title={title} style={styles.title} />
      {children}
      <RoundButton
        icon="settings"
        label={t("settings.title")}
        onPress={() => navigation.navigate("Settings")}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.md, paddingTop: 12, paddingBottom: space.sm },
  title: { flex: 1 },
});
