import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Icon from "../components/Icon.js";
import Text from "../components/Text.js";
import Touchable from "../components/Touchable.js";
import { themed, usePalette } from "../theme/ThemeProvider.js";
import { radius, size, space } from "../theme/tokens.js";

const ICONS = {
  Foods: "apple",
  Additives: "flaskConical",
  Label: "scanText",
  Articles: "bookOpen",
  Profiles: "slidersHorizontal",
};
const RAISED_TAB = "Label";
const RAISE = 22;

export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();

  function select({ key, name }) {
    navigation.emit({ type: "tabPress", target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View style={[styles.dock, { bottom: Math.max(insets.bottom, 10) }]}>
      <View role="tablist" style={styles.bar}>
        <View style={styles.pill} />
        {state.routes.map((route, index) => {
          const isCurrent = index === state.index;
          const isRaised = route.name === RAISED_TAB;
          const tone = isCurrent ? "green" : "grey";
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isCurrent}
              label={t(`tabs.${route.name}.spoken`)}
              onPress={() => select(route)}
              style={[styles.tab, isRaised && styles.raisedTab]}
            >
              <View style={isRaised ? styles.raisedDisc : [styles.iconBed, isCurrent && styles.currentBed]}>
                <Icon
                  name={ICONS[route.name]}
                  size={isRaised ? 25 : 21}
                  tone={tone}
                  color={isRaised ? palette.green.onFill : undefined}
                />
              </View>
              <Text
                variant="tab"
                tone={tone}
                numberOfLines={1}

                style={styles.label}
              >
                {t(`tabs.${route.name}.short`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themed((palette) => {
  const centred = { alignItems: "center", justifyContent: "center", borderRadius: radius.pill };
  return {
    dock: { position: "absolute", left: 12, right: 12, alignItems: "center", pointerEvents: "box-none" },
    // The bar is as tall as the raised button, since Android drops touches outside a parent's bounds.
    bar: {
      width: "100%",
      maxWidth: 480,
      flexDirection: "row",
      alignItems: "flex-end",
      paddingHorizontal: space.sm,
      pointerEvents: "box-none",
    },
    pill: {
      position: "absolute",
      left: 0,
      right: 0,
      bottom: 0,
      height: size.tabBar,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
      boxShadow: palette.shadow,
    },
    tab: {
      flex: 1,
      height: size.tabBar,
      alignItems: "center",
      justifyContent: "flex-end",
      gap: 2,
      paddingBottom: 9,
    },
    raisedTab: { height: size.tabBar + RAISE },
    iconBed: { ...centred, width: 46, height: 30 },
    currentBed: { backgroundColor: palette.green.tint },
    raisedDisc: {
      ...centred,
      width: 58,
      height: 58,
      borderWidth: 4,
      borderColor: palette.card,
      backgroundColor: palette.green.fill,
      boxShadow: palette.shadow,
    },
    label: { flexShrink: 0 },
  };
});
