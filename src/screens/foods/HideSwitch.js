import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";
import Text from "../../components/Text.js";
import Touchable from "../../components/Touchable.js";
import { useActions, useApp } from "../../store/StoreProvider.js";
import { usePalette } from "../../theme/ThemeProvider.js";
import { palettes, space } from "../../theme/tokens.js";

const SWITCH_ROOM = 48;

export default function HideSwitch() {
  const { t } = useTranslation();
  const { green, outline } = usePalette();
  const { saveSettings } = useActions();
  const isOn = useApp((state) => state.settings.hideUnsuitable);
  const toggle = () => saveSettings(({ hideUnsuitable }) => ({ hideUnsuitable: !hideUnsuitable }));
  const thumb = palettes.light.card;
  return (
    <View style={styles.box}>
      {/* Widens the target to the label. Screen readers get the switch alone. */}
      <Touchable role="none" aria-hidden tabIndex={-1} onPress={toggle} style={styles.label}>
        <Text variant="label">{t("foods.hide")}</Text>
      </Touchable>
      <Switch
        aria-label={t("foods.hide")}
        value={isOn}
        onValueChange={toggle}
        trackColor={{ true: green.fill, false: outline }}
        activeTrackColor={green.fill}
        thumbColor={thumb}
        activeThumbColor={thumb}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: "row", alignItems: "center" },
  label: { justifyContent: "center", paddingRight: SWITCH_ROOM + space.sm, marginRight: -SWITCH_ROOM },
});
