import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { size, space } from "../theme/tokens.js";
import Fill from "./Fill.js";
import Page from "./Page.js";
import RoundButton from "./RoundButton.js";
import Row from "./Row.js";
import ScrollBody from "./ScrollBody.js";
import Text from "./Text.js";

/** A screen above the tabs: a way back, an optional title and `actions`, and a scrolling body. */
export default function StackPage({ title, actions, footer, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Page>
      <Row style={styles.bar}>
        <RoundButton icon="arrowLeft" label={t("common.back")} onPress={() => navigation.goBack()} />
        <Fill>
          {title && (
            <Text variant="heading" level={1} centred>
              {title}
            </Text>
          )}
        </Fill>
        <Row style={styles.actions}>{actions}</Row>
      </Row>
      <ScrollBody>{children}</ScrollBody>
      {footer}
    </Page>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.md, paddingVertical: space.sm },
  actions: { minWidth: size.touch },
});
