import Text from "./Text.js";
import useAnnouncement from "./useAnnouncement.js";

export default function FieldError({ children: message }) {
  useAnnouncement(message);
  return message ? (
    <Text role="alert" aria-live="polite" variant="label" tone="red">
      {message}
    </Text>
  ) : null;
}
