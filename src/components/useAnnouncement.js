import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** iOS has no live regions, so what `aria-live` says elsewhere is spoken here. */
export default function useAnnouncement(message) {
  useEffect(() => {
    if (message && Platform.OS === "ios")
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
