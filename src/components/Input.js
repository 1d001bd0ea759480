import { useState } from "react";
import { TextInput } from "react-native";
import { themed, usePalette } from "../theme/ThemeProvider.js";
import { fonts, radius, size } from "../theme/tokens.js";
import Row from "./Row.js";

/** The box that all typing goes into. `before` and `after` stand inside its border. */
export default function Input({ label, before, after, isInvalid, style, ...rest }) {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setFocused] = useState(false);
  return (
    <Row style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid, style]}>
      {before}
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        placeholderTextColor={palette.quiet}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, rest.multiline && styles.lines]}
        {...rest}
      />
      {after}
    </Row>
  );
}

const useStyles = themed((palette) => ({
  box: {
    paddingLeft: 14,
    paddingRight: 14,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.md,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.green.ink },
  invalid: { borderColor: palette.red.ink },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    padding: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  lines: { minHeight: 132, maxHeight: 260, paddingVertical: 12, textAlignVertical: "top" },
}));
