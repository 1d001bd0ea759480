- eNumber: E300
  name: Ascorbic acid
  also: [vitamin C, L-ascorbic acid]
  purpose: Antioxidant
  foundIn: Bread, fruit juice, cured meats and soft drinks.
  canComeFrom: [corn]
  comment: Vitamin C, made from glucose that usually comes from corn; any from wheat is too refined to count. The body turns large supplement doses into oxalate, but the amounts added to food are small.

- eNumber: E301
  name: Sodium ascorbate
  also: [sodium L-ascorbate]
  purpose: Antioxidant
  foundIn: Ham, bacon, sausages and drinks.
  canComeFrom: [corn]
  comment: A form of vitamin C that holds the colour of cured foods. It is made from glucose, usually from corn, and is highly purified.

- eNumber: E302
  name: Calcium ascorbate
  also: []
  purpose: Antioxidant
  foundIn: Cut fruit, drinks and supplements.
  canComeFrom: [corn]
  comment: A form of vitamin C that stops sliced fruit from browning. It is made from glucose, usually from corn, and is highly purified.

- eNumber: E303
  name: Potassium ascorbate
  also: []
  purpose: Antioxidant
  foundIn: Occasionally in drinks and cured meats.
  canComeFrom: [corn]
  comment: The potassium salt of vitamin C. It is made from glucose, usually from corn, and is highly purified.

- eNumber: E304
  name: Fatty acid esters of ascorbic acid
  also: [ascorbyl palmitate, ascorbyl stearate, L-ascorbyl palmitate]
  purpose: Antioxidant
  foundIn: Oils, margarine, instant mash and infant formula.
  canComeFrom: [corn, meat, pork, beef]
  comment: Vitamin C, usually made from corn glucose, joined to a fatty acid. The fat behind it is usually vegetable but can be pork or beef, which a vegetarian mark rules out.

- eNumber: E306
  name: Tocopherol-rich extract
  also: [tocopherols, mixed tocopherols, natural tocopherols, tocopherol]
  purpose: Antioxidant
  foundIn: Oils, cereals, snack bars and margarine.
  comment: Vitamin E distilled from soya, sunflower or rapeseed oil, and so refined that it is not counted as soya. This additive affects none of the app's profiles.

- eNumber: E307
  name: Alpha-tocopherol
  also: [vitamin E, dl-alpha-tocopherol, d-alpha-tocopherol]
  purpose: Antioxidant
  foundIn: Oils, spreads, baby foods and supplements.
  comment: The main form of vitamin E, either synthetic or highly refined from oils such as soya. This additive affects none of the app's profiles.

- eNumber: E307b
  name: Mixed tocopherol concentrate
  also: [tocopherols concentrate, tocopherol concentrate]
  purpose: Antioxidant
  foundIn: Crackers, oils and spreads, mainly on Australian labels.
  comment: A blend of vitamin E forms, often from soya oil but too refined to count as soya. This additive affects none of the app's profiles.

- eNumber: E308
  name: Gamma-tocopherol
  also: []
  purpose: Antioxidant
  foundIn: Occasionally in oils and fats.
  comment: A synthetic form of vitamin E that slows rancidity. This additive affects none of the app's profiles.

- eNumber: E309
  name: Delta-tocopherol
  also: []
  purpose: Antioxidant
  foundIn: Occasionally in frying oils and fats.
  comment: A synthetic form of vitamin E that stands up well to heat. This additive affects none of the app's profiles.

- eNumber: E310
  name: Propyl gallate
  also: []
  purpose: Antioxidant
  foundIn: Fats, stock cubes, chewing gum and dried meats.
  ratings: {histamine: 1, mastocytosis: 1, salicylate: 1}
  comment: A synthetic gallate that keeps fat from turning rancid. Some histamine, mastocytosis and salicylate advice lists name it as a trigger. The evidence is weak.

