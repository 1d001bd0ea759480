import fc from "fast-check";
import { holds } from "../../../test/arbitraries.js";
import { describeValue, formatNumber } from "../portions.js";
import { addValues } from "../values.js";

test.each([
  [3, "3"],
  [100, "100"],
  [12.345, "12.35"],
  [1.005, "1.01"],
  [0.1, "0.1"],
  [0.0456, "0.046"],
  [0.004, "0.004"],
  [0.0999, "0.1"],
  [0, "0"],
])("%f shows as %s", (number, shown) => {
  expect(formatNumber(number)).toBe(shown);
});

test("an amount above 0 never shows as 0, and stays within 5%", () =>
  holds([fc.double({ min: 1e-9, max: 1e6, noNaN: true })], (number) =>
    expect(Math.abs(Number(formatNumber(number)) / number - 1)).toBeLessThan(0.05),
  ));

test.each([
  [{ per100g: 2 }, "g", 150, { form: "exact", amount: "3 g" }],
  [{ per100g: 20 }, "mg/kg", 30, { form: "exact", amount: "6 mg", concentration: "200 mg/kg" }],
  [{ min: 0.5, max: 0.99 }, "mg", 100, { form: "exact", amount: "0.5–0.99 mg" }],
  [{ max: 0.1 }, "mg", 50, { form: "upTo", amount: "0.05 mg" }],
  [{ max: 4, qualifier: "notDetected" }, "µg", 50, { form: "notDetectedUnder", amount: "2 µg" }],
  [{ qualifier: "trace" }, "g", 100, { form: "trace" }],
  [undefined, "g", 100, { form: "unknown" }],
])("%j in %s at %i g", (value, unit, grams, shown) => {
  expect(describeValue(value, unit, grams)).toEqual(shown);
});

test("a total with an unknown part is 'at least', and never 0", () => {
  const total = (per100g) =>
    describeValue(addValues([{ value: { per100g } }, { value: undefined }]), "g", 100);
  expect(total(2)).toEqual({ form: "atLeast", amount: "2 g" });
  expect(total(0)).toEqual({ form: "unknown" });
});
