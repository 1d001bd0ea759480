import { themed, usePalette } from "../theme/ThemeProvider.js";
import { radius, size, space } from "../theme/tokens.js";
import Icon from "./Icon.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

const INKS = {
  main: (palette) => palette.green.onFill,
  soft: (palette) => palette.brown.ink,
  danger: (palette) => palette.red.onFill,
  outline: (palette) => palette.text,
  link: (palette) => palette.green.ink,
};

export default function Button({ title, label, icon, kind = "main", style, ...rest }) {
  const styles = useStyles();
  const color = INKS[kind](usePalette());
  return (
    <Touchable label={label ?? title} style={[styles.button, styles[kind], style]} {...rest}>
      {icon && <Icon name={icon} size={kind === "link" ? 15 : 18} color={color} />}
      <Text variant={kind === "link" ? "label" : "strong"} centred style={{ color }}>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = themed((palette) => ({
  button: {
    minHeight: size.control,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
  main: { backgroundColor: palette.green.fill },
  soft: { backgroundColor: palette.brown.tint },
  danger: { backgroundColor: palette.red.fill },
  outline: { borderWidth: 1, borderColor: palette.border, backgroundColor: palette.card },
  link: { minHeight: size.touch, paddingHorizontal: 0, gap: 6 },
}));