- eNumber: E311
  name: Octyl gallate
  also: []
  purpose: Antioxidant
  foundIn: Occasionally in fats and margarine.
  ratings: {histamine: 1, mastocytosis: 1, salicylate: 1}
  comment: A little-used gallate that protects fats. Some histamine, mastocytosis and salicylate advice lists name it as a trigger. The evidence is weak.

- eNumber: E312
  name: Dodecyl gallate
  also: [lauryl gallate]
  purpose: Antioxidant
  foundIn: Occasionally in fats and dry soup mixes.
  ratings: {histamine: 1, mastocytosis: 1, salicylate: 1}
  comment: A gallate made with a fatty alcohol from coconut or palm oil. Some histamine, mastocytosis and salicylate advice lists name it as a trigger. The evidence is weak.

- eNumber: E315
  name: Erythorbic acid
  also: [isoascorbic acid]
  purpose: Antioxidant
  foundIn: Cured meats, preserved fish and frozen fruit.
  canComeFrom: [corn]
  comment: A close relative of vitamin C. It is made from glucose, usually from corn, and is highly purified.

- eNumber: E316
  name: Sodium erythorbate
  also: [sodium isoascorbate, erythorbate]
  purpose: Antioxidant
  foundIn: Hot dogs, ham, bacon and other cured meats.
  canComeFrom: [corn]
  comment: A relative of vitamin C that speeds up curing. It is made from glucose, usually from corn, and is highly purified.

- eNumber: E319
  name: Tertiary-butylhydroquinone
  also: [TBHQ, tert-butylhydroquinone, tertiary butyl hydroquinone]
  purpose: Antioxidant
  foundIn: Frying oils, instant noodles, crackers and popcorn.
  ratings: {histamine: 1, mastocytosis: 1, salicylate: 1}
  comment: A synthetic antioxidant for oils, closely related to BHA. That family appears on some histamine, mastocytosis and salicylate advice lists, on weak evidence.

- eNumber: E320
  name: Butylated hydroxyanisole
  also: [BHA]
  purpose: Antioxidant
  foundIn: Chewing gum, lard, stock cubes, pepperoni and snacks.
  ratings: {histamine: 1, mastocytosis: 1, salicylate: 1}
  comment: A synthetic antioxidant that keeps fats fresh through baking. Some histamine, mastocytosis and salicylate advice lists name it as a trigger. The evidence is weak.

- eNumber: E321
  name: Butylated hydroxytoluene
  also: [BHT]
  purpose: Antioxidant
  foundIn: Breakfast cereals, chewing gum, fats and snacks.
  ratings: {histamine: 1, mastocytosis: 1, salicylate: 1}
  comment: A synthetic antioxidant added to fats or to the packet lining. Some histamine, mastocytosis and salicylate advice lists name it as a trigger. The evidence is weak.

- eNumber: E322
  name: Lecithins
  also: [lecithin, hydrolysed lecithin, hydrolyzed lecithin]
  purpose: Emulsifier
  foundIn: Chocolate, margarine, bread, ice cream and instant powders.
  canComeFrom: [soy, egg]
  comment: Usually made from soya or sunflower, and now and then from egg yolk. Labels normally name the source.

- eNumber: E322a
  name: Oat lecithin
  also: []
  purpose: Emulsifier
  foundIn: Chocolate and cocoa products.
  canComeFrom: [gluten]
  comment: An emulsifier separated from oat oil. Oats often carry traces of gluten, so look for a gluten-free statement.

- eNumber: E325
  name: Sodium lactate
  also: []
  purpose: Acidity regulator
  foundIn: Cooked meats, sweets and sauces.
  canComeFrom: [corn]
  comment: A salt of lactic acid that holds moisture and slows spoilage. The acid is fermented from sugar, often from corn, and holds no milk protein or lactose.

- eNumber: E326
  name: Potassium lactate
  also: []
  purpose: Acidity regulator
  foundIn: Ham, hot dogs and cooked poultry.
  canComeFrom: [corn]
  comment: A salt of lactic acid that lengthens shelf life without sodium. The acid is fermented from sugar, often from corn, and holds no milk protein or lactose.

