import { Picker } from "@react-native-picker/picker";
import { themed, usePalette } from "../theme/ThemeProvider.js";
import { fonts, radius, size, space } from "../theme/tokens.js";

/** The platform's own picker. It works by position, since a browser would turn values into strings. */
export default function ChoicePicker({ label, choices, position, onChange }) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Picker
      aria-label={label}
      accessibilityLabel={label}
      selectedValue={String(position)}
      onValueChange={(picked) => onChange(Number(picked))}
      dropdownIconColor={palette.text}
      style={styles.picker}
      itemStyle={styles.item}
    >
      {choices.map((choice, index) => (
        <Picker.Item key={choice.label} label={choice.label} value={String(index)} />
      ))}
    </Picker>
  );
}

const useStyles = themed((palette) => {
  const item = { color: palette.text, fontFamily: fonts.regular, fontSize: 16 };
  return {
    item,
    picker: {
      ...item,
      minHeight: size.control,
      paddingHorizontal: space.sm,
      borderWidth: 1,
      borderColor: palette.border,
      borderRadius: radius.md,
      backgroundColor: palette.page,
    },
  };
});
