import { StyleSheet, View } from "react-native";
import { space } from "../theme/tokens.js";
import Text from "./Text.js";

export default function Section({ title, hint, children }) {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <View>
        <Text variant="heading" level={2}>
          {title}
        </Text>
        {hint && (
          <Text variant="small" quiet>
            {hint}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm, marginTop: space.xs } });
