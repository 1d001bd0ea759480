import { useCallback, useEffect, useMemo, useState } from "react";
import { profileNames } from "./referenceSlice.js";
import { useActions, useApp } from "./StoreProvider.js";

/** The latest result of `load`, or undefined before the first. A failure goes to the nearest ErrorBoundary. */
export function useLoaded(load) {
  const [state, setState] = useState({});
  useEffect(() => {
    let isCurrent = true;
    load().then(
      (value) => isCurrent && setState({ value }),
      (error) => isCurrent && setState({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [load]);
  if (state.error) throw state.error;
  return state.value;
}

export function useCollection(name, isNeeded = true) {
  const { loadCollection } = useActions();
  useLoaded(useCallback(async () => isNeeded && loadCollection(name), [isNeeded, loadCollection, name]));
  return useApp((state) => state.collections[name]);
}

export const useActiveProfileIds = () => useApp((state) => state.settings.activeProfileIds);

export const useCatalogue = () => useApp((state) => state.catalogue);

/** The active profiles, in the order of the Profiles screen. */
export function useActiveProfiles() {
  const { profiles } = useCatalogue();
  const ids = useActiveProfileIds();
  return useMemo(() => [...profiles.values()].filter(({ id }) => ids.includes(id)), [profiles, ids]);
}

/** Returns a function that lists profile ids by name. */
export function useProfileNames() {
  const catalogue = useCatalogue();
  return (ids) => profileNames(catalogue, ids);
}
