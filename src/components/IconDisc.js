import { StyleSheet, View } from "react-native";
import { usePalette } from "../theme/ThemeProvider.js";
import { radius } from "../theme/tokens.js";
import Icon from "./Icon.js";

export default function IconDisc({ name, tone = "brown", size = 38 }) {
  const backgroundColor = usePalette()[tone].tint;
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} tone={tone} size={Math.round(size / 2)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.pill, alignItems: "center", justifyContent: "center" },
});
