import fs from "node:fs";
import path from "node:path";
import { scratchFolder } from "../../test/scratch.js";
import { openSources } from "../sources/openSources.js";

const STUDY_COLUMNS = "food,state,analyte,value,min,max,unit,basis,study";
const MADE_UP_TABLES = {
  "cofid-2021/foods.csv":
    "food_code,name_en,fructose_g_100g,glucose_g_100g,lactose_g_100g\n1,Thing,1.5,Tr,N\n2,Other,1.5 g,,",
  "literature/nickel.csv": `${STUDY_COLUMNS}\nThing,,nickel,120,,,ug,per kg,Survey\nOther,,nickel,,,40,ug,per kg,"Survey, not detected"`,
  "literature/amines.csv": `${STUDY_COLUMNS}\nThing,,histamine,,10,200,mg/kg,fresh weight,Study 2020\nOther,,histamine,900,,,mg/kg,not typical,Study 2020`,
  "literature/oxalate.csv": `${STUDY_COLUMNS}\nThing,,oxalate,20,,,mg,serving: 1/2 cup,Study 2023`,
  "usda-sr-legacy/portions.csv": "food_code,name_en,seq,quantity,measure,weight_g\n7,Thing,1,1,cup,160",
  "usda-fndds-2021-2023/portions.csv": "food_code,name_en,seq,measure,weight_g",
};

const folder = scratchFolder();
for (const [name, text] of Object.entries(MADE_UP_TABLES)) {
  fs.mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
  fs.writeFileSync(path.join(folder, name), text);
}
const { figuresOf } = openSources(folder);

test.each([
  [
    "cofid",
    "1",
    [
      { nutrient: "fructose", per100g: 1.5, source: "cofid-2021" },
      { nutrient: "glucose", qualifier: "trace" },
    ],
  ],
  ["nickel", "thing", [{ per100g: 12 }]],
  ["nickel", "other", [{ max: 4, qualifier: "notDetected" }]],
  ["amines", "thing-2020", [{ min: 1, max: 20, source: "Study 2020" }]],
  ["oxalate", "thing-2023 = 0.5 x 7/1", [{ per100g: 25, note: "derived" }]],
])("%s %s is converted to per 100 g", (table, row, figures) => {
  expect(figuresOf(table, row)).toMatchObject(figures);
});

test.each([
  ["cofid", "2", /not a number/],
  ["cofid", "3", /0 rows/],
  ["amines", "other-2020", /0 rows/],
  ["oxalate", "thing-2023", /needs a serving weight/],
])("%s %s is refused", (table, row, message) => {
  expect(() => figuresOf(table, row)).toThrow(message);
});
