import fc from "fast-check";
import { builtCatalogue, builtCollection } from "../../../scripts/builtReference.js";
import { anyText, holds } from "../../../test/arbitraries.js";
import { createAdditiveSearch, createNameSearch } from "../search/lists.js";

let foods, search, searchAdditives, searchMedicines;
beforeAll(async () => {
  ({ foods } = await builtCatalogue());
  search = createNameSearch(foods);
  searchAdditives = createAdditiveSearch(await builtCollection("additives"));
  searchMedicines = createNameSearch(await builtCollection("medicines"));
});

const names = (query) => search(query).items.map(({ name }) => name);
const numbers = (query) => searchAdditives(query).items.map(({ eNumber }) => eNumber);

test.each([
  ["CREME  fraiche", "Crème fraîche"],
  ["goat’s milk", "Goat's milk"],
  ["goats milk", "Goat's milk"],
  ["strawberries", "Strawberry"],
  ["bay leaves", "Bay leaf"],
  ["hummus", "Hummus"],
  ["molasses", "Molasses"],
  ["egg", "Egg"],
  ["juice apple", "Apple juice"],
  ["water melon", "Watermelon"],
  ["cous cous", "Couscous"],
  ["peanutbutter", "Peanut butter"],
  ["lactose free milk", "Lactose-free milk"],
  ["tinned tuna", "Canned tuna"],
  ["eggplant", "Aubergine"],
  ["onoin", "Onion"],
  ["zuchinni", "Courgette"],
  ["strawb", "Strawberry"],
])("%s finds %s first", (query, name) => {
  expect(names(query)[0]).toBe(name);
});

test("oat milk does not find goat's milk", () => {
  expect(names("oat milk")[0]).toBe("Oat milk");
  expect(names("oat milk")).not.toContain("Goat's milk");
});

test("a typo is corrected only when nothing matches, and the result says so", () => {
  expect(names("beef")).not.toContain("Beer");
  expect([search("beef").isApproximate, search("onoin").isApproximate]).toEqual([false, true]);
});

test("letters that Unicode does not take apart are folded too", () => {
  const find = createNameSearch(
    ["Weißwurst", "Smørrebrød", "Œuf", "Gołąbki"].map((name) => ({ name, synonyms: [] })),
  );
  for (const query of ["weisswurst", "smorrebrod", "oeuf", "golabki"])
    expect(find(query)).toMatchObject({ items: [{}], isApproximate: false });
});

test.each([".*", "%", "(", "\\", "'; DROP TABLE Food; --", "constructor"])("%s is only text", (query) => {
  expect(names(query)).toEqual([]);
});

test("every food is the first match for its own name", () => {
  expect(foods.filter((food) => search(food.name).items[0] !== food).map(({ name }) => name)).toEqual([]);
});

test("any text gives a list without repeats", () =>
  holds([fc.oneof(anyText, fc.lorem())], (text) =>
    expect(new Set(names(text)).size).toBe(names(text).length),
  ));

test.each(["E621", "E 621", "e-621", "621", "INS 621", "MSG"])("%s is E621", (query) => {
  expect(numbers(query)[0]).toBe("E621");
});

test("numbers match whole, reach their sub-entries and sort by value", () => {
  expect(numbers("420")).toEqual(["E420"]);
  expect(numbers("E160a")).toContain("E160a(ii)");
  expect(numbers("E160a")).not.toContain("E160b");
  expect(numbers("e331 (iii)")).toEqual(["E331"]);
  expect(numbers("").indexOf("E999")).toBeLessThan(numbers("").indexOf("E1105"));
});

test("a medicine is found by its other names", () => {
  expect(searchMedicines("acetaminophen").items[0].substance).toBe("Paracetamol");
});
