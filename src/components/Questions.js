import { useEffect } from "react";
import { Keyboard, Modal, Platform } from "react-native";
import { useApp } from "../store/StoreProvider.js";
import QuestionDialog from "./QuestionDialog.js";

export default function Questions() {
  const question = useApp((state) => state.question);
  useEffect(() => {
    if (question) Keyboard.dismiss();
  }, [question]);
  if (!question) return null;

  const dialog = <QuestionDialog {...question} />;
  // On iOS Paper keeps VoiceOver inside the dialog, and a Modal cannot open while the file picker closes.
  if (Platform.OS === "ios") return dialog;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={question.title}
      onRequestClose={() => question.answer(undefined)}
    >
      {dialog}
    </Modal>
  );
}
