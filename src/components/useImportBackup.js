import { useTranslation } from "react-i18next";
import { listInWords } from "../rules/wording.js";
import { useActiveProfileIds, useProfileNames } from "../store/hooks.js";
import { useActions } from "../store/StoreProvider.js";

const ALWAYS_COUNTED = ["notes", "overrides"];

export function countsInWords(t, counts) {
  const kinds = Object.keys(counts).filter((kind) => counts[kind] > 0 || ALWAYS_COUNTED.includes(kind));
  return listInWords(kinds.map((kind) => t(`backup.counts.${kind}`, { count: counts[kind] })));
}

/** Returns the action that picks a backup, shows what is in it, and asks merge or replace. */
export default function useImportBackup() {
  const { t } = useTranslation();
  const { ask, importBackup } = useActions();
  const activeIds = useActiveProfileIds();
  const namesOf = useProfileNames();

  function chooseMode({ backup, overwrittenByMerge, ...counts }) {
    const [here, incoming] = [countsInWords(t, counts.here), countsInWords(t, counts.incoming)];
    const leftOff =
      activeIds.length > 0 && backup.settings?.activeProfileIds.filter((id) => !activeIds.includes(id));
    const warning =
      leftOff?.length > 0 ? ` ${t("backup.import.profilesLeftOff", { profiles: namesOf(leftOff) })}` : "";
    return ask({
      icon: "download",
      title: t("backup.import.question"),
      body: t("backup.import.holds", { incoming }) + warning,
      answers: [
        {
          value: "merge",
          title: t("backup.import.merge"),
          explanation: t("backup.import.mergeEffect", { count: overwrittenByMerge }),
        },
        {
          value: "replace",
          kind: "danger",
          title: t("backup.import.replace"),
          explanation: t("backup.import.replaceEffect", { here, incoming }),
        },
      ],
    });
  }

  return () => importBackup(chooseMode);
}
