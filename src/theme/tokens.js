export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 };

export const radius = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 };

export const size = { touch: 44, control: 52, tabBar: 64, page: 720 };

export const fonts = {
  regular: "Inter_400Regular",
  strong: "Inter_600SemiBold",
  heavy: "Inter_800ExtraBold",
};

export const typeScale = {
  title: { fontFamily: fonts.heavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  headline: { fontFamily: fonts.heavy, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.heavy, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  eyebrow: {
    fontFamily: fonts.heavy,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: "uppercase",
  },
  tab: { fontFamily: fonts.strong, fontSize: 11, lineHeight: 14 },
};

// With large system text, these stop growing where a single word would no longer fit a small phone.
export const mostGrowth = { title: 1.5, headline: 1.4, tab: 1 };

// A tone has a solid `fill` with `onFill` text, and a pale `tint` with `ink` text.
const light = {
  page: "#F8F9FA",
  card: "#FFFFFF",
  text: "#2E2E2E",
  quiet: "#5C656D",
  border: "#DEE2E6",
  outline: "#868E96",
  divider: "#E9ECEF",
  scrim: "#00000080",
  shadow: "0 4px 16px #2E2E2E1A",
  green: { fill: "#8BC34A", onFill: "#17290A", tint: "#F1F8E9", ink: "#3F7318" },
  yellow: { fill: "#FFDD66", onFill: "#3B2E00", tint: "#FEF6D8", ink: "#755800" },
  orange: { fill: "#F58A33", onFill: "#2E1500", tint: "#FFF0E2", ink: "#A34700" },
  red: { fill: "#C8102E", onFill: "#FFFFFF", tint: "#FEF0F1", ink: "#B80E2A" },
  brown: { fill: "#7B4626", onFill: "#FFFFFF", tint: "#F5EDE8", ink: "#7B4626" },
  grey: { fill: "#E2E6EA", onFill: "#454C53", tint: "#F1F3F5", ink: "#5C656D" },
};

const dark = {
  page: "#0F0F0F",
  card: "#1C1C1E",
  text: "#F2F2F7",
  quiet: "#9C9CA2",
  border: "#38383A",
  outline: "#7C7C82",
  divider: "#2C2C2E",
  scrim: "#000000B3",
  shadow: "0 4px 16px #00000080",
  green: { ...light.green, tint: "#1B2D0F", ink: "#9CCF62" },
  yellow: { ...light.yellow, tint: "#2E2708", ink: "#F5D565" },
  orange: { ...light.orange, tint: "#33200E", ink: "#FFA75E" },
  red: { ...light.red, fill: "#D3213D", tint: "#341418", ink: "#FF8591" },
  brown: { fill: "#C4895A", onFill: "#1E1108", tint: "#281E14", ink: "#C4895A" },
  grey: { fill: "#3A3A3D", onFill: "#E5E5EA", tint: "#262628", ink: "#B4B4BA" },
};

export const palettes = { light, dark };

export const RATING_TONES = ["green", "yellow", "orange", "red"];

/** Anything unknown or incomplete is grey, never green. */
export const toneOfRating = ({ rating, isIncomplete }) =>
  isIncomplete ? "grey" : (RATING_TONES[rating] ?? "grey");
