import { useTranslation } from "react-i18next";
import GroupRow from "../../components/GroupRow.js";
import RowGroup from "../../components/RowGroup.js";
import Section from "../../components/Section.js";
import { listInWords } from "../../rules/wording.js";
import { useActions, useApp } from "../../store/StoreProvider.js";
import ImportProgress from "./ImportProgress.js";

const ALWAYS_COUNTED = ["notes", "overrides"];

export default function YourData() {
  const { t } = useTranslation();
  const { ask, deleteAll, exportBackup, importBackup, undo } = useActions();
  const progress = useApp((state) => state.task?.progress);
  const undoable = useApp((state) => state.undoable?.name);

  const inWords = (
    counts,
    kinds = Object.keys(counts).filter((kind) => counts[kind] > 0 || ALWAYS_COUNTED.includes(kind)),
  ) => listInWords(kinds.map((kind) => t(`backup.counts.${kind}`, { count: counts[kind] })));

  const chooseMode = ({ here, incoming, overwrittenByMerge }) =>
    ask({
      icon: "download",
      title: t("backup.import.question"),
      body: t("backup.import.holds", { incoming: inWords(incoming) }),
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
          explanation: t("backup.import.replaceEffect", { here: inWords(here), incoming: inWords(incoming) }),
        },
      ],
    });

  const confirmDeletion = (counts) =>
    ask({
      icon: "trash2",
      tone: "red",
      title: t("backup.deleteAll.question"),
      body: t("backup.deleteAll.effect", { here: inWords(counts, ALWAYS_COUNTED) }),
      answers: [{ value: true, kind: "danger", title: t("common.delete") }],
    });

  return (
    <Section title={t("backup.title")}>
      {progress !== undefined && <ImportProgress progress={progress} />}
      <RowGroup>
        {undoable && (
          <GroupRow
            icon="undo2"
            tone="green"
            title={t(`backup.undo.${undoable}`)}
            description={t("backup.undo.description")}
            onPress={undo}
          />
        )}
        <GroupRow
          icon="upload"
          title={t("backup.export.action")}
          description={t("backup.export.description")}
          onPress={exportBackup}
        />
        <GroupRow
          icon="download"
          title={t("backup.import.action")}
          description={t("backup.import.description")}
          onPress={() => importBackup(chooseMode)}
        />
        <GroupRow
          icon="trash2"
          tone="red"
          title={t("backup.deleteAll.action")}
          onPress={() => deleteAll(confirmDeletion)}
        />
      </RowGroup>
    </Section>
  );
}
