import { useActiveProfileIds, useCatalogue } from "../../store/hooks.js";

/** Adds each profile's `name` and `isActive` to `[{ profileId }]`, and puts the user's own first. */
export default function useOwnProfilesFirst(entries) {
  const { profiles } = useCatalogue();
  const activeIds = useActiveProfileIds();
  return entries
    .map((entry) => ({
      ...entry,
      name: profiles.get(entry.profileId).name,
      isActive: activeIds.includes(entry.profileId),
    }))
    .sort((a, b) => b.isActive - a.isActive);
}
