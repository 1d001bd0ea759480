import { StyleSheet, View } from "react-native";
import { space } from "../theme/tokens.js";

/** Side by side. `wraps` lets large text move to a second line, and `spread` pushes the ends apart. */
export default function Row({ wraps, spread, gap = space.sm, style, ...rest }) {
  return (
    <View style={[styles.row, wraps && styles.wraps, spread && styles.spread, { gap }, style]} {...rest} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wraps: { flexWrap: "wrap" },
  spread: { justifyContent: "space-between" },
});
