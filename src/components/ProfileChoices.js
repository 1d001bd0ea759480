import { useTranslation } from "react-i18next";
import { PROFILE_GROUPS } from "../rules/profiles.js";
import { useCatalogue } from "../store/hooks.js";
import ProfileChoice from "./ProfileChoice.js";
import Section from "./Section.js";

export default function ProfileChoices({ activeIds, onToggle, onRead }) {
  const { t } = useTranslation();
  const profiles = [...useCatalogue().profiles.values()];
  return PROFILE_GROUPS.map((group) => (
    <Section key={group} title={t(`profiles.groups.${group}`)}>
      {profiles
        .filter((profile) => profile.group === group)
        .map((profile) => (
          <ProfileChoice
            key={profile.id}
            profile={profile}
            isActive={activeIds.includes(profile.id)}
            onToggle={onToggle}
            onRead={onRead}
          />
        ))}
    </Section>
  ));
}
