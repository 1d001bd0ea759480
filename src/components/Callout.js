import { StyleSheet, View } from "react-native";
import { space } from "../theme/tokens.js";
import IconDisc from "./IconDisc.js";
import Text from "./Text.js";

export default function Callout({ icon, tone, title, body, level = 2 }) {
  return (
    <View style={styles.stack}>
      <IconDisc name={icon} tone={tone} size={60} />
      <Text variant="headline" level={level} centred>
        {title}
      </Text>
      {body && (
        <Text quiet centred>
          {body}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { alignItems: "center", gap: space.sm } });
