import { DarkTheme, DefaultTheme } from "@react-navigation/native";
import { configureFonts, MD3DarkTheme, MD3LightTheme } from "react-native-paper";
import { fonts, palettes } from "./tokens.js";

const forPaper = (base, palette) => ({
  ...base,
  roundness: 2.4,
  fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: "normal", letterSpacing: 0 } }),
  colors: {
    ...base.colors,
    primary: palette.green.ink,
    secondaryContainer: palette.green.fill,
    onSecondaryContainer: palette.green.onFill,
    background: palette.page,
    surface: palette.card,
    onSurface: palette.text,
    onSurfaceVariant: palette.quiet,
    outline: palette.border,
    backdrop: palette.scrim,
    elevation: { ...base.colors.elevation, level3: palette.card },
  },
});

const forNavigation = (base, { green, page, card, text, border }) => ({
  ...base,
  colors: { ...base.colors, primary: green.ink, background: page, card, text, border },
});

export const paperThemes = {
  light: forPaper(MD3LightTheme, palettes.light),
  dark: forPaper(MD3DarkTheme, palettes.dark),
};

export const navigationThemes = {
  light: forNavigation(DefaultTheme, palettes.light),
  dark: forNavigation(DarkTheme, palettes.dark),
};