- eNumber: E327
  name: Calcium lactate
  also: []
  purpose: Acidity regulator
  foundIn: Tinned fruit, fortified drinks and desserts.
  canComeFrom: [corn]
  comment: A salt of lactic acid that firms fruit and adds calcium. The acid is fermented from sugar, often from corn, and holds no milk protein or lactose.

- eNumber: E328
  name: Ammonium lactate
  also: []
  purpose: Acidity regulator
  foundIn: Occasionally in baked goods and sweets.
  canComeFrom: [corn]
  comment: The ammonium salt of lactic acid. The acid is fermented from sugar, often from corn, and holds no milk protein or lactose.

- eNumber: E329
  name: Magnesium lactate
  also: []
  purpose: Acidity regulator
  foundIn: Fortified drinks and supplements.
  canComeFrom: [corn]
  comment: A salt of lactic acid that adds magnesium. The acid is fermented from sugar, often from corn, and holds no milk protein or lactose.

- eNumber: E330
  name: Citric acid
  also: [anhydrous citric acid, citric acid monohydrate]
  purpose: Acid
  foundIn: Soft drinks, sweets, jams, tinned tomatoes and sauces.
  canComeFrom: [corn]
  comment: Made by fermenting sugar, usually from corn, with a mould, so it is not a citrus product. Any made from wheat glucose is too pure to count as wheat or gluten.

- eNumber: E331
  name: Sodium citrates
  also: [sodium citrate, monosodium citrate, disodium citrate, trisodium citrate, sodium dihydrogen citrate]
  purpose: Acidity regulator
  foundIn: Soft drinks, processed cheese, jellies and jams.
  canComeFrom: [corn]
  comment: Salts of citric acid that soften sourness and help cheese to melt. The acid is fermented from sugar, usually from corn, and is highly purified.

- eNumber: E332
  name: Potassium citrates
  also: [potassium citrate, monopotassium citrate, tripotassium citrate, potassium dihydrogen citrate]
  purpose: Acidity regulator
  foundIn: Diet drinks, sports drinks and desserts.
  canComeFrom: [corn]
  comment: Salts of citric acid that steady acidity without sodium. The acid is fermented from sugar, usually from corn, and is highly purified.

- eNumber: E333
  name: Calcium citrates
  also: [calcium citrate, monocalcium citrate, dicalcium citrate, tricalcium citrate]
  purpose: Acidity regulator
  foundIn: Fortified drinks, jams and supplements.
  canComeFrom: [corn]
  comment: Salts of citric acid that add calcium and help gels to set. The acid is fermented from sugar, usually from corn, and is highly purified.

- eNumber: E334
  name: Tartaric acid
  also: [L(+)-tartaric acid]
  purpose: Acid
  foundIn: Sweets, jams, wine and baking powder.
  comment: The main acid of grapes, purified from the deposits left by winemaking. This additive affects none of the app's profiles.

- eNumber: E335
  name: Sodium tartrates
  also: [sodium tartrate, monosodium tartrate, disodium tartrate]
  purpose: Acidity regulator
  foundIn: Sweets, jellies and jams.
  comment: Sodium salts of the acid in grapes. This additive affects none of the app's profiles.

- eNumber: E336
  name: Potassium tartrates
  also: [potassium tartrate, cream of tartar, potassium bitartrate, monopotassium tartrate, dipotassium tartrate, potassium acid tartrate, potassium hydrogen tartrate]
  purpose: Acidity regulator
  foundIn: Baking powder, meringues, cakes and sweets.
  comment: Purified crystals from wine vats, best known as cream of tartar, which holds no cream. This additive affects none of the app's profiles.

- eNumber: E337
  name: Sodium potassium tartrate
  also: [potassium sodium tartrate, Rochelle salt]
  purpose: Acidity regulator
  foundIn: Jams, sweets and processed cheese.
  comment: A double salt of tartaric acid that steadies acidity. This additive affects none of the app's profiles.

- eNumber: E338
  name: Phosphoric acid
  also: [orthophosphoric acid]
  purpose: Acid
  foundIn: Cola, processed cheese and dressings.
  comment: The mineral acid that gives cola its sharpness. This additive affects none of the app's profiles.

