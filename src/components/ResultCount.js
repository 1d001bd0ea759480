import { useIsFocused } from "@react-navigation/native";
import Text from "./Text.js";
import useAnnouncement from "./useAnnouncement.js";

export default function ResultCount({ children: count }) {
  useAnnouncement(useIsFocused() && count);
  return (
    <Text role="status" aria-live="polite" variant="small" quiet>
      {count}
    </Text>
  );
}
