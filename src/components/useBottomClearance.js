import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { size, space } from "../theme/tokens.js";

/** The padding that lets a last row scroll clear of the home bar and of the floating tab bar. */
export default function useBottomClearance() {
  const isUnderTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return useSafeAreaInsets().bottom + space.lg + (isUnderTabBar ? size.tabBar + space.lg : 0);
}
