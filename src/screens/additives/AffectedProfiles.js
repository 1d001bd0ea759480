import { useTranslation } from "react-i18next";
import Card from "../../components/Card.js";
import Fill from "../../components/Fill.js";
import RatingBadge from "../../components/RatingBadge.js";
import { ratingWords } from "../../components/ratingWords.js";
import Row from "../../components/Row.js";
import Section from "../../components/Section.js";
import Tag from "../../components/Tag.js";
import Text from "../../components/Text.js";
import useOwnProfilesFirst from "./useOwnProfilesFirst.js";

/** Every profile in `ratings`, active or not. */
export default function AffectedProfiles({ ratings }) {
  const { t } = useTranslation();
  const profiles = useOwnProfilesFirst(ratings);
  return (
    <Section title={t("additives.affected")}>
      <Card>
        {profiles.length === 0 && <Text>{t("additives.affectsNone")}</Text>}
        {profiles.map(({ profileId, name, rating, comment, isActive }) => (
          <Row key={profileId} gap={12}>
            <RatingBadge rating={rating} />
            <Fill>
              <Row wraps spread gap={0}>
                <Text variant="strong">{name}</Text>
                {isActive && <Tag icon="user">{t("additives.yours")}</Tag>}
              </Row>
              <Text variant="small" quiet>
                {comment ?? ratingWords(t, { rating, deciderId: profileId })}
              </Text>
            </Fill>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
