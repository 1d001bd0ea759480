import { StyleSheet, View } from "react-native";
import { space } from "../theme/tokens.js";
import IconDisc from "./IconDisc.js";
import Text from "./Text.js";

/** An empty or failed state. Its children are the ways forward. */
export default function Placeholder({ icon, tone, title, body, level = 2, children }) {
  return (
    <View style={styles.box}>
      <IconDisc name={icon} tone={tone} size={64} />
      <Text variant="headline" level={level} centred>
        {title}
      </Text>
      {body && (
        <Text quiet centred>
          {body}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: "center",
    alignSelf: "center",
    width: "100%",
    maxWidth: 420,
    gap: space.sm,
    padding: space.lg,
  },
  actions: { alignSelf: "stretch", gap: space.sm, marginTop: space.sm },
});
