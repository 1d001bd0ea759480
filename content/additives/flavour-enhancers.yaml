- eNumber: E620
  name: Glutamic acid
  also: [L-glutamic acid]
  purpose: Flavour enhancer
  foundIn: Seasonings, soups and salt substitutes.
  canComeFrom: [corn]
  ratings: {histamine: 2, mastocytosis: 2, salicylate: 1}
  comment: The amino acid behind savoury taste, made by fermenting sugar that often comes from corn. Histamine and mastocytosis advice lists name glutamates, as do a few salicylate lists. The evidence is weak, and blinded trials seldom confirm a reaction.

- eNumber: E621
  name: Monosodium glutamate
  also: [MSG, sodium glutamate, mono sodium glutamate, monosodium L-glutamate, glutamate, glutamates]
  purpose: Flavour enhancer
  foundIn: Crisps, instant noodles, stock cubes, soups and sauces.
  canComeFrom: [corn]
  ratings: {histamine: 2, mastocytosis: 2, salicylate: 1}
  comment: The usual savoury booster, fermented from corn, cane or tapioca, and free of gluten despite its name. Histamine and mastocytosis advice lists name glutamates, as do a few salicylate lists. The evidence is weak, and blinded trials seldom confirm a reaction.

- eNumber: E622
  name: Monopotassium glutamate
  also: [potassium glutamate, monopotassium L-glutamate]
  purpose: Flavour enhancer
  foundIn: Reduced-salt seasonings and soups.
  canComeFrom: [corn]
  ratings: {histamine: 2, mastocytosis: 2, salicylate: 1}
  comment: A sodium-free relative of MSG, fermented from sugar that often comes from corn. Histamine and mastocytosis advice lists name glutamates, as do a few salicylate lists. The evidence is weak, and blinded trials seldom confirm a reaction.

- eNumber: E623
  name: Calcium diglutamate
  also: [calcium glutamate]
  purpose: Flavour enhancer
  foundIn: Reduced-salt soups and seasonings.
  canComeFrom: [corn]
  ratings: {histamine: 2, mastocytosis: 2, salicylate: 1}
  comment: The calcium relative of MSG, fermented from sugar that often comes from corn. Histamine and mastocytosis advice lists name glutamates, as do a few salicylate lists. The evidence is weak, and blinded trials seldom confirm a reaction.

- eNumber: E624
  name: Monoammonium glutamate
  also: [ammonium glutamate, monoammonium L-glutamate]
  purpose: Flavour enhancer
  foundIn: Stock powders and salt substitutes.
  canComeFrom: [corn]
  ratings: {histamine: 2, mastocytosis: 2, salicylate: 1}
  comment: The ammonium relative of MSG, fermented from sugar that often comes from corn. Histamine and mastocytosis advice lists name glutamates, as do a few salicylate lists. The evidence is weak, and blinded trials seldom confirm a reaction.

- eNumber: E625
  name: Magnesium diglutamate
  also: [magnesium glutamate]
  purpose: Flavour enhancer
  foundIn: Occasionally in reduced-salt seasonings.
  canComeFrom: [corn]
  ratings: {histamine: 2, mastocytosis: 2, salicylate: 1}
  comment: The magnesium relative of MSG, fermented from sugar that often comes from corn. Histamine and mastocytosis advice lists name glutamates, as do a few salicylate lists. The evidence is weak, and blinded trials seldom confirm a reaction.

