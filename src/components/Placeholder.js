import { StyleSheet, View } from "react-native";
import { space } from "../theme/tokens.js";
import Callout from "./Callout.js";

/** An empty or failed state. Its children are the ways forward. */
export default function Placeholder({ children, ...callout }) {
  return (
    <View style={styles.box}>
      <Callout {...callout} />
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignSelf: "center", width: "100%", maxWidth: 420, gap: space.md, padding: space.lg },
  actions: { gap: space.sm },
});
