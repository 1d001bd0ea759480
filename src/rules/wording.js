const NOUNS = {
  fodmap: "FODMAPs",
  fructose: "excess fructose",
  dairy: "milk",
  treeNuts: "tree nuts",
};

/** What a profile's trigger is called in the middle of a comment. */
export const triggerNoun = (profileId) => NOUNS[profileId] ?? profileId;

export const capitalise = (text) => text.charAt(0).toUpperCase() + text.slice(1);

export function listInWords(items) {
  return items.length < 2 ? items.join("") : `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`;
}

export const sentences = (...parts) => parts.filter(Boolean).join(" ");
