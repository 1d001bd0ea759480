import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import Button from "./Button.js";
import Page from "./Page.js";
import Placeholder from "./Placeholder.js";
import Text from "./Text.js";

export default function Failure({ cause, detail, onRetry, onBack }) {
  const { t } = useTranslation();
  return (
    <Page>
      <ScrollView contentContainerStyle={styles.middle}>
        <Placeholder
          icon="triangleAlert"
          tone="red"
          level={1}
          title={t(`startup.${cause}.title`)}
          body={t(`startup.${cause}.body`)}
        >
          <Button title={t("common.tryAgain")} onPress={onRetry} />
          {onBack && <Button kind="outline" title={t("common.back")} onPress={onBack} />}
          {!!detail && (
            <Text variant="small" quiet centred selectable>
              {detail}
            </Text>
          )}
        </Placeholder>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: "center" } });
