import { useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useActions, useApp } from "../store/StoreProvider.js";
import { themed } from "../theme/ThemeProvider.js";
import { radius, space } from "../theme/tokens.js";
import Fill from "./Fill.js";
import IconDisc from "./IconDisc.js";
import Row from "./Row.js";
import Text from "./Text.js";
import useAnnouncement from "./useAnnouncement.js";

const SHORT_MS = 2500;
const LONG_MS = 7000;

export default function Toast() {
  const styles = useStyles();
  const toast = useApp((state) => state.toast);
  const { dismissToast } = useActions();
  // At the top, where neither the keyboard nor the tab bar can cover it.
  const top = useSafeAreaInsets().top + space.xs;
  useAnnouncement(toast && `${toast.title}. ${toast.detail || ""}`);

  useEffect(() => {
    const timer = toast && setTimeout(dismissToast, toast.detail ? LONG_MS : SHORT_MS);
    return () => clearTimeout(timer);
  }, [toast, dismissToast]);

  return (
    <View aria-live="assertive" style={[styles.layer, { top }]}>
      {toast && (
        <Row role="alert" gap={12} style={styles.toast}>
          <IconDisc name={toast.isError ? "triangleAlert" : "check"} tone={toast.isError ? "red" : "green"} />
          <Fill>
            <Text variant="strong">{toast.title}</Text>
            {toast.detail && (
              <Text variant="small" quiet>
                {toast.detail}
              </Text>
            )}
          </Fill>
        </Row>
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  layer: {
    position: "absolute",
    left: space.md,
    right: space.md,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    width: "100%",
    maxWidth: 420,
    padding: 12,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
  },
}));