- eNumber: E339
  name: Sodium phosphates
  also: [sodium phosphate, monosodium phosphate, disodium phosphate, trisodium phosphate, disodium hydrogen phosphate, sodium dihydrogen phosphate, sodium orthophosphate]
  purpose: Acidity regulator
  foundIn: Processed cheese, cooked meats, evaporated milk and cereals.
  comment: Mineral salts that hold water and keep melted cheese smooth. This additive affects none of the app's profiles.

- eNumber: E340
  name: Potassium phosphates
  also: [potassium phosphate, monopotassium phosphate, dipotassium phosphate, tripotassium phosphate, dipotassium hydrogen phosphate, potassium dihydrogen phosphate]
  purpose: Acidity regulator
  foundIn: Coffee whitener, plant milks and sports drinks.
  comment: Mineral salts that stop whiteners and plant drinks from curdling in coffee. This additive affects none of the app's profiles.

- eNumber: E341
  name: Calcium phosphates
  also: [calcium phosphate, monocalcium phosphate, dicalcium phosphate, tricalcium phosphate, tri-calcium phosphate, calcium hydrogen phosphate, acid calcium phosphate, calcium acid phosphate, dibasic calcium phosphate]
  purpose: Raising agent
  foundIn: Self-raising flour, baking powder, plant milks and powders.
  comment: Salts made from phosphate rock that raise dough, add calcium or keep powders dry. This additive affects none of the app's profiles.

- eNumber: E342
  name: Ammonium phosphates
  also: [ammonium phosphate, monoammonium phosphate, diammonium phosphate]
  purpose: Acidity regulator
  foundIn: Bread, baking mixes and wine.
  comment: Mineral salts that help dough and wine to ferment. This additive affects none of the app's profiles.

- eNumber: E343
  name: Magnesium phosphates
  also: [magnesium phosphate, monomagnesium phosphate, dimagnesium phosphate, trimagnesium phosphate]
  purpose: Acidity regulator
  foundIn: Meal replacement drinks, powders and supplements.
  comment: Mineral salts that add magnesium and keep powders loose. This additive affects none of the app's profiles.

- eNumber: E345
  name: Magnesium citrate
  also: [trimagnesium citrate, trimagnesium dicitrate]
  purpose: Acidity regulator
  foundIn: Supplements and electrolyte drinks.
  canComeFrom: [corn]
  comment: A salt of citric acid that can loosen the bowels at supplement doses. The acid is fermented from sugar, usually from corn, and is highly purified.

- eNumber: E349
  name: Ammonium malate
  also: []
  purpose: Acidity regulator
  foundIn: Occasionally in drinks and sweets.
  comment: The ammonium salt of malic acid. This additive affects none of the app's profiles.

- eNumber: E350
  name: Sodium malates
  also: [sodium malate, sodium hydrogen malate]
  purpose: Acidity regulator
  foundIn: Sour sweets, soft drinks and jams.
  comment: Salts of malic acid that round off a sour taste. This additive affects none of the app's profiles.

- eNumber: E351
  name: Potassium malate
  also: []
  purpose: Acidity regulator
  foundIn: Soft drinks, sweets and jams.
  comment: A salt of malic acid that steadies acidity without sodium. This additive affects none of the app's profiles.

- eNumber: E352
  name: Calcium malates
  also: [calcium malate, calcium hydrogen malate]
  purpose: Acidity regulator
  foundIn: Fortified juices, jams and sweets.
  comment: Salts of malic acid that firm fruit and add calcium. This additive affects none of the app's profiles.

- eNumber: E353
  name: Metatartaric acid
  also: []
  purpose: Stabiliser
  foundIn: Wine.
  comment: Heated tartaric acid, which keeps crystals from forming in the bottle. This additive affects none of the app's profiles.

- eNumber: E354
  name: Calcium tartrate
  also: []
  purpose: Acidity regulator
  foundIn: Rusks, biscuits and wine.
  comment: The calcium salt of the acid in grapes. This additive affects none of the app's profiles.

