import { StatusBar } from "expo-status-bar";
import { createContext, useContext, useEffect } from "react";
import { Appearance, StyleSheet, useColorScheme } from "react-native";
import { ThemeProvider as PaperThemeProvider } from "react-native-paper";
import { useApp } from "../store/StoreProvider.js";
import { paperThemes } from "./libraryThemes.js";
import { palettes } from "./tokens.js";

const SchemeContext = createContext("light");

export default function ThemeProvider({ children }) {
  const appearance = useApp((state) => state.settings.appearance);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = appearance === "system" ? systemScheme : appearance;

  useEffect(() => {
    // So that the keyboard, the pickers and the share sheet match. Browsers have no such call.
    Appearance.setColorScheme?.(appearance === "system" ? "unspecified" : appearance);
  }, [appearance]);

  return (
    <SchemeContext.Provider value={scheme}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <PaperThemeProvider theme={paperThemes[scheme]}>{children}</PaperThemeProvider>
    </SchemeContext.Provider>
  );
}

export const useScheme = () => useContext(SchemeContext);

export const usePalette = () => palettes[useScheme()];

/** Makes a hook for styles that are built once for each theme. */
export function themed(makeStyles) {
  const built = {};
  const stylesFor = (scheme) => (built[scheme] ??= StyleSheet.create(makeStyles(palettes[scheme])));
  return function useStyles() {
    return stylesFor(useScheme());
  };
}
