import { useNavigation } from "@react-navigation/native";
import ReferenceRow from "./ReferenceRow.js";

export default function MedicineRow({ medicine: { id, substance, reason, profileIds } }) {
  const navigation = useNavigation();
  const affected = profileIds.map((profileId) => ({ profileId }));
  return (
    <ReferenceRow
      title={substance}
      detail={reason}
      affected={affected}
      onPress={() => navigation.navigate("Medicine", { id })}
    />
  );
}