- eNumber: E626
  name: Guanylic acid
  also: [5'-guanylic acid]
  purpose: Flavour enhancer
  foundIn: Soups, sauces and seasonings.
  canComeFrom: [corn, yeast, fish]
  comment: The savoury compound of dried mushrooms. It is usually fermented from corn or tapioca sugar, but can be made from yeast or fish.

- eNumber: E627
  name: Disodium guanylate
  also: [sodium guanylate, disodium 5'-guanylate, guanylate]
  purpose: Flavour enhancer
  foundIn: Crisps, instant noodles, stock cubes and sauces.
  canComeFrom: [corn, yeast, fish]
  comment: The most used guanylate, usually paired with MSG. It is usually fermented from corn or tapioca sugar, but can be made from yeast or fish.

- eNumber: E628
  name: Dipotassium guanylate
  also: [potassium guanylate, dipotassium 5'-guanylate]
  purpose: Flavour enhancer
  foundIn: Reduced-salt soups and seasonings.
  canComeFrom: [corn, yeast, fish]
  comment: A savoury guanylate without sodium. It is usually fermented from corn or tapioca sugar, but can be made from yeast or fish.

- eNumber: E629
  name: Calcium guanylate
  also: [calcium 5'-guanylate]
  purpose: Flavour enhancer
  foundIn: Occasionally in soups and seasonings.
  canComeFrom: [corn, yeast, fish]
  comment: The calcium salt of guanylic acid. It is usually fermented from corn or tapioca sugar, but can be made from yeast or fish.

- eNumber: E630
  name: Inosinic acid
  also: [5'-inosinic acid]
  purpose: Flavour enhancer
  foundIn: Soups, sauces and seasonings.
  canComeFrom: [corn, yeast, fish, meat, pork, beef]
  comment: The savoury compound of broth. It is usually fermented from corn or tapioca sugar, but can be made from yeast, fish, pork or beef. A vegetarian mark rules out the animal sources.

- eNumber: E631
  name: Disodium inosinate
  also: [sodium inosinate, disodium 5'-inosinate, inosinate]
  purpose: Flavour enhancer
  foundIn: Crisps, instant noodles, stock cubes and sauces.
  canComeFrom: [corn, yeast, fish, meat, pork, beef]
  comment: The most used inosinate, usually paired with MSG. It is usually fermented from corn or tapioca sugar, but can be made from yeast, fish, pork or beef. A vegetarian mark rules out the animal sources.

- eNumber: E632
  name: Dipotassium inosinate
  also: [potassium inosinate]
  purpose: Flavour enhancer
  foundIn: Reduced-salt soups and seasonings.
  canComeFrom: [corn, yeast, fish, meat, pork, beef]
  comment: A savoury inosinate without sodium. It is usually fermented from corn or tapioca sugar, but can be made from yeast, fish, pork or beef. A vegetarian mark rules out the animal sources.

- eNumber: E633
  name: Calcium inosinate
  also: [calcium 5'-inosinate]
  purpose: Flavour enhancer
  foundIn: Occasionally in soups and seasonings.
  canComeFrom: [corn, yeast, fish, meat, pork, beef]
  comment: The calcium salt of inosinic acid. It is usually fermented from corn or tapioca sugar, but can be made from yeast, fish, pork or beef. A vegetarian mark rules out the animal sources.

- eNumber: E634
  name: Calcium 5'-ribonucleotides
  also: [calcium ribonucleotides, calcium 5'-ribonucleotide]
  purpose: Flavour enhancer
  foundIn: Soups, snacks and seasonings.
  canComeFrom: [corn, yeast, fish, meat, pork, beef]
  comment: A savoury blend of calcium guanylate and inosinate. It is usually fermented from corn or tapioca sugar, but can be made from yeast, fish, pork or beef. A vegetarian mark rules out the animal sources.

- eNumber: E635
  name: Disodium 5'-ribonucleotides
  also: [disodium ribonucleotides, disodium ribonucleotide, disodium 5'-ribonucleotide, sodium 5'-ribonucleotides, ribonucleotides]
  purpose: Flavour enhancer
  foundIn: Crisps, instant noodles, gravy granules and crackers.
  canComeFrom: [corn, yeast, fish, meat, pork, beef]
  comment: A savoury blend of guanylate and inosinate, usually paired with MSG. It is usually fermented from corn or tapioca sugar, but can be made from yeast, fish, pork or beef. A vegetarian mark rules out the animal sources.

- eNumber: E636
  name: Maltol
  also: []
  purpose: Flavour enhancer
  foundIn: Cakes, sweets and chocolate drinks.
  comment: A candyfloss aroma used in traces, which is neither malt nor the polyol maltitol. This additive affects none of the app's profiles.

- eNumber: E637
  name: Ethyl maltol
  also: []
  purpose: Flavour enhancer
  foundIn: Sweets, desserts and drinks.
  comment: A stronger, synthetic version of the sweet aroma maltol. This additive affects none of the app's profiles.

- eNumber: E640
  name: Glycine and its sodium salt
  also: [glycine, sodium glycinate]
  purpose: Flavour enhancer
  foundIn: Sweetener tablets, seasonings and ready meals.
  canComeFrom: [meat, pork, beef]
  comment: A sweetish amino acid that is usually synthetic. It can also be made from pork or beef gelatine.

- eNumber: E641
  name: L-leucine
  also: [leucine]
  purpose: Tableting aid
  foundIn: Sweetener tablets and sports supplements.
  canComeFrom: [corn, meat, pork]
  comment: An amino acid, usually fermented from corn sugar. Some is extracted from feathers or pig bristles, which matters if you avoid meat or pork.

- eNumber: E650
  name: Zinc acetate
  also: []
  purpose: Flavour enhancer
  foundIn: Chewing gum and lozenges.
  comment: A zinc salt with a dry, astringent taste. This additive affects none of the app's profiles.
