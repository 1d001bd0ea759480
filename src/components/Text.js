import { Text as NativeText } from "react-native";
import { themed, usePalette } from "../theme/ThemeProvider.js";
import { mostGrowth, typeScale } from "../theme/tokens.js";

/** `level` makes it a heading for screen readers. */
export default function Text({ variant = "body", tone, quiet, centred, level, style, ...rest }) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <NativeText
      role={level && "heading"}
      aria-level={level}
      maxFontSizeMultiplier={mostGrowth[variant]}
      style={[
        styles.text,
        styles[variant],
        quiet && styles.quiet,
        tone && { color: palette[tone].ink },
        centred && styles.centred,
        style,
      ]}
      {...rest}
    />
  );
}

const useStyles = themed((palette) => ({
  ...typeScale,
  text: { color: palette.text, flexShrink: 1, minWidth: 0 },
  quiet: { color: palette.quiet },
  centred: { textAlign: "center" },
}));
