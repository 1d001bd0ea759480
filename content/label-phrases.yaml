# What labels say besides ingredients. Plurals, hyphens and most American spellings need no entry.
# A phrase wins over a food of the same name, and never reaches across a comma.

# These shape the list.
heading:
  [ingredients, ingredient list, list of ingredients, other ingredients, active ingredients, inactive ingredients,
   medicinal ingredients, non-medicinal ingredients, made from, made with, made of, prepared from, prepared with]
contains:
  [contains, containing, also contains, allergens, allergy advice, allergen advice, allergen information, allergy information,
   allergen statement, allergen declaration, allergy warning, allergen warning, allergy alert, contains allergens including]
traces:
  [may contain, may also contain, might contain, can contain, could contain, may include, traces, contains traces,
   may contain traces, trace amounts, possible traces, may be present, may contain allergens including,
   made in a factory, made in a facility, made in a plant, made in a bakery, made in a kitchen, made in an environment,
   produced in a factory, produced in a facility, manufactured in a facility, processed in a facility, packed in a facility,
   in a factory, in a facility, in a plant, in a bakery, in a kitchen, in an environment, in an area, in a site, on a site,
   in premises, on premises, in the same facility, in the same factory, in the same plant, shared facility, shared lines,
   made on equipment, manufactured on equipment, processed on equipment, on equipment, shared equipment, same equipment,
   on a line, on a production line, same line, same production line, that also handles, which also handles,
   that also processes, which also processes, that handles, which handles, that processes, that also uses,
   cross-contamination, cross-contact, may have come into contact, may come into contact, may come in contact,
   not suitable for, unsuitable for, may contain other allergens including]
lessThan: [less than, or less, not more than, no more than, under]
joiner: [and, or, nor, with, plus, and/or]
freeFrom: [free from, free of, does not contain, do not contain, contains no, made without]
without: [no, without]
free: [free]
# These undo a claim that follows them: "not gluten-free".
negation: [not, cannot, can't, isn't, unable]

# With salt, a main ingredient of these kinds may be sauerkraut, cheese or dried ham, which no list shows.
ripening: [cabbage, cucumber, radish, milk, pork, beef, duck, venison, cod, soybean, chilli]

