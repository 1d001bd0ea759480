import { memo } from "react";
import { View } from "react-native";
import { Chip } from "react-native-paper";
import Touchable from "../../components/Touchable.js";
import { themed } from "../../theme/ThemeProvider.js";
import { radius, typeScale } from "../../theme/tokens.js";

// Paper draws the chip. The Touchable around it gives it a 44-point target and a state on every platform.
export default memo(function ShelfChip({ id, name, isChosen, onChoose }) {
  const styles = useStyles();
  return (
    <Touchable
      label={name}
      isOn={isChosen}
      onPress={() => onChoose(isChosen ? "all" : id)}
      style={styles.target}
    >
      <View aria-hidden style={styles.inert}>
        <Chip
          mode="outlined"
          accessibilityRole="none"
          style={[styles.chip, isChosen && styles.chosen]}
          textStyle={[styles.name, isChosen && styles.chosenName]}
        >
          {name}
        </Chip>
      </View>
    </Touchable>
  );
});

const useStyles = themed((palette) => ({
  target: { justifyContent: "center", paddingHorizontal: 3 },
  inert: { pointerEvents: "none" },
  chip: { borderRadius: radius.pill, borderColor: palette.border, backgroundColor: palette.card },
  chosen: { borderColor: palette.green.fill, backgroundColor: palette.green.fill },
  name: { ...typeScale.label, marginVertical: 8, marginLeft: 13, marginRight: 13, color: palette.quiet },
  chosenName: { color: palette.green.onFill },
}));
