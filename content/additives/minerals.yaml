- eNumber: E500
  name: Sodium carbonates
  also: [sodium carbonate, sodium bicarbonate, sodium hydrogen carbonate, bicarbonate of soda, baking soda, bicarb soda, sodium sesquicarbonate]
  purpose: Raising agent
  foundIn: Cakes, biscuits, baking powder and noodles.
  comment: Baking soda and its relatives, which give off the gas that lifts a cake. This additive affects none of the app's profiles.

- eNumber: E501
  name: Potassium carbonates
  also: [potassium carbonate, potassium bicarbonate, potassium hydrogen carbonate]
  purpose: Acidity regulator
  foundIn: Cocoa powder, noodles and low-sodium baking.
  comment: Alkaline salts that darken cocoa and make noodles springy. This additive affects none of the app's profiles.

- eNumber: E503
  name: Ammonium carbonates
  also: [ammonium carbonate, ammonium bicarbonate, ammonium hydrogen carbonate, baker's ammonia]
  purpose: Raising agent
  foundIn: Biscuits, crackers and gingerbread.
  comment: A raising agent that turns wholly to gas in the oven. This additive affects none of the app's profiles.

- eNumber: E504
  name: Magnesium carbonates
  also: [magnesium carbonate, magnesium hydroxide carbonate, magnesium hydrogen carbonate]
  purpose: Anti-caking agent
  foundIn: Table salt, icing sugar and chewing gum.
  comment: A light mineral powder that keeps salt pouring. This additive affects none of the app's profiles.

- eNumber: E507
  name: Hydrochloric acid
  also: []
  purpose: Acid
  foundIn: Used in making syrups and savoury flavourings.
  comment: The same acid as the stomach makes, mostly neutralised before the food is sold. This additive affects none of the app's profiles.

- eNumber: E508
  name: Potassium chloride
  also: [potassium salt]
  purpose: Salt substitute
  foundIn: Reduced-salt foods, soups, crisps and sports drinks.
  comment: A mineral that stands in for table salt, and counts if you have been told to limit potassium. This additive affects none of the app's profiles.

- eNumber: E509
  name: Calcium chloride
  also: []
  purpose: Firming agent
  foundIn: Tinned tomatoes and pulses, pickles, cheese and tofu.
  comment: A mineral salt that keeps vegetables firm and helps curd to set. This additive affects none of the app's profiles.

- eNumber: E510
  name: Ammonium chloride
  also: [sal ammoniac, salmiak]
  purpose: Flour treatment agent
  foundIn: Salty liquorice and some breads.
  comment: The sharp-tasting salt in Nordic liquorice, also used to help dough ferment. This additive affects none of the app's profiles.

- eNumber: E511
  name: Magnesium chloride
  also: [nigari]
  purpose: Firming agent
  foundIn: Tofu and mineral drinks.
  comment: A salt from sea water that sets tofu. This additive affects none of the app's profiles.

- eNumber: E512
  name: Stannous chloride
  also: [tin chloride]
  purpose: Colour retention agent
  foundIn: White asparagus in jars and tins.
  comment: A tin salt that keeps pale vegetables from darkening. This additive affects none of the app's profiles.

- eNumber: E513
  name: Sulphuric acid
  also: [sulfuric acid]
  purpose: Acid
  foundIn: Used in making starches, sugar and beer.
  comment: A strong acid that ends up as sulphate, which does not act like a sulfite. This additive affects none of the app's profiles.

- eNumber: E514
  name: Sodium sulphates
  also: [sodium sulfates, sodium sulphate, sodium sulfate, sodium hydrogen sulphate, sodium hydrogen sulfate, sodium bisulphate, sodium bisulfate, sodium acid sulphate, sodium acid sulfate]
  purpose: Acidity regulator
  foundIn: Food colours, drinks and chewing gum.
  comment: Mineral salts that adjust acidity or dilute colours. Sulphates do not act like sulfites. This additive affects none of the app's profiles.

- eNumber: E515
  name: Potassium sulphates
  also: [potassium sulfates, potassium sulphate, potassium sulfate, potassium hydrogen sulphate, potassium hydrogen sulfate]
  purpose: Acidity regulator
  foundIn: Salt substitutes and drinks.
  comment: Mineral salts that adjust acidity without sodium. Sulphates do not act like sulfites. This additive affects none of the app's profiles.

- eNumber: E516
  name: Calcium sulphate
  also: [calcium sulfate, gypsum]
  purpose: Firming agent
  foundIn: Tofu, bread, beer and tinned vegetables.
  comment: Purified gypsum, which sets tofu and adds calcium. Sulphates do not act like sulfites. This additive affects none of the app's profiles.

- eNumber: E517
  name: Ammonium sulphate
  also: [ammonium sulfate]
  purpose: Flour treatment agent
  foundIn: Bread and rolls.
  comment: A mineral salt that helps dough to ferment. Sulphates do not act like sulfites. This additive affects none of the app's profiles.

- eNumber: E518
  name: Magnesium sulphate
  also: [magnesium sulfate, Epsom salt, Epsom salts]
  purpose: Firming agent
  foundIn: Bottled water, tofu and beer.
  comment: Epsom salt, used in amounts far below a laxative dose. Sulphates do not act like sulfites. This additive affects none of the app's profiles.

- eNumber: E519
  name: Copper sulphate
  also: [copper sulfate, cupric sulphate, cupric sulfate]
  purpose: Mineral salt
  foundIn: Infant formula and meal replacements.
  comment: A source of the trace mineral copper. Sulphates do not act like sulfites. This additive affects none of the app's profiles.

- eNumber: E520
  name: Aluminium sulphate
  also: [aluminium sulfate, aluminum sulphate]
  purpose: Firming agent
  foundIn: Candied cherries and egg white products.
  comment: A mineral salt that firms candied fruit. Sulphates do not act like sulfites. This additive affects none of the app's profiles.

- eNumber: E521
  name: Aluminium sodium sulphate
  also: [aluminium sodium sulfate, aluminum sodium sulphate, sodium aluminium sulphate, sodium aluminium sulfate, sodium aluminum sulphate, soda alum]
  purpose: Firming agent
  foundIn: American baking powder and candied cherries.
  comment: An alum that firms fruit and acts slowly in baking powder. Sulphates do not act like sulfites. This additive affects none of the app's profiles.

- eNumber: E522
  name: Aluminium potassium sulphate
  also: [aluminium potassium sulfate, aluminum potassium sulphate, potassium aluminium sulphate, potassium aluminium sulfate, potassium aluminum sulphate, potassium alum, alum]
  purpose: Firming agent
  foundIn: Pickles, candied cherries and glass noodles.
  comment: Common alum, which keeps pickles crisp. Sulphates do not act like sulfites. This additive affects none of the app's profiles.

- eNumber: E523
  name: Aluminium ammonium sulphate
  also: [aluminium ammonium sulfate, aluminum ammonium sulphate, ammonium alum]
  purpose: Firming agent
  foundIn: Candied cherries and some pickles.
  comment: An alum used to firm preserved fruit. Sulphates do not act like sulfites. This additive affects none of the app's profiles.

- eNumber: E524
  name: Sodium hydroxide
  also: [caustic soda, lye]
  purpose: Acidity regulator
  foundIn: Pretzels, olives and cocoa.
  comment: The alkali that browns pretzels and takes the bitterness out of olives. This additive affects none of the app's profiles.

- eNumber: E525
  name: Potassium hydroxide
  also: [caustic potash]
  purpose: Acidity regulator
  foundIn: Cocoa, olives and infant formula.
  comment: An alkali used in tiny amounts to lower acidity. This additive affects none of the app's profiles.

- eNumber: E526
  name: Calcium hydroxide
  also: [slaked lime, hydrated lime, pickling lime]
  purpose: Acidity regulator
  foundIn: Corn tortillas, pickles and konjac noodles.
  comment: A mineral alkali made from limestone, with no link to the lime fruit. This additive affects none of the app's profiles.

- eNumber: E527
  name: Ammonium hydroxide
  also: [ammonia solution]
  purpose: Acidity regulator
  foundIn: Cocoa and baked goods.
  comment: Ammonia in water, used in traces to lower acidity. This additive affects none of the app's profiles.

- eNumber: E528
  name: Magnesium hydroxide
  also: []
  purpose: Acidity regulator
  foundIn: Cocoa, tinned vegetables and supplements.
  comment: A mild mineral alkali, also used in indigestion remedies. This additive affects none of the app's profiles.

- eNumber: E529
  name: Calcium oxide
  also: [quicklime]
  purpose: Acidity regulator
  foundIn: Tortillas, bread and sugar refining.
  comment: Burnt limestone, which turns into slaked lime in food. This additive affects none of the app's profiles.

- eNumber: E530
  name: Magnesium oxide
  also: []
  purpose: Anti-caking agent
  foundIn: Cocoa, powders and supplements.
  comment: A white mineral powder that stops clumping and adds magnesium. This additive affects none of the app's profiles.

- eNumber: E534
  name: Iron tartrate
  also: [iron meso-tartrate, ferric tartrate]
  purpose: Anti-caking agent
  foundIn: Table salt and salt substitutes.
  comment: A compound of iron and tartaric acid that keeps salt loose. This additive affects none of the app's profiles.

- eNumber: E535
  name: Sodium ferrocyanide
  also: [yellow prussiate of soda, sodium hexacyanoferrate, sodium hexacyanoferrate II]
  purpose: Anti-caking agent
  foundIn: Table salt.
  comment: A stable iron compound added in traces so that salt pours. This additive affects none of the app's profiles.

- eNumber: E536
  name: Potassium ferrocyanide
  also: [yellow prussiate of potash, potassium hexacyanoferrate]
  purpose: Anti-caking agent
  foundIn: Table salt and salt substitutes.
  comment: A stable iron compound that stops salt crystals from sticking together. This additive affects none of the app's profiles.

- eNumber: E538
  name: Calcium ferrocyanide
  also: []
  purpose: Anti-caking agent
  foundIn: Occasionally in table salt.
  comment: The least used of the iron compounds that keep salt loose. This additive affects none of the app's profiles.

- eNumber: E539
  name: Sodium thiosulphate
  also: [sodium thiosulfate]
  purpose: Antioxidant
  foundIn: Some iodised salt and alcoholic drinks.
  ratings: {sulfites: 2}
  comment: A sulphur salt that can break down into sulfite in sour foods. That matters most to sensitive people with asthma.

- eNumber: E541
  name: Sodium aluminium phosphate
  also: [sodium aluminum phosphate, acidic sodium aluminium phosphate, acidic sodium aluminum phosphate]
  purpose: Raising agent
  foundIn: Sponge cakes, scones, pancake mixes and batters.
  comment: A slow baking acid that works mainly in the heat of the oven. This additive affects none of the app's profiles.

- eNumber: E542
  name: Bone phosphate
  also: [edible bone phosphate]
  purpose: Anti-caking agent
  foundIn: Occasionally in powders and supplements.
  canComeFrom: [pork, beef]
  ratings: {meat: 3}
  comment: A mineral powder made from animal bones, so it always counts as meat. The bones are usually beef or pork.

- eNumber: E551
  name: Silicon dioxide
  also: [silica, amorphous silica, colloidal silicon dioxide]
  purpose: Anti-caking agent
  foundIn: Seasonings, drink powders, coffee whitener and supplements.
  comment: A very fine form of the mineral in sand, which keeps powders dry. This additive affects none of the app's profiles.

- eNumber: E552
  name: Calcium silicate
  also: []
  purpose: Anti-caking agent
  foundIn: Salt, seasonings and baking powder.
  comment: A mineral powder that soaks up moisture and oil. This additive affects none of the app's profiles.

- eNumber: E553a
  name: Magnesium silicate
  also: [magnesium trisilicate, magnesium silicates]
  purpose: Anti-caking agent
  foundIn: Powders, sweets and tablets.
  comment: A manufactured mineral powder that stops sticking. This additive affects none of the app's profiles.

- eNumber: E553b
  name: Talc
  also: [talcum, purified talc]
  purpose: Anti-caking agent
  foundIn: Chewing gum, polished rice, sweets and tablets.
  comment: A soft mineral used as a fine dusting. This additive affects none of the app's profiles.

- eNumber: E554
  name: Sodium aluminium silicate
  also: [sodium aluminum silicate, sodium aluminosilicate, sodium silicoaluminate]
  purpose: Anti-caking agent
  foundIn: Salt, coffee whitener and dried mixes.
  comment: A clay-like powder that keeps dry mixes flowing. This additive affects none of the app's profiles.

- eNumber: E555
  name: Potassium aluminium silicate
  also: [potassium aluminum silicate, mica, mica-based pearlescent pigment]
  purpose: Carrier
  foundIn: Edible glitter, lustre dust and shimmering sweets.
  comment: The mineral mica, which gives decorations a pearly shine. This additive affects none of the app's profiles.

- eNumber: E556
  name: Calcium aluminium silicate
  also: [calcium aluminum silicate, calcium aluminosilicate, aluminium calcium silicate, aluminum calcium silicate]
  purpose: Anti-caking agent
  foundIn: Occasionally in salt and powders.
  comment: A little-used mineral powder that prevents lumps. This additive affects none of the app's profiles.

- eNumber: E558
  name: Bentonite
  also: []
  purpose: Clarifying agent
  foundIn: Used in making wine and fruit juice.
  comment: A clay that clears cloudy drinks and is then filtered out. This additive affects none of the app's profiles.

- eNumber: E559
  name: Aluminium silicate
  also: [aluminum silicate, kaolin]
  purpose: Anti-caking agent
  foundIn: Occasionally in powders and tablets.
  comment: Purified white china clay. This additive affects none of the app's profiles.

- eNumber: E570
  name: Fatty acids
  also: [stearic acid, palmitic acid, oleic acid, myristic acid]
  purpose: Glazing agent
  foundIn: Chewing gum, pressed sweets and supplements.
  canComeFrom: [meat, pork, beef]
  comment: The building blocks of fat, purified for coating and binding. The fat behind it is usually vegetable but can be pork or beef, which a vegetarian mark rules out.

- eNumber: E572
  name: Magnesium stearate (older number)
  also: []
  purpose: Anti-caking agent
  foundIn: Mints, pressed sweets and supplements.
  canComeFrom: [meat, pork, beef]
  comment: An older number for the tablet lubricant now usually labelled E470b. The fat behind it is usually vegetable but can be pork or beef, which a vegetarian mark rules out.

- eNumber: E574
  name: Gluconic acid
  also: []
  purpose: Acidity regulator
  foundIn: Soft drinks, desserts and pickles.
  canComeFrom: [corn]
  comment: A mild acid that also occurs in fruit. It is made from glucose, usually from corn, and is highly purified.

- eNumber: E575
  name: Glucono-delta-lactone
  also: [gluconolactone, GDL, glucono-d-lactone]
  purpose: Acidity regulator
  foundIn: Silken tofu, salami, fresh noodles and baking mixes.
  canComeFrom: [corn]
  comment: A powder that slowly turns sour in water. It is made from glucose, usually from corn, and is highly purified.

- eNumber: E576
  name: Sodium gluconate
  also: []
  purpose: Sequestrant
  foundIn: Reduced-salt foods, desserts and drinks.
  canComeFrom: [corn]
  comment: A salt that binds traces of metal and masks bitterness. It is made from glucose, usually from corn, and is highly purified.

- eNumber: E577
  name: Potassium gluconate
  also: []
  purpose: Sequestrant
  foundIn: Sports drinks and supplements.
  canComeFrom: [corn]
  comment: A mild-tasting source of potassium. It is made from glucose, usually from corn, and is highly purified.

- eNumber: E578
  name: Calcium gluconate
  also: []
  purpose: Firming agent
  foundIn: Fortified drinks, dessert mixes and tinned vegetables.
  canComeFrom: [corn]
  comment: A mild-tasting source of calcium. It is made from glucose, usually from corn, and is highly purified.

- eNumber: E579
  name: Ferrous gluconate
  also: [iron gluconate]
  purpose: Colour retention agent
  foundIn: Black olives and iron supplements.
  canComeFrom: [corn]
  comment: An iron salt that fixes the colour of darkened olives. It is made from glucose, usually from corn, and is highly purified.

- eNumber: E580
  name: Magnesium gluconate
  also: []
  purpose: Acidity regulator
  foundIn: Fortified drinks and supplements.
  canComeFrom: [corn]
  comment: A soluble source of magnesium. It is made from glucose, usually from corn, and is highly purified.

- eNumber: E585
  name: Ferrous lactate
  also: [iron lactate]
  purpose: Colour retention agent
  foundIn: Black olives and iron-fortified foods.
  canComeFrom: [corn]
  comment: An iron salt of lactic acid that keeps olives black. The acid is fermented from sugar, often from corn, and holds no milk protein or lactose.

- eNumber: E586
  name: 4-Hexylresorcinol
  also: [hexylresorcinol]
  purpose: Antioxidant
  foundIn: Fresh and frozen prawns.
  comment: A synthetic dip that prevents black spots on prawns, used in place of sulfites. This additive affects none of the app's profiles.
