import { useCollection } from "../store/hooks.js";
import Loading from "./Loading.js";
import StackPage from "./StackPage.js";

/** The page of one entry of a collection. `children` is a function of the entry. */
export default function EntryPage({ collection, id, children }) {
  const entry = useCollection(collection)?.find((candidate) => candidate.id === id);
  return <StackPage>{entry ? children(entry) : <Loading />}</StackPage>;
}
