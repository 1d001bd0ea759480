import path from "node:path";
import { filesIn, readYaml } from "../files.js";
import { entrySchema, familySchema } from "./entrySchema.js";

function readNamed(files, schema, problems) {
  const items = new Map();
  for (const file of files) {
    for (const [phrase, raw] of Object.entries(problems.attempt(file, "", () => readYaml(file)) ?? {})) {
      const key = phrase.toLowerCase();
      if (items.has(key)) {
        problems.add(file, phrase, `the name is already in ${path.basename(items.get(key).file)}`);
        continue;
      }
      const stated = problems.attempt(file, phrase, () => schema.parse(raw));
      if (stated) items.set(key, { phrase, file, stated });
    }
  }
  return items;
}

/** Foods and label words share one format, and are keyed here by lower-case name. */
export function readEntries(contentDir, problems) {
  const files = ["foods", "label-words"].flatMap((folder) => filesIn(path.join(contentDir, folder), ".yaml"));
  return readNamed(files, entrySchema, problems);
}

export const readFamilies = (contentDir, problems) =>
  readNamed(filesIn(path.join(contentDir, "families"), ".yaml"), familySchema, problems);