# Words that change no rating. None may stand for an ingredient on its own.
filler: [
  # Small words
  of, the, following, each, one or more, a, an, as, to, in, for, from, on, at, by, into, is, are, be, been, has, have, was, it,
  this, that, these, which, where, when, we, our, us, you, your, all, any, some, other, also, only, both, than, more, most, per,
  but, if, may, can, will, such as, including, includes, incl, using, used, use, due to, because, derived, obtained, sourced,
  source, origin, based, consisting, consists, comprising, corresponding, equivalent, total, content, approximately, approx,
  about, around, over, actual, found, hint, dash, pinch, splash, touch, nothing else, average, typical, minimum, min, maximum,
  max, at least, up to, one, two, three, four, five, half, part, partly, partially, fully, semi, non, pre, very, extra, super,
  ultra, high, low, medium, less, lightly, slightly, finely, freshly, coarsely, thinly, gently, highly, mildly, totally,
  naturally, artificially, specially, double, triple,
  # The letters of "vitamins A, C and D" and "L. casei"
  b, c, d, e, k, l, s, dl, mono, subsp, ssp, spp,
  # Quality and farming
  organic, organically, natural, artificial, synthetic, nature-identical, pure, real, fresh, added, edible, food, food grade,
  grade, grade A, quality, premium, select, selected, finest, superior, fancy, traditional, classic, original, authentic, regular,
  standard, common, plain, style, type, variety, assorted, various, mixed, blend, blended, mix, mixture, wild, cultivated, grown,
  farmed, farm, reared, raised, caught, line-caught, pole and line, harvested, picked, hand, free range, barn-laid, barn,
  cage-free, free-run, outdoor-bred, grass-fed, grain-fed, corn-fed, pasture-raised, sustainable, sustainably, responsibly,
  ethically, vegan, vegetarian, plant-based, non-dairy, kosher, halal, pareve, vegetable origin, vegetable source, plant origin,
  plant source, plant-derived, vegetable-derived, vegetable-based, from plants, non-animal, microbial, live, active, inactive,
  essential, dietary, nutrients, nutritive, proprietary, cow, ewe,
  # Preparation
  raw, cooked, uncooked, precooked, baked, boiled, parboiled, steamed, blanched, poached, braised, stewed, roasted, roast,
  dry-roasted, fire-roasted, flame, oven, toasted, grilled, chargrilled, charred, seared, fried, deep-fried, pan-fried, frying,
  sautéed, cooking, baking, caramelised, browned, melted, heated, heat-treated, treated, untreated, pasteurised, unpasteurised,
  thermised, homogenised, unhomogenised, sterilised, UHT, standardised, chilled, refrigerated, frozen, quick-frozen, defrosted,
  thawed, previously, dried, dry, air-dried, sun-dried, freeze-dried, spray-dried, dehydrated, desiccated, evaporated, condensed,
  rehydrated, hydrated, reconstituted, anhydrous, monohydrate, concentrated, concentrate, not from concentrate, diluted,
  dissolved, filtered, unfiltered, microfiltered, purified, reverse osmosis, distilled, clarified, strained, sieved, sifted,
  drained, washed, rinsed, soaked, brewed, steeped, infused, carbonated, sparkling, still, refined, unrefined, deodorised,
  bleached, unbleached, unbromated, bromated, enriched, unenriched, fortified, iodised, hydrogenated, unhydrogenated, hardened,
  interesterified, fractionated, rendered, pressed, cold-pressed, expeller-pressed, cold, squeezed, extracted, virgin, high-oleic,
  mid-oleic, modified, unmodified, native, pregelatinised, gelatinised, dextrinated, stabilised, emulsified, thickened, acidified,
  demineralised, deionised, decaffeinated, devitalised, defatted, degerminated, degermed, alkalised, processed with alkali,
  treated with alkali, Dutched, processed, prepared, made, produced, manufactured, instant, quick, soluble, insoluble, textured,
  texturised, extruded, expanded, puffed, popped, rolled, flaked, kibbled, cracked, milled, stoneground, ground, pearled,
  polished, crushed, chopped, diced, sliced, cubed, cut, minced, grated, shredded, shaved, slivered, nibbed, crumbled, mashed,
  puréed, pulped, comminuted, powdered, granulated, micronised, encapsulated, whipped, churned, beaten, halved, quartered, split,
  broken, peeled, unpeeled, skinned, skinless, skin-on, boneless, bone-in, deboned, filleted, trimmed, pulled, formed, reformed,
  mechanically separated, mechanically deboned, pitted, stoned, destoned, cored, seedless, deseeded, shelled, unshelled, hulled,
  unhulled, dehulled, husked, deveined, sprouted, germinated, activated, isolated, exhausted, spent, salted, unsalted,
  unsweetened, unsmoked, unsulfured, unflavoured, unwaxed, skimmed, skim, reduced, reduced-fat, fat-reduced, low-fat, lower-fat,
  full-fat, half-fat, medium-fat, nonfat, low-moisture, low-sodium, reduced-sodium, lean, light, lite, dusting, dusted,
  filled into, topped, finished, rectified, vine-ripened, sun-ripened,
  # Form
  whole, wholegrain, round, flat, shoots, tuber, pomace, powder, extract, extractives, oleoresin, isolate, purée, pulp, flakes,
  pieces, bits, chunks, cubes, dice, slices, strips, segments, florets, spears, rings, shreds, shavings, curls, granules,
  crystals, crystalline, pearls, drops, nibs, sticks, solids, liquid, fluid, solution, infusion, fraction, leaf, stalk, stem,
  root, bark, pod, kernel, husk, hull, peel, zest, rind, skin, flesh, cells, petals, blossom, flower, buds, tips, fine, coarse,
  thick, thin, smooth, crunchy, crispy, soft, firm, hard, tender, large, small, mini, baby, jumbo, giant, long, short, long-grain,
  medium-grain, short-grain, young, ripe, waxy, sour, bitter, mild, strong, sharp, hot, rich, heavy, winter, spring,
  summer,
  # Colours and places
  white, black, red, yellow, brown, blue, purple, pink, golden, dark, pale, blonde, ruby, amber, grey, British, English,
  Scottish, Welsh, Irish, Cornish, West Country, American, Canadian, Australian, New Zealand, European, French, Italian, Sicilian,
  Spanish, Greek, Belgian, Dutch, German, Swiss, Norwegian, Icelandic, Turkish, Moroccan, Egyptian, African, Madagascan,
  Madagascar, Indian, Ceylon, Thai, Chinese, Japanese, Korean, Vietnamese, Asian, Mexican, Peruvian, Colombian, Brazilian,
  Chilean, Californian, California, Florida, Alaskan, Alaska, Atlantic, Pacific, Mediterranean, Himalayan, Valencia, Alphonso,
  Modena, di Modena, UK, EU, USA, United Kingdom, Great Britain, Britain, England, Scotland, Wales, Ireland, United States,
  Canada, Australia, France, Italy, Spain, Greece, Belgium, Netherlands, Germany, Switzerland, Denmark, Poland, China, India,
  Thailand, Vietnam, Mexico, product of Turkey, produce of Turkey, product of Chile, product of Brazil, north, south, east, west,
  northern, southern, ocean, sea, mountain, garden, local, imported, country, oak, beech, beechwood, hickory, applewood, mesquite,
  hardwood, wood,
  # Allergen advice that names no allergen of this product
  for allergens, for allergen information, for allergy advice,
  for allergens including cereals containing gluten, for allergens including gluten,
  other allergens including, see ingredients,
  see ingredient list, see ingredients in bold, see highlighted ingredients, see underlined ingredients,
  see capitalised ingredients, see the ingredients, ingredients in bold, allergens in bold, allergens are, see, bold, capitals,
  highlighted, underlined, listed, shown, marked, indicated, above, below, allergy, allergic, intolerance, sufferers, people,
  persons, those, anyone, someone, customers, consumers, individuals, manufacturing, facility, factory, methods, handles, handled, handling, process,
  present, warning, caution, advice, information, note, please,
  # Why something is there
  to preserve freshness, to maintain freshness, to retain freshness, to protect freshness, freshness, to protect flavour,
  to preserve flavour, to maintain flavour, to help protect flavour, to protect taste, to protect quality, to protect colour,
  to preserve colour, to maintain colour, to retain colour, to promote colour retention, colour retention, to prevent caking,
  prevents caking, to prevent sticking, to prevent browning, to prevent foaming, to retard spoilage, to prevent spoilage,
  to inhibit mould, to inhibit mold, to inhibit mould growth, to inhibit mold growth, ice glaze, water glaze, protective, acidity,
  for flavour, for tartness, tartness, taste, texture, consistency, moisture, to preserve, protects, maintain, retain, prevent,
  promote, improve, enhance, help, provides, adds,
  # Certificates and small print
  certified, Rainforest Alliance, Rainforest Alliance certified, Fairtrade, fair trade certified, fairly traded, UTZ, RSPO, MSC,
  ASC, USDA, Soil Association, PDO, PGI, DOP, IGP, AOP, mass balance, find out more at, organic ingredients,
  certified organic ingredients, natural ingredients, artificial ingredients, Fairtrade ingredients, imported ingredients,
  Australian ingredients, agricultural ingredients, agriculture, farming, denotes, indicates, GMO, GM, genetically modified,
  genetically engineered, bioengineered, contains a bioengineered food ingredient, contains bioengineered food ingredients, rBST,
  rBGH, hormones, antibiotics, in varying proportions, in variable proportions, varying, proportions, vary, amount,
  adds a trivial amount of fat, adds a trivial amount of sugar, adds a negligible amount of fat,
  adds a negligible amount of sugar, trivial, negligible, dietarily insignificant, cholesterol, cocoa solids minimum,
  minimum cocoa solids, in addition to, naturally occurring, contains naturally occurring sugars,
  contains a source of phenylalanine, contains phenylalanine, phenylketonurics,
  excessive consumption may produce laxative effects, excess consumption may have a laxative effect,
  excessive consumption may have a laxative effect, suitable, suitable for coeliacs, freezing, home freezing,
  not suitable for children, packaged in a protective atmosphere, protective atmosphere, modified atmosphere, packed, packaged,
  pack, vacuum, bottled, product, produce, serving, weight, net, volume, best before, best before date, use by date, keep, store,
  cool, place, once opened, after opening, refrigerate, shake well, away from direct sunlight,
  although every care has been taken to remove bones, although every care has been taken to remove all bones, although,
  every care, every effort, taken, remove, stones, pits, odd, occasional, consume, within, days, may contain the odd shell,
  some may remain, may contain bones, may contain small bones, may contain shell, may contain pits, may contain stones, fragments,
  # The end of "no artificial colours, flavours or preservatives"
  flavours or preservatives, flavourings or preservatives, colours or preservatives, colours or flavours, flavours or colours,
  colours or sweeteners, flavours or sweeteners, preservatives or colours, preservatives or flavours
  ]

