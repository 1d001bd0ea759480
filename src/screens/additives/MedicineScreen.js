import EntryPage from "../../components/EntryPage.js";
import MedicineDetails from "./MedicineDetails.js";

export default function MedicineScreen({ route }) {
  return (
    <EntryPage collection="medicines" id={route.params.id}>
      {(medicine) => <MedicineDetails medicine={medicine} />}
    </EntryPage>
  );
}
