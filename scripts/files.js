import fs from "node:fs";
import path from "node:path";
import { parse as parseCsv } from "csv-parse/sync";
import { CORE_SCHEMA, load } from "js-yaml";

export const readCsv = (file) =>
  parseCsv(fs.readFileSync(file), { columns: true, bom: true, skip_empty_lines: true });

export const parseYaml = (text) => load(text, { schema: CORE_SCHEMA });

export const readYaml = (file) => parseYaml(fs.readFileSync(file, "utf8"));

export const filesIn = (folder, extension) =>
  fs
    .readdirSync(folder)
    .filter((name) => name.endsWith(extension))
    .sort()
    .map((name) => path.join(folder, name));
