# In the order shown. Values are stored per 100 g; for "mg/kg" that is mg per 100 g.
fructose: { name: Fructose, unit: g, profileIds: [fructose] }
glucose: { name: Glucose, unit: g, profileIds: [fructose] }
excessFructose: { name: Excess fructose, unit: g, profileIds: [fodmap, fructose] }
lactose: { name: Lactose, unit: g, profileIds: [fodmap, lactose] }
sorbitol: { name: Sorbitol, unit: g, profileIds: [fodmap, fructose, sorbitol] }
mannitol: { name: Mannitol, unit: g, profileIds: [fodmap, mannitol] }
xylitol: { name: Xylitol, unit: g, profileIds: [fodmap] }
totalPolyols: { name: All sugar alcohols, unit: g, profileIds: [fodmap, sorbitol, mannitol] }
fructans: { name: Fructans, unit: g, profileIds: [fodmap, fructans] }
galactans: { name: Galactans, unit: g, profileIds: [fodmap, galactans] }
totalFodmaps: { name: Total FODMAPs, unit: g, profileIds: [fodmap] }
histamine: { name: Histamine, unit: mg/kg, profileIds: [histamine, mastocytosis] }
tyramine: { name: Tyramine, unit: mg/kg, profileIds: [histamine, mastocytosis] }
putrescine: { name: Putrescine, unit: mg/kg, profileIds: [histamine] }
cadaverine: { name: Cadaverine, unit: mg/kg, profileIds: [histamine] }
phenylethylamine: { name: Phenylethylamine, unit: mg/kg, profileIds: [histamine] }
tryptamine: { name: Tryptamine, unit: mg/kg, profileIds: [histamine] }
serotonin: { name: Serotonin, unit: mg/kg, profileIds: [histamine] }
spermidine: { name: Spermidine, unit: mg/kg, profileIds: [histamine] }
spermine: { name: Spermine, unit: mg/kg, profileIds: [histamine] }
salicylate: { name: Salicylate, unit: mg, profileIds: [salicylate] }
oxalate: { name: Oxalate, unit: mg, profileIds: [oxalate] }
nickel: { name: Nickel, unit: µg, profileIds: [nickel] }
