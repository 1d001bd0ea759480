import { useEffect, useMemo, useState } from "react";

const DEBOUNCE_MS = 150;
const INDEX_DELAY_MS = 300;

const searches = new WeakMap();

function searchOf(items, createSearch) {
  if (!searches.has(items)) searches.set(items, createSearch(items));
  return searches.get(items);
}

/** The typed `text`, the debounced `query`, and its `results` among `items`. */
export default function useSearch(items, createSearch) {
  const [text, setText] = useState("");
  const [settled, setSettled] = useState("");
  const query = text === "" ? "" : settled.trim();

  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), text === "" ? 0 : DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  // The index is built once the list is on screen, and before anyone has finished a word.
  useEffect(() => {
    const timer = setTimeout(() => searchOf(items, createSearch), INDEX_DELAY_MS);
    return () => clearTimeout(timer);
  }, [items, createSearch]);

  const results = useMemo(
    () => (query === "" ? { items } : searchOf(items, createSearch)(query)),
    [items, createSearch, query],
  );
  return { text, setText, query, results };
}
