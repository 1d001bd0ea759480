import { KeyboardAvoidingView, Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themed } from "../theme/ThemeProvider.js";
import { size } from "../theme/tokens.js";

/** The ground of every screen: clear of notches and the keyboard, and one readable column on a tablet. */
export default function Page({ children }) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  // On iOS the scroll views make room for the keyboard, and bring the focused field into view.
  return (
    <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === "android"} style={styles.page}>
      <View style={[styles.column, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themed((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  column: { flex: 1, width: "100%", maxWidth: size.page, alignSelf: "center" },
}));
