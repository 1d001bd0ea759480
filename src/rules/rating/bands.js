import { FODMAP_PARTS } from "../profiles.js";
import { amountIn, lowerEnd, tidy, upperEnd } from "../values.js";

// A band is the three loads at which ratings 1, 2 and 3 begin. docs/ratings.md gives their sources.
const fodmapBand = (limit) => [limit, tidy(limit * 1.5), tidy(limit * 3)];

const BANDS = {
  lactose: [1, 3, 6],
  sorbitol: fodmapBand(0.2),
  mannitol: fodmapBand(0.2),
  polyols: fodmapBand(0.4),
  fructose: fodmapBand(0.15),
  fructoseAlone: fodmapBand(0.4),
  oligos: fodmapBand(0.3),
  oligosInProduce: fodmapBand(0.2),
  salicylate: [0.1, 0.5, 1],
  oxalate: [5, 10, 25],
  nickel: [10, 20, 50],
};

export const TOTAL_FRUCTOSE_BAND = [3, 15, Infinity];

export const nutrientOf = (profileId) => (profileId === "fructose" ? "excessFructose" : profileId);

/** `levels` holds the ratings of the other FODMAPs, which decide the fructose limit of produce. */
export function bandFor(id, isProduce, levels) {
  if (id === "fructans" || id === "galactans" || id === "oligos") {
    return isProduce ? BANDS.oligosInProduce : BANDS.oligos;
  }
  const isOnlyFodmap = () => FODMAP_PARTS.every((other) => other === id || levels[other]?.rating === 0);
  return id === "fructose" && isProduce && isOnlyFodmap() ? BANDS.fructoseAlone : BANDS[id];
}

export const stepIn = (band, load) => band.filter((start) => load >= start).length;

/** Where `grams` of a food with this value falls in the band. */
export function measure(id, value, grams, band) {
  // Salicylate is published and rated per 100 g, whatever the portion.
  const load = amountIn(upperEnd(value), id === "salicylate" ? 100 : grams);
  // A range "up to 0.1" lies below a step that begins at 0.1.
  const isRange = lowerEnd(value) < upperEnd(value);
  return { load, band, step: stepIn(band, isRange ? load * (1 - 1e-9) : load) };
}
