import { useState } from "react";
import { useTranslation } from "react-i18next";
import Text from "./Text.js";
import Touchable from "./Touchable.js";

const MOST_AT_FIRST = 5;

/** A long list starts folded, so that the verdict stays near the top. */
export default function Synonyms({ names }) {
  const { t } = useTranslation();
  const [isFolded, setFolded] = useState(names.length > MOST_AT_FIRST + 1);
  const line = (
    <Text variant="small" quiet>
      {t("common.alsoCalled", { names: (isFolded ? names.slice(0, MOST_AT_FIRST) : names).join(", ") })}
      {isFolded && (
        <Text variant="label" tone="green">
          {" "}
          {t("common.moreNames", { count: names.length - MOST_AT_FIRST })}
        </Text>
      )}
    </Text>
  );
  return isFolded ? <Touchable onPress={() => setFolded(false)}>{line}</Touchable> : line;
}
