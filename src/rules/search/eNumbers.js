const E_NUMBER = /^(?:e|ins)?[\s.:\u2010-\u2015-]*(\d{1,4})\s*([a-hj])?\s*(?:\(?\s*([ivx]+)\s*\)?)?$/i;

/** Reads E621, E 621, e-621, 621, INS 621, E160a and E160a(ii). */
export function parseENumber(text) {
  const [, digits, letter = "", roman = ""] =
    text.trim().replace(/\s+/g, " ").toLowerCase().match(E_NUMBER) ?? [];
  return digits && { digits, letter, roman };
}

/** Returns a look-up from a parsed E-number to its additives: sub-entries too, or else the entry above it. */
export function indexByNumber(additives) {
  const families = new Map();
  for (const additive of additives) {
    const number = parseENumber(additive.eNumber);
    families.set(number.digits, [...(families.get(number.digits) ?? []), { ...number, additive }]);
  }
  return (number) => {
    let found = families.get(number.digits) ?? [];
    for (const part of ["letter", "roman"].filter((name) => number[name])) {
      const exact = found.filter((entry) => entry[part] === number[part]);
      found = exact.length > 0 ? exact : found.filter((entry) => !entry[part]);
    }
    return found.map(({ additive }) => additive);
  };
}
