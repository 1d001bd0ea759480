import { useApp } from "../store/StoreProvider.js";
import QuestionDialog from "./QuestionDialog.js";

export default function Questions() {
  const question = useApp((state) => state.question);
  return question && <QuestionDialog {...question} />;
}
