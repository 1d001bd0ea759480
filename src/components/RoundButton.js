import { themed, usePalette } from "../theme/ThemeProvider.js";
import { radius } from "../theme/tokens.js";
import Icon from "./Icon.js";
import Touchable from "./Touchable.js";

export default function RoundButton({ icon, isFilled, isBare, ...rest }) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touchable style={[styles.button, !isBare && styles.disc]} {...rest}>
      <Icon
        name={icon}
        color={isBare ? palette.quiet : palette.text}
        fill={isFilled ? palette.yellow.fill : "none"}
      />
    </Touchable>
  );
}

const useStyles = themed((palette) => ({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
  disc: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.divider },
}));
