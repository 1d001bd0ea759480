import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useActions } from "../store/StoreProvider.js";

/** Asks before the back button, a swipe or Android's back throws away what was typed. */
export default function useLeaveGuard(hasUnsavedWork, title) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ask } = useActions();
  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    const answers = [{ title: t("common.discard"), kind: "danger", value: true }];
    if (
      await ask({
        icon: "pencil",
        title,
        body: t("common.unsaved"),
        cancelTitle: t("common.keepEditing"),
        answers,
      })
    )
      navigation.dispatch(data.action);
  });
}
