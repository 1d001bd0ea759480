import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Card from "../../components/Card.js";
import Section from "../../components/Section.js";
import Text from "../../components/Text.js";
import { capitalise } from "../../rules/wording.js";
import { useProfileNames } from "../../store/hooks.js";

/** Ingredients that keep the check from being complete. `field` holds the profiles in doubt. */
export default function Doubts({ section, findings, field }) {
  const { t } = useTranslation();
  const namesOf = useProfileNames();
  if (findings.length === 0) return null;
  return (
    <Section title={t(`label.sections.${section}`)}>
      <Card>
        {findings.map((finding) => (
          <View key={finding.text}>
            <Text variant="strong">{capitalise(finding.text)}</Text>
            <Text variant="small" quiet>
              {t(`label.doubts.${section}`, { profiles: namesOf(finding[field]) })}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}
