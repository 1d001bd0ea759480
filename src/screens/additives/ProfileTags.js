import Row from "../../components/Row.js";
import Tag from "../../components/Tag.js";
import { space } from "../../theme/tokens.js";

// Medicines carry no rating and so get no colour. A figure marks the user's own profiles instead.
const plainLook = ({ isActive }) => (isActive ? { icon: "user" } : { tone: "grey" });

export default function ProfileTags({ profiles }) {
  return (
    <Row wraps gap={space.xs}>
      {profiles.map((profile) => (
        <Tag key={profile.profileId} {...(profile.rating ? { rating: profile.rating } : plainLook(profile))}>
          {profile.name}
        </Tag>
      ))}
    </Row>
  );
}
