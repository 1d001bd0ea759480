import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { themed, usePalette } from "../theme/ThemeProvider.js";
import { radius, space } from "../theme/tokens.js";
import Fill from "./Fill.js";
import Icon from "./Icon.js";
import RoundButton from "./RoundButton.js";
import Row from "./Row.js";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

export default memo(function ProfileChoice({ profile, isActive, onToggle, onRead }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Row gap={0} style={[styles.card, isActive && styles.activeCard]}>
      <Touchable
        role="checkbox"
        label={profile.name}
        aria-checked={isActive}
        accessibilityHint={profile.description}
        onPress={() => onToggle(profile.id)}
        style={styles.choice}
      >
        <View style={[styles.box, isActive && styles.activeBox]}>
          {isActive && <Icon name="check" size={16} strokeWidth={3} color={palette.green.onFill} />}
        </View>
        <Fill>
          <Text variant="strong" tone={isActive ? "green" : undefined}>
            {profile.name}
          </Text>
          <Text variant="small" quiet>
            {profile.description}
          </Text>
        </Fill>
      </Touchable>
      {onRead && (
        <RoundButton
          isBare
          icon="bookOpen"
          label={t("profiles.read", { name: profile.name })}
          onPress={() => onRead(profile)}
        />
      )}
    </Row>
  );
});

const useStyles = themed((palette) => ({
  card: {
    paddingRight: space.xs,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radius.lg,
    backgroundColor: palette.card,
  },
  activeCard: { borderColor: palette.green.fill, backgroundColor: palette.green.tint },
  choice: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingLeft: 14,
    paddingRight: space.sm,
    paddingVertical: 10,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: palette.outline,
    borderRadius: radius.sm,
  },
  activeBox: { borderColor: palette.green.fill, backgroundColor: palette.green.fill },
}));
