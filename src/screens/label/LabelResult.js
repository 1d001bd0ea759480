import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import Button from "../../components/Button.js";
import Row from "../../components/Row.js";
import ScrollBody from "../../components/ScrollBody.js";
import Section from "../../components/Section.js";
import Tag from "../../components/Tag.js";
import Text from "../../components/Text.js";
import TextSection from "../../components/TextSection.js";
import { checkLabel } from "../../rules/label/checkLabel.js";
import { useActiveProfileIds, useLoaded } from "../../store/hooks.js";
import { useActions, useApp } from "../../store/StoreProvider.js";
import Doubts from "./Doubts.js";
import FlaggedRow from "./FlaggedRow.js";
import LabelVerdict from "./LabelVerdict.js";

export default function LabelResult({ text, lexicon, onStartOver }) {
  const { t } = useTranslation();
  const { loadFoodDetails } = useActions();
  const profileIds = useActiveProfileIds();
  const overrides = useApp((state) => state.marks.overrides);
  const result = useMemo(
    () => checkLabel(text, { lexicon, profileIds, overrides }),
    [text, lexicon, profileIds, overrides],
  );
  const foodDetails = useLoaded(
    useCallback(
      () => loadFoodDetails(result.flagged.flatMap(({ kind, item }) => (kind === "food" ? item.id : []))),
      [loadFoodDetails, result],
    ),
  );

  return (
    <ScrollBody>
      <LabelVerdict result={result} />
      {["flagged", "traces"]
        .filter((list) => result[list].length > 0)
        .map((list) => (
          <Section key={list} title={t(`label.sections.${list}`)}>
            {result[list].map((finding) => (
              <FlaggedRow key={finding.text} finding={finding} foodDetails={foodDetails} />
            ))}
          </Section>
        ))}
      <Doubts section="vague" findings={result.vague} field="hides" />
      <Doubts section="unrated" findings={result.unrated} field="unrated" />
      {result.unrecognised.length > 0 && (
        <Section title={t("label.sections.unrecognised")} hint={t("label.unrecognisedHint")}>
          <Row wraps>
            {result.unrecognised.map((word) => (
              <Tag key={word.text} tone="grey" icon="circleQuestionMark">
                {word.text}
              </Tag>
            ))}
          </Row>
        </Section>
      )}
      <TextSection title={t("label.sections.text")} text={text.trim()} />
      <Text variant="small" quiet centred>
        {t("label.caveat")}
      </Text>
      <Button icon="scanText" title={t("label.another")} onPress={() => onStartOver("")} />
      <Button kind="outline" icon="pencil" title={t("label.edit")} onPress={() => onStartOver(text)} />
    </ScrollBody>
  );
}
