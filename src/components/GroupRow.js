import { StyleSheet } from "react-native";
import { List } from "react-native-paper";
import { space, typeScale } from "../theme/tokens.js";
import Icon from "./Icon.js";
import IconDisc from "./IconDisc.js";

export default function GroupRow({
  icon,
  tone,
  title,
  description,
  endIcon = "chevronRight",
  disabled,
  onPress,
}) {
  return (
    <List.Item
      role="button"
      title={title}
      description={description}
      titleNumberOfLines={0}
      descriptionNumberOfLines={0}
      titleStyle={typeScale.strong}
      descriptionStyle={typeScale.small}
      left={() => <IconDisc name={icon} tone={disabled ? "grey" : tone} />}
      right={() => !disabled && <Icon name={endIcon} size={18} />}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
      containerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingLeft: space.md, paddingRight: 12 },
  content: { alignItems: "center" },
});
