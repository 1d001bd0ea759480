import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Card from "../../components/Card.js";
import Fill from "../../components/Fill.js";
import Mark from "../../components/Mark.js";
import Notice from "../../components/Notice.js";
import Row from "../../components/Row.js";
import Section from "../../components/Section.js";
import StackPage from "../../components/StackPage.js";
import Text from "../../components/Text.js";
import TextSection from "../../components/TextSection.js";
import { useCatalogue } from "../../store/hooks.js";
import { useApp } from "../../store/StoreProvider.js";
import { space } from "../../theme/tokens.js";

export default function AboutScreen() {
  const { t } = useTranslation();
  const { dataVersion, sources } = useCatalogue();
  const version = useApp((state) => state.app.version);
  return (
    <StackPage title={t("about.title")}>
      <Row gap={space.md}>
        <Mark size={64} />
        <Fill>
          <Text variant="headline">{t("common.appName")}</Text>
          <Text variant="small" quiet>
            {t("about.versions", { version, dataVersion })}
          </Text>
        </Fill>
      </Row>
      <Notice>{t("common.medicalNotice")}</Notice>
      {["ratings", "privacy"].map((topic) => (
        <TextSection key={topic} title={t(`about.${topic}.title`)} text={t(`about.${topic}.text`)} />
      ))}
      <Section title={t("about.sources")} hint={t("about.sourcesHint")}>
        <Card>
          {[...sources.values()].map(({ id, name, credit, licence }) => (
            <View key={id}>
              <Text variant="strong">{name}</Text>
              <Text variant="small" quiet selectable>{`${credit}. ${licence}.`}</Text>
            </View>
          ))}
          <Text variant="small" quiet>
            {t("about.design")}
          </Text>
        </Card>
      </Section>
    </StackPage>
  );
}
