mannitol-rich mushrooms:
  fructose: 0 Mushrooms hold little or no fructose beyond their glucose.
  sorbitol: 0 Mushrooms hold little sorbitol.
  mannitol: 3 Most mushrooms store a lot of mannitol.
  fructans: 0 Mushrooms store little in the way of fructans.
  galactans: 0 Mushrooms hold no more than small amounts of galactans.
  histamine: 1 Mushrooms hold little histamine, but other amines form quickly as they age.
  salicylate: 1 Patient lists put mushrooms in the medium group for salicylate.
  oxalate: 0 Mushrooms hold little oxalate.
  nickel: 0 Mushrooms bring little nickel in a usual portion.
wild mushrooms:
  fructose: 0 Wild mushrooms hold little or no fructose beyond their glucose.
  sorbitol: 0 Wild mushrooms hold little sorbitol.
  mannitol: 3 Most mushrooms store a lot of mannitol, and wild kinds vary widely.
  fructans: 0 Wild mushrooms store little in the way of fructans.
  galactans: 0 Wild mushrooms hold no more than small amounts of galactans.
  histamine: 2 Wild mushrooms can be rich in amines that add to a histamine load, and advice lists urge care.
  salicylate: 1 Patient lists put mushrooms in the medium group for salicylate.
  oxalate: 0 Wild mushrooms hold little oxalate.
  nickel: 1 Wild mushrooms take up more nickel from the soil than farmed ones.
jelly fungi:
  fructose: 0 Jelly fungi hold little or no fructose beyond their glucose.
  sorbitol: 0 Jelly fungi hold little sorbitol.
  mannitol: 1 Jelly fungi hold less mannitol than most mushrooms, though testing is limited.
  fructans: 0 Jelly fungi store little in the way of fructans.
  galactans: 0 Jelly fungi hold no more than small amounts of galactans.
  histamine: 1 Jelly fungi hold little histamine, but other amines can form during drying and soaking.
  salicylate: 1 Patient lists put mushrooms in the medium group for salicylate.
  oxalate: 0 Jelly fungi hold little oxalate.
  nickel: 0 Jelly fungi bring little nickel in a usual portion.
brown seaweeds:
  fructose: 0 Brown seaweeds hold little or no fructose beyond their glucose.
  sorbitol: 0 Brown seaweeds hold little sorbitol.
  mannitol: 2 Brown seaweeds store their energy as mannitol.
  fructans: 0 Seaweeds do not store fructans.
  galactans: 0 Seaweeds lack the short galactans that are found in pulses.
  histamine: 2 Histamine advice lists warn against seaweed, partly for its iodine, though the evidence is weak.
  salicylate: 1 Seaweed has had little testing for salicylate, and elimination diets treat it with care.
  oxalate: 0 Brown seaweeds hold little oxalate.
  nickel: 1 Brown seaweeds gather nickel from seawater.
red and green seaweeds:
  fructose: 0 Red and green seaweeds hold little or no fructose beyond their glucose.
  sorbitol: 0 Red and green seaweeds hold little sorbitol.
  mannitol: 0 Unlike brown kelps, red and green seaweeds store little mannitol.
  fructans: 0 Seaweeds do not store fructans.
  galactans: 0 Seaweeds lack the short galactans that are found in pulses.
  histamine: 2 Histamine advice lists warn against seaweed, partly for its iodine, though the evidence is weak.
  salicylate: 1 Seaweed has had little testing for salicylate, and elimination diets treat it with care.
  oxalate: 0 Red and green seaweeds hold little oxalate.
  nickel: 1 Seaweeds gather nickel from seawater.
microalgae:
  fructose: 0 Microalgae hold little or no fructose beyond their glucose.
  sorbitol: 0 Microalgae hold little sorbitol.
  mannitol: 0 Microalgae hold little mannitol.
  fructans: 0 Microalgae store little in the way of fructans.
  galactans: 0 Microalgae hold no more than small amounts of galactans.
  histamine: 2 Histamine advice lists warn against algae supplements, though the evidence is weak.
  salicylate: 1 Algae have had little testing for salicylate, and elimination diets treat them with care.
  oxalate: 0 Microalgae hold little oxalate.
  nickel: 1 Microalgae gather nickel from the water that they grow in, and batches vary.
