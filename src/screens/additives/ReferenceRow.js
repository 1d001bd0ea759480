import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Fill from "../../components/Fill.js";
import Icon from "../../components/Icon.js";
import ListCard from "../../components/ListCard.js";
import Text from "../../components/Text.js";
import { space } from "../../theme/tokens.js";
import ProfileTags from "./ProfileTags.js";
import useOwnProfilesFirst from "./useOwnProfilesFirst.js";

export default function ReferenceRow({ code, title, detail, affected, onPress }) {
  const { t } = useTranslation();
  const profiles = useOwnProfilesFirst(affected);
  const spokenProfiles = profiles.map(({ name, rating }) =>
    rating ? t("additives.spokenRating", { name, rating }) : name,
  );
  return (
    <ListCard
      isInset
      label={[code, title, detail, ...spokenProfiles].filter(Boolean).join(", ")}
      onPress={onPress}
    >
      <Fill style={styles.body}>
        <Text variant="strong">
          {code && <Text variant="heading" tone="brown">{`${code}  `}</Text>}
          {title}
        </Text>
        {detail && (
          <Text variant="small" quiet>
            {detail}
          </Text>
        )}
        {profiles.length > 0 && <ProfileTags profiles={profiles} />}
      </Fill>
      <Icon name="chevronRight" size={18} />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.xs, paddingVertical: 2 },
});
