import { useTranslation } from "react-i18next";
import Row from "../../components/Row.js";
import Tag from "../../components/Tag.js";

export default function Flags({ rated }) {
  const { t } = useTranslation();
  if (!rated?.flags.length) return null;
  return (
    <Row wraps>
      {rated.flags.map((flag) => (
        <Tag key={flag} icon="triangleAlert">
          {t(`food.flags.${flag}`)}
        </Tag>
      ))}
    </Row>
  );
}
