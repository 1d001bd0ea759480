// The maintainer's view of the built database, through the app's own rules.
import { createInterface } from "node:readline";
import { explainBackup } from "./inspect/backup.js";
import { explainFood } from "./inspect/food.js";
import { LINE_READERS } from "./inspect/lineReaders.js";

const USAGE = `Usage: npm run -s inspect -- food NAME | backup FILE
       npm run -s inspect -- ${Object.keys(LINE_READERS).join(" | ")}   (one a line on standard input)`;

const [verb, ...words] = process.argv.slice(2);

try {
  if (verb === "food") console.log(await explainFood(words.join(" ")));
  else if (verb === "backup" && words.length === 1) console.log(await explainBackup(words[0]));
  else if (Object.hasOwn(LINE_READERS, verb)) {
    const read = await LINE_READERS[verb]();
    for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity }))
      console.log(JSON.stringify(read(line)));
  } else throw new Error(USAGE);
} catch (error) {
  console.log(error.message);
  process.exitCode = 1;
}
