import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { useFonts } from "expo-font";
import { useLayoutEffect } from "react";
import Failure from "../../components/Failure.js";
import { useActions, useApp } from "../../store/StoreProvider.js";
import Splash from "./Splash.js";

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_800ExtraBold };

/** Shows its children once the data has loaded, so nothing can be saved over settings not yet read. */
export default function Startup({ children }) {
  const { start } = useActions();
  const status = useApp((state) => state.status);
  const failure = useApp((state) => state.failure);
  // A font that fails to load leaves the system's in its place, which is no reason to stop.
  const areFontsSettled = useFonts(FONTS).some(Boolean);

  useLayoutEffect(() => {
    start();
  }, [start]);

  if (status === "failed") return <Failure {...failure} onRetry={start} />;
  return status === "ready" && areFontsSettled ? children : <Splash />;
}