# What can stand before "free", with the profiles that such a claim clears.
claim:
  - { words: [gluten, cereals containing gluten], profiles: [gluten] }
  - { words: [wheat, wheat ingredients, wheat products], profiles: [wheat] }
  - { words: [milk, dairy, cow's milk, milk ingredients, milk products, milk derivatives, dairy products], profiles: [dairy, lactose] }
  - { words: [lactose], profiles: [lactose] }
  - { words: [egg, egg ingredients, egg products], profiles: [egg] }
  - { words: [soy, soybean, soy ingredients, soybean ingredients, soy products], profiles: [soy] }
  - { words: [nut, tree nut, other nuts, other tree nuts], profiles: [treeNuts] }
  - { words: [peanut], profiles: [peanuts] }
  - { words: [sesame], profiles: [sesame] }
  - { words: [fish], profiles: [fish] }
  - { words: [crustacean, crustacea, shellfish, crustacean shellfish], profiles: [crustaceans] }
  - { words: [mollusc, mollusk], profiles: [molluscs] }
  - { words: [celery], profiles: [celery] }
  - { words: [mustard], profiles: [mustard] }
  - { words: [lupin], profiles: [lupin] }
  - { words: [sulfite], profiles: [sulfites] }
  - { words: [corn, maize], profiles: [corn] }
  - { words: [yeast], profiles: [yeast] }
  - { words: [meat], profiles: [meat, pork, beef] }
  - words:
      [sugar, fat, trans fat, oil, salt, sodium, alcohol, caffeine, grain, palm oil, GMO, GM, MSG, preservative, additive, nitrite,
       nitrate, onion, garlic, cholesterol, aspartame, sweetener, gelatine, hormone, antibiotic, rBST]
    profiles: []

# Words that raise a flag even inside a word that is not recognised. Those under four letters count only whole.
# Roots that stand inside unrelated words are left out: corn (acorn), malt (maltol), lait (laitue), orge (forge), noix (noix de coco).
allergenWord:
  - words: [wheat, spelt, durum, semolina, kamut, einkorn, couscous, bulgur, seitan, tritic, weizen, dinkel, blé, froment, épeautre, trigo, frumento, tarwe]
    profiles: [wheat, gluten]
  - words: [gluten, barley, rye, oat, oatmeal, oatbran, oatflake, oatcake, glutine, gerste, roggen, hafer, seigle, avoine, cebada, centeno, segale, havermout]
    profiles: [gluten]
  - words:
      [milk, dairy, whey, casein, cheese, butter, cream, lactose, lactalbumin, lactoglobulin, ghee, milch, molke, sahne, laktose, joghurt,
       laitier, lactosérum, beurre, fromage, yaourt, leche, queso, mantequilla, lactosa, lattosio, formaggi, melk, kaas]
    profiles: [dairy]
  - { words: [egg, eggwhite, eggnog, yolk, albumen, ovalbumin, vollei, hühnerei, eigelb, eiklar, oeuf, huevo, uovo, uova, eieren, eigeel], profiles: [egg] }
  - { words: [soy, soybean, soyabean, soymilk, soyflour, soylecithin, soyalecithin, soyprotein, tofu, soja, soia], profiles: [soy] }
  - { words: [nut], profiles: [treeNuts, peanuts] }
  - words:
      [almond, hazelnut, walnut, cashew, pecan, pistachio, macadamia, marzipan, mandel, haselnuss, walnuss, pistazie, noisette, amande,
       pistache, cajou, almendra, avellana, anacard, pistacho, mandorl, nocciol, pistacchi, hazelno, walnoot, walnoten]
    profiles: [treeNuts]
  - { words: [peanut, groundnut, erdnuss, arachide, arachidi, cacahuète, cacahuate, pindakaas, pindanoten], profiles: [peanuts] }
  - { words: [sesam, tahin, ajonjolí], profiles: [sesame] }
  - { words: [fish, anchov, sardine, mackerel, haddock, cod, thunfisch, fischsauce, poisson, anchois, saumon, pescado, atún, pesce, acciug], profiles: [fish] }
  - { words: [crustace, prawn, shrimp, lobster, crabmeat, krebstier, garnele, crevette, homard, crostace, gamberet, garnalen, schaaldier], profiles: [crustaceans] }
  - { words: [shellfish], profiles: [crustaceans, molluscs] }
  - { words: [mollus, mussel, squid, octopus, calamar, weichtier, muschel, huître, molusco, mejillón, weekdier, mosselen], profiles: [molluscs] }
  - { words: [celery, celeriac, sellerie, sedano, selderij], profiles: [celery] }
  - { words: [mustard, senfsaat, senfmehl, senfkörner, senfsamen, moutarde, mostaza, senape, mosterd], profiles: [mustard] }
  - { words: [lupin, altramu], profiles: [lupin] }
  - { words: [sulfit, schwefeldioxid, sulfureux, solfit, solforosa, sulfiet, zwaveldioxide], profiles: [sulfites] }
  - { words: [maize, cornstarch, cornflour, cornmeal, sweetcorn, maisstärke, maismehl, maíz, granoturco, maïszetmeel], profiles: [corn] }
  - { words: [yeast, hefe, levure, levadura, lievito], profiles: [yeast] }
  - { words: [pork, bacon, schwein, jambon, cerdo, maiale, varken], profiles: [pork, meat] }
  - { words: [beef, rindfleisch, boeuf, vacuno, rundvlees], profiles: [beef, meat] }
  - { words: [chicken, mutton, hähnchen, viande, poulet], profiles: [meat] }
  - { words: [honey, honig], profiles: [honey] }
  - { words: [tomato, tomaten, potato, paprika, kartoffel, pomodor, aardappel], profiles: [nightshades] }

# Terms that do not say what is in them, with the profiles that they can hide.
vague:
  - words: [spices, spiced, spicy, spice extract, spice blend, spice mix, spice oils, ground spices]
    profiles: [mustard, celery, sesame, nightshades, salicylate, histamine, mastocytosis, fodmap, fructans]
  - words: [flavouring, flavour, flavoured, aroma, essence, flavouring preparations, flavouring substances, flavour base]
    profiles: [fodmap, fructans, salicylate, histamine, mastocytosis, yeast, corn, meat, pork, beef, nightshades]
  - words: [herbs, herbal, herb extract, aromatic herbs, aromatic plants, aromatics, botanicals, essential oils]
    profiles: [celery, salicylate, histamine, mastocytosis]
  - words:
      [fermented, smoked, aged, cured, uncured, dry-cured, pickled, matured, mature, ripened, vintage, soured, canned, brined,
       hydrolysed, hydrolysate, autolysed]
    profiles: [histamine, mastocytosis]
  - words: [fruit, fruit juice, fruit extract, fruit preparation, fruit paste, tropical fruit]
    profiles: [fodmap, fructose, sorbitol, mannitol, fructans, histamine, mastocytosis, salicylate, oxalate, nickel, sulfites]
  - words:
      [vegetables, veg, veggies, vegetable extract, plant, plant extract, natural extracts, leafy greens, baby greens, super greens, salad, colouring foods,
       fruit and vegetable juice, vegetable and fruit juice, vegetable juice concentrate, vegetable juice colour, vegetable juice for colour]
    profiles: [fodmap, fructose, sorbitol, mannitol, fructans, galactans, histamine, mastocytosis, salicylate, oxalate, nickel, celery, nightshades, corn]
  - words: [plant starch, resistant starch, cereal starch]
    profiles: [gluten, wheat, corn, nightshades]
  - words: [cereals, grains, ancient grains, cereal flour, cereal extract]
    profiles: [gluten, wheat, corn, fodmap, fructans, galactans, oxalate, nickel]
  - words: [protein, vegetable protein, plant protein, protein crisps]
    profiles: [soy, gluten, wheat, corn, dairy, lactose, egg, lupin, peanuts, meat, pork, beef, fodmap, fructans, galactans, histamine, mastocytosis, oxalate, nickel]
  - words: [fibre, vegetable fibre, plant fibre, fruit fibre, prebiotic fibre, prebiotics, oligosaccharides]
    profiles: [fodmap, fructose, fructans, galactans, gluten, wheat, corn, soy, nightshades, oxalate]
  - words: [fat, trans fat, saturated fat, fat powder]
    profiles: [dairy, soy, meat, pork, beef, salicylate]
  - words: [chicory]
    profiles: [fodmap, fructans, salicylate, oxalate]
  - words: [yoghurt cultures]
    profiles: [dairy]
  - words: [syrup, nectar]
    profiles: [fodmap, fructose, sorbitol, fructans, corn, wheat, gluten, salicylate]
  - words: [creamy, creamed, creamer, creme, whitener, buttery, milky, artificial butter flavour, artificial butter flavouring, vegan butter flavour]
    profiles: [dairy, lactose, fodmap, soy, corn]
  - words: [animal, animal origin, bones, sheep, game, not suitable for vegetarians]
    profiles: [meat, pork, beef, fish]
  - words: [liqueur, liquor]
    profiles: [histamine, mastocytosis, salicylate, fodmap, fructose, sulfites, dairy, egg, treeNuts]
  - words: [other allergens, cannot guarantee, cannot be guaranteed, not guaranteed]
    profiles: [gluten, wheat, soy, sulfites, dairy, egg, fish, treeNuts, peanuts, sesame, crustaceans, molluscs, celery, mustard, lupin]
  # Made things that can hold anything. On a label, "chips" are seldom potato.
  - words:
      [sauce, seasoning, seasoned, stock, broth, soup, jus, marinade, marinated, barbecue, BBQ,
       dressing, dip, condiment, rub, paste, spread, base,
       preparation, premix, compound, substitute, alternative, imitation, filling, filled, stuffed, centre, center, topping, coating,
       coated, glaze, glazed, batter, battered, breaded, crumb, crumbed, crust, dough, shell, layer, swirl, ripple, decoration, inclusions,
       clusters, chips, candy, confectionery, roux, dumplings, patty, nuggets, derivatives]
    profiles:
      [fodmap, fructose, lactose, sorbitol, mannitol, fructans, galactans, histamine, mastocytosis, salicylate, oxalate, nickel, gluten,
       wheat, soy, corn, yeast, sulfites, dairy, egg, fish, meat, pork, beef, honey, treeNuts, nightshades, peanuts, sesame, crustaceans,
       molluscs, celery, mustard, lupin]

# Additive classes. One that names no additive can hide these profiles.
class:
  - words: [preservative, preserved, preserving agent, mould inhibitor, mold inhibitor, antimicrobial, antimycotic, curing agent, cure]
    profiles: [sulfites, histamine, mastocytosis, salicylate]
  - { words: [emulsifier, emulsifying agent], profiles: [soy, egg, meat, pork, beef] }
  - { words: [vegetable emulsifier], profiles: [soy] }
  - { words: [antioxidant, colour retention agent, colour stabiliser, colour stabilizer, colour fixative], profiles: [sulfites, soy, salicylate] }
  - words: [colour, colouring, coloured, colourant, colour added, natural colour, natural food colouring, vegetable colour, dye, lake, aluminium lake, aluminum lake]
    profiles: [histamine, mastocytosis, salicylate, sulfites, nightshades]
  - words: [thickener, thickening agent, stabiliser, stabilizer, stabilising agent, stabilizing agent, binder, binding agent]
    profiles: [corn, wheat, gluten, nightshades, meat, pork, beef, histamine, mastocytosis]
  - { words: [gum, vegetable gum], profiles: [corn, histamine, mastocytosis] }
  - { words: [gelling agent, setting agent, gel, capsule, capsule shell], profiles: [meat, pork, beef, fish, histamine, mastocytosis] }
  - words: [sweetener, artificial sweetener, sweetening agent, intense sweetener, non-nutritive sweetener, humectant, polyols, sugar alcohols]
    profiles: [fodmap, fructose, sorbitol, mannitol, corn]
  - { words: [bulking agent, filler, carrier, carrier solvent], profiles: [fodmap, sorbitol, mannitol, fructans, lactose, corn, wheat] }
  - { words: [flavour enhancer, taste enhancer], profiles: [histamine, mastocytosis, yeast, fish, meat, pork, beef] }
  - { words: [raising agent, leavening, leavening agent, rising agent, aerator], profiles: [corn, wheat, gluten] }
  - words: [flour treatment agent, treatment agent, flour improver, bread improver, improver, dough conditioner, dough improver, dough strengthener, bleaching agent, yeast nutrients, yeast food]
    profiles: [soy, sulfites, meat, pork]
  - { words: [glazing agent, coating agent, polishing agent, wax], profiles: [honey, corn] }
  - { words: [anti-caking agent, anti-caking, anticake, free-flow agent, flow agent, release agent, anti-sticking agent], profiles: [corn, nightshades] }
  - { words: [foaming agent, whipping agent, clouding agent, cloudifier], profiles: [soy, egg, dairy, corn] }
  - { words: [fining agent, finings, clarifying agent], profiles: [egg, dairy, fish, meat, pork, beef] }
  - { words: [coagulant], profiles: [meat, beef] }
  - { words: [additive, processing aid, agent], profiles: [sulfites, histamine, mastocytosis, salicylate, soy, corn, meat, pork, beef, fodmap, sorbitol, mannitol] }
  - words:
      [acid, food acid, acidulant, acidifier, acidifying agent, acidity regulator, acid regulator, acidity corrector, pH regulator, pH adjuster,
       pH control agent, buffer, buffering agent, firming agent, sequestrant, chelating agent, emulsifying salts, melting salts, mineral salts,
       anti-foaming agent, antifoam, defoamer, propellant, propellant gas, packaging gas, packing gas, carbonating agent, moisture retention agent]
    profiles: []
  # Like a class, these are explained by the food beside them: "guava juice", "duck leg".
  - { words: [greens], profiles: [oxalate, salicylate, nickel, histamine, mastocytosis, mustard] }
  - { words: [sweets], profiles: [fodmap, fructose, sorbitol, lactose, dairy, corn, wheat, meat, pork, beef] }
  - { words: [juice], profiles: [fodmap, fructose, sorbitol, histamine, mastocytosis, salicylate] }
  - { words: [meal, groats, germ], profiles: [gluten, wheat, corn, soy, fodmap, fructans, oxalate, nickel] }
  - words: [fillet, filet, loin, breast, thigh, leg, wing, shoulder, belly, rib, shank, cheek, heart, tail, claw, trimmings, hen]
    profiles: [meat, pork, beef, fish, crustaceans, histamine, mastocytosis]
