import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Dialog } from "react-native-paper";
import { radius, space } from "../theme/tokens.js";
import Button from "./Button.js";
import Callout from "./Callout.js";
import ChoicePicker from "./ChoicePicker.js";
import Row from "./Row.js";
import Text from "./Text.js";

/**
 * Draws the store's `ask`. A question has either `answers`, each a button with an optional
 * explanation, or `choices` for a picker that starts at `current`.
 */
export default function QuestionDialog({
  icon,
  tone,
  title,
  body,
  cancelTitle,
  answers,
  choices,
  current,
  answer,
}) {
  const { t } = useTranslation();
  const [position, setPosition] = useState(() =>
    Math.max(0, choices?.findIndex(({ value }) => value === current) ?? 0),
  );
  const offered = answers ?? [{ title: t("common.save"), value: choices[position].value }];
  const cancel = () => answer(undefined);
  const buttonFor = ({ title: words, kind, value }) => (
    <Button key={words} title={words} kind={kind} style={styles.pill} onPress={() => answer(value)} />
  );

  return (
    <Dialog visible onDismiss={cancel} style={styles.dialog}>
      <ScrollView contentContainerStyle={styles.content}>
        <Callout icon={icon} tone={tone} title={title} body={body} />
        {choices && (
          <ChoicePicker label={title} choices={choices} position={position} onChange={setPosition} />
        )}
        {offered
          .filter(({ explanation }) => explanation)
          .map((explained) => (
            <View key={explained.title} style={styles.explained}>
              {buttonFor(explained)}
              <Text variant="small" quiet centred>
                {explained.explanation}
              </Text>
            </View>
          ))}
        <Row wraps>
          {buttonFor({ title: cancelTitle ?? t("common.cancel"), kind: "outline" })}
          {offered.filter(({ explanation }) => !explanation).map(buttonFor)}
        </Row>
      </ScrollView>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: { alignSelf: "center", width: "88%", maxWidth: 400, maxHeight: "88%", borderRadius: radius.xl },
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg, gap: space.md },
  explained: { gap: space.xs },
  pill: { flexGrow: 1, minWidth: "45%", borderRadius: radius.pill },
});
