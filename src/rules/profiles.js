export const FODMAP_PARTS = ["lactose", "sorbitol", "mannitol", "fructans", "galactans", "fructose"];

// Fructose follows the other FODMAPs because its limit depends on them.
export const DOSE_PROFILES = [...FODMAP_PARTS, "salicylate", "oxalate", "nickel"];

export const AMINE_PROFILES = ["histamine", "mastocytosis"];

// Gluten is no allergy, but like an allergen it counts at any amount.
export const ALLERGEN_PROFILES = [
  "gluten",
  "wheat",
  "soy",
  "corn",
  "yeast",
  "sulfites",
  "dairy",
  "egg",
  "fish",
  "meat",
  "pork",
  "beef",
  "honey",
  "treeNuts",
  "nightshades",
  "peanuts",
  "sesame",
  "crustaceans",
  "molluscs",
  "celery",
  "mustard",
  "lupin",
];

export const PROFILE_IDS = ["fodmap", ...DOSE_PROFILES, ...AMINE_PROFILES, ...ALLERGEN_PROFILES];

export const PROFILE_GROUPS = ["fodmap", "histamine", "other", "allergen"];

const allergens = new Set(ALLERGEN_PROFILES);

export const isAllergen = (profileId) => allergens.has(profileId);
