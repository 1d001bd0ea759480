// Starts a large import into the folder given, and dies without warning before the write given.
import { manyEntries } from "./arbitraries.js";
import { createPhoneStorage } from "./standIns/phoneStorage.js";

const [folder, fatalWrite] = process.argv.slice(2);
const storage = createPhoneStorage(folder);
const personal = await storage.reopen();
let writes = 0;
storage.beforeWrite = () => ++writes === Number(fatalWrite) && process.kill(process.pid, "SIGKILL");

// Larger than SQLite's page cache, so that part of it reaches the file before the commit.
await personal.importAll("replace", manyEntries(2000, "new".repeat(600)));