- eNumber: E355
  name: Adipic acid
  also: []
  purpose: Acid
  foundIn: Jelly crystals, drink powders and cake fillings.
  comment: A synthetic acid with a mild, lasting sourness. This additive affects none of the app's profiles.

- eNumber: E356
  name: Sodium adipate
  also: []
  purpose: Acidity regulator
  foundIn: Dessert mixes and drink powders.
  comment: The sodium salt of adipic acid, made synthetically. This additive affects none of the app's profiles.

- eNumber: E357
  name: Potassium adipate
  also: []
  purpose: Acidity regulator
  foundIn: Dessert mixes and salt substitutes.
  comment: The potassium salt of adipic acid, made synthetically. This additive affects none of the app's profiles.

- eNumber: E363
  name: Succinic acid
  also: []
  purpose: Acid
  foundIn: Soups, desserts and drink powders.
  comment: A slightly savoury acid that every living cell also makes. This additive affects none of the app's profiles.

- eNumber: E365
  name: Sodium fumarate
  also: []
  purpose: Acidity regulator
  foundIn: Sweets, jellies and baked goods.
  comment: A salt of fumaric acid that dissolves more easily than the acid. This additive affects none of the app's profiles.

- eNumber: E366
  name: Potassium fumarate
  also: []
  purpose: Acidity regulator
  foundIn: Occasionally in jams and dessert mixes.
  comment: The potassium salt of fumaric acid. This additive affects none of the app's profiles.

- eNumber: E367
  name: Calcium fumarate
  also: []
  purpose: Acidity regulator
  foundIn: Occasionally in jams and fortified drinks.
  comment: The calcium salt of fumaric acid. This additive affects none of the app's profiles.

- eNumber: E375
  name: Nicotinic acid
  also: [niacin, vitamin B3]
  purpose: Colour retention agent
  foundIn: Fortified flour, bread, cereals and energy drinks.
  comment: Vitamin B3, which causes flushing at high supplement doses but not at the levels in flour or cereal. This additive affects none of the app's profiles.

- eNumber: E380
  name: Triammonium citrate
  also: [ammonium citrate]
  purpose: Acidity regulator
  foundIn: Occasionally in processed cheese and sweets.
  canComeFrom: [corn]
  comment: The ammonium salt of citric acid. The acid is fermented from sugar, usually from corn, and is highly purified.

- eNumber: E381
  name: Ferric ammonium citrate
  also: [ammonium ferric citrate, iron ammonium citrate]
  purpose: Acidity regulator
  foundIn: Some soft drinks, salt and iron-fortified foods.
  canComeFrom: [corn]
  comment: An iron salt of citric acid. The acid is fermented from sugar, usually from corn, and is highly purified.

- eNumber: E385
  name: Calcium disodium EDTA
  also: [calcium disodium ethylenediaminetetraacetate, calcium disodium ethylene diamine tetra-acetate, EDTA]
  purpose: Antioxidant
  foundIn: Mayonnaise, dressings, tinned pulses and tinned shellfish.
  comment: A synthetic salt that binds traces of metal so that food keeps its colour and taste. This additive affects none of the app's profiles.

- eNumber: E386
  name: Disodium EDTA
  also: [disodium ethylenediaminetetraacetate, disodium edetate]
  purpose: Antioxidant
  foundIn: American tinned beans, dressings and sauces.
  comment: A synthetic metal binder that keeps tinned food from darkening. This additive affects none of the app's profiles.

- eNumber: E392
  name: Extracts of rosemary
  also: [rosemary extract, rosemary extracts, extract of rosemary, rosemary oleoresin, extractives of rosemary]
  purpose: Antioxidant
  foundIn: Oils, crisps, sausages, cereals and ready meals.
  ratings: {salicylate: 1}
  comment: An extract of rosemary leaves that keeps fat fresh. The herb is rich in salicylate, and how much stays in the extract is unknown, though very little is used.
