import { StyleSheet } from "react-native";
import { usePalette } from "../theme/ThemeProvider.js";
import { radius } from "../theme/tokens.js";
import Icon from "./Icon.js";
import Row from "./Row.js";
import Text from "./Text.js";

export default function Notice({ tone = "yellow", icon = "info", numberOfLines, children }) {
  const backgroundColor = usePalette()[tone].tint;
  return (
    <Row style={[styles.strip, { backgroundColor }]}>
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="small" tone={tone} numberOfLines={numberOfLines}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { alignSelf: "stretch", paddingHorizontal: 12, paddingVertical: 10, borderRadius: radius.md },
});
