import { memo } from "react";
import { usePalette } from "../theme/ThemeProvider.js";
import { ICONS } from "./icons.js";

const RIGID = { flexShrink: 0 };

export default memo(function Icon({ name, size = 20, tone = "grey", color, ...drawing }) {
  const palette = usePalette();
  const Drawing = ICONS[name];
  return <Drawing aria-hidden size={size} color={color ?? palette[tone].ink} style={RIGID} {...drawing} />;
});
