import { Pressable, StyleSheet } from "react-native";
import { size } from "../theme/tokens.js";

/** Whatever can be tapped: big enough for a thumb, and dimmed while pressed. `isOn` makes it a toggle. */
export default function Touchable({ role = "button", label, isOn, disabled, style, ...rest }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-pressed={isOn}
      accessibilityState={{ selected: isOn }}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: size.touch, minHeight: size.touch },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
