import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Button from "../../components/Button.js";
import Card from "../../components/Card.js";
import FieldError from "../../components/FieldError.js";
import IconDisc from "../../components/IconDisc.js";
import Input from "../../components/Input.js";
import Row from "../../components/Row.js";
import ScrollBody from "../../components/ScrollBody.js";
import Text from "../../components/Text.js";
import { LABEL_LIMIT } from "../../rules/label/parseLabel.js";
import { useActions } from "../../store/StoreProvider.js";

export default function LabelForm({ text, onChange, onCheck }) {
  const { t } = useTranslation();
  const { paste } = useActions();
  const isTooLong = text.length > LABEL_LIMIT;
  return (
    <ScrollBody>
      <Input
        multiline
        autoCorrect={false}
        autoCapitalize="none"
        label={t("label.field")}
        placeholder={t("label.placeholder")}
        value={text}
        onChangeText={onChange}
        isInvalid={isTooLong}
      />
      <FieldError>{isTooLong && t("label.tooLong", { limit: LABEL_LIMIT })}</FieldError>
      <Row wraps>
        {text === "" ? (
          <Button
            kind="soft"
            icon="clipboardPaste"
            title={t("label.paste")}
            onPress={() => paste(onChange)}
            style={styles.minor}
          />
        ) : (
          <Button
            kind="soft"
            icon="x"
            title={t("label.clear")}
            onPress={() => onChange("")}
            style={styles.minor}
          />
        )}
        <Button
          icon="scanText"
          title={t("label.check")}
          disabled={isTooLong || text.trim() === ""}
          onPress={onCheck}
          style={styles.major}
        />
      </Row>
      {text === "" && (
        <Card>
          <Row gap={12}>
            <IconDisc name="scanText" tone="green" />
            <Text variant="heading" level={2}>
              {t("label.scan.title")}
            </Text>
          </Row>
          {["iphone", "android", "whole"].map((tip) => (
            <Text key={tip} quiet>
              {t(`label.scan.${tip}`)}
            </Text>
          ))}
          <Button kind="outline" title={t("label.tryExample")} onPress={() => onChange(t("label.example"))} />
        </Card>
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ minor: { flexGrow: 1 }, major: { flexGrow: 4 } });
