import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Icon from "./Icon.js";
import Input from "./Input.js";
import RoundButton from "./RoundButton.js";

export default function SearchBox({ label, placeholder = label, value, onChangeText, style }) {
  const { t } = useTranslation();
  return (
    <Input
      label={label}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      before={<Icon name="search" />}
      after={
        value !== "" && (
          <RoundButton isBare icon="x" label={t("common.clearSearch")} onPress={() => onChangeText("")} />
        )
      }
      style={[styles.box, style]}
    />
  );
}

const styles = StyleSheet.create({ box: { paddingRight: 2 } });
