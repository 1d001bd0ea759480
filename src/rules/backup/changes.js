// Personal data is a list of entries for each collection. A change is { collection, before, after },
// where a missing `before` is an addition and a missing `after` a removal.

export const KEY_FIELDS = {
  notes: ["foodId"],
  overrides: ["foodId", "profileId"],
  stars: ["foodId"],
  ownFoods: ["foodId"],
};

export const COLLECTIONS = Object.keys(KEY_FIELDS);

export const perCollection = (make) =>
  Object.fromEntries(COLLECTIONS.map((collection) => [collection, make(collection)]));

const keyOf = (collection, entry) => KEY_FIELDS[collection].map((field) => entry[field]).join("/");

// Times are all in UTC with milliseconds, so they compare as text.
function byKey(collection, entries) {
  const latest = new Map();
  for (const entry of entries) {
    const key = keyOf(collection, entry);
    if (!(latest.get(key)?.updatedAt >= entry.updatedAt)) latest.set(key, entry);
  }
  return latest;
}

const isSame = (a, b) =>
  a && b ? Object.keys(a).every((field) => JSON.stringify(a[field]) === JSON.stringify(b[field])) : a === b;

export const removals = (data, collections, isDoomed = () => true) =>
  collections.flatMap((collection) =>
    data[collection].filter(isDoomed).map((before) => ({ collection, before })),
  );

/** In a merge the later entry wins, a tie keeps what is here, and nothing is removed. */
export function planImport(current, incoming, mode) {
  return COLLECTIONS.flatMap((collection) => {
    const here = byKey(collection, current[collection]);
    const arriving = byKey(collection, incoming[collection]);
    const writes = [...arriving]
      .map(([key, after]) => ({ collection, before: here.get(key), after }))
      .filter(({ before, after }) =>
        mode === "merge" && before ? after.updatedAt > before.updatedAt : !isSame(before, after),
      );
    if (mode === "merge") return writes;
    return [
      ...writes,
      ...removals(current, [collection], (entry) => !arriving.has(keyOf(collection, entry))),
    ];
  });
}

/** Reverses `changes`, except where the user has written something since. */
export function planUndo(current, changes) {
  const here = perCollection((collection) => byKey(collection, current[collection]));
  return changes
    .filter(({ collection, before, after }) =>
      isSame(here[collection].get(keyOf(collection, before ?? after)), after),
    )
    .map(({ collection, before, after }) => ({ collection, before: after, after: before }));
}

export const countEntries = (data) => perCollection((collection) => byKey(collection, data[collection]).size);

export const previewImport = (current, incoming) => ({
  here: countEntries(current),
  incoming: countEntries(incoming),
  overwrittenByMerge: planImport(current, incoming, "merge").filter(({ before }) => before).length,
});
