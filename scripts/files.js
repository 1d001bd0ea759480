import fs from "node:fs";
import path from "node:path";
import { parse as parseCsv } from "csv-parse/sync";
import { parse as parseYaml } from "yaml";

export const readCsv = (file) =>
  parseCsv(fs.readFileSync(file), { columns: true, bom: true, skip_empty_lines: true });

export const readYaml = (file) => parseYaml(fs.readFileSync(file, "utf8"));

export const filesIn = (folder, extension) =>
  fs
    .readdirSync(folder)
    .filter((name) => name.endsWith(extension))
    .sort()
    .map((name) => path.join(folder, name));
