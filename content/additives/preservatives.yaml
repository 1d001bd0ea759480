- eNumber: E200
  name: Sorbic acid
  also: []
  purpose: Preservative
  foundIn: Cheese, cakes, dried fruit, dips and wine.
  ratings: {histamine: 1, mastocytosis: 1}
  comment: An acid first found in rowan berries and now made synthetically to stop mould. Sorbates now and then cause hives or flushing, which may matter with histamine intolerance or mastocytosis. The evidence is weak.

- eNumber: E201
  name: Sodium sorbate
  also: []
  purpose: Preservative
  foundIn: Occasionally in cheese, spreads and baked goods.
  ratings: {histamine: 1, mastocytosis: 1}
  comment: The sodium salt of sorbic acid. Sorbates now and then cause hives or flushing, which may matter with histamine intolerance or mastocytosis. The evidence is weak.

- eNumber: E202
  name: Potassium sorbate
  also: [sorbate, sorbates]
  purpose: Preservative
  foundIn: Soft drinks, spreads, dips, cakes, dried fruit and wine.
  ratings: {histamine: 1, mastocytosis: 1}
  comment: The most used salt of sorbic acid, which holds back mould. Sorbates now and then cause hives or flushing, which may matter with histamine intolerance or mastocytosis. The evidence is weak.

- eNumber: E203
  name: Calcium sorbate
  also: []
  purpose: Preservative
  foundIn: Occasionally in cheese and baked goods.
  ratings: {histamine: 1, mastocytosis: 1}
  comment: The calcium salt of sorbic acid. Sorbates now and then cause hives or flushing, which may matter with histamine intolerance or mastocytosis. The evidence is weak.

- eNumber: E210
  name: Benzoic acid
  also: []
  purpose: Preservative
  foundIn: Soft drinks, pickles, sauces and marinated fish.
  ratings: {histamine: 2, mastocytosis: 2, salicylate: 2}
  comment: A preservative that also occurs naturally in cranberries. Histamine and mastocytosis advice lists name benzoates as triggers, and salicylate lists name them as close chemical relatives. The evidence is weak.

- eNumber: E211
  name: Sodium benzoate
  also: [benzoate of soda, benzoate, benzoates]
  purpose: Preservative
  foundIn: Soft drinks, squash, dressings, pickles and sauces.
  ratings: {histamine: 2, mastocytosis: 2, salicylate: 2}
  comment: The most used benzoate, which keeps sour foods from spoiling. Histamine and mastocytosis advice lists name benzoates as triggers, and salicylate lists name them as close chemical relatives. The evidence is weak.

- eNumber: E212
  name: Potassium benzoate
  also: []
  purpose: Preservative
  foundIn: Diet soft drinks, sauces and low-sugar jams.
  ratings: {histamine: 2, mastocytosis: 2, salicylate: 2}
  comment: A benzoate chosen where makers want less sodium. Histamine and mastocytosis advice lists name benzoates as triggers, and salicylate lists name them as close chemical relatives. The evidence is weak.

- eNumber: E213
  name: Calcium benzoate
  also: []
  purpose: Preservative
  foundIn: Fruit drinks, pickles and sauces.
  ratings: {histamine: 2, mastocytosis: 2, salicylate: 2}
  comment: The calcium salt of benzoic acid. Histamine and mastocytosis advice lists name benzoates as triggers, and salicylate lists name them as close chemical relatives. The evidence is weak.

- eNumber: E214
  name: Ethyl p-hydroxybenzoate
  also: [ethylparaben, ethyl paraben, ethyl para-hydroxybenzoate]
  purpose: Preservative
  foundIn: Jelly on pâté, sweets and liquid supplements.
  ratings: {histamine: 2, mastocytosis: 2, salicylate: 2}
  comment: A paraben, one of the benzoate family. Histamine and mastocytosis advice lists name benzoates as triggers, and salicylate lists name them as close chemical relatives. The evidence is weak.

- eNumber: E215
  name: Sodium ethyl p-hydroxybenzoate
  also: [sodium ethylparaben, sodium ethyl para-hydroxybenzoate]
  purpose: Preservative
  foundIn: Coatings of dried meats, snacks and sweets.
  ratings: {histamine: 2, mastocytosis: 2, salicylate: 2}
  comment: A soluble form of ethylparaben, from the benzoate family. Histamine and mastocytosis advice lists name benzoates as triggers, and salicylate lists name them as close chemical relatives. The evidence is weak.

- eNumber: E216
  name: Propyl p-hydroxybenzoate
  also: [propylparaben, propyl paraben, propyl para-hydroxybenzoate]
  purpose: Preservative
  foundIn: Some American tortillas, cakes and food colourings.
  ratings: {histamine: 2, mastocytosis: 2, salicylate: 2}
  comment: A paraben used against mould, from the benzoate family. Histamine and mastocytosis advice lists name benzoates as triggers, and salicylate lists name them as close chemical relatives. The evidence is weak.

- eNumber: E217
  name: Sodium propyl p-hydroxybenzoate
  also: [sodium propylparaben, sodium propyl para-hydroxybenzoate]
  purpose: Preservative
  foundIn: Liquid medicines and supplements.
  ratings: {histamine: 2, mastocytosis: 2, salicylate: 2}
  comment: A soluble form of propylparaben, from the benzoate family. Histamine and mastocytosis advice lists name benzoates as triggers, and salicylate lists name them as close chemical relatives. The evidence is weak.

- eNumber: E218
  name: Methyl p-hydroxybenzoate
  also: [methylparaben, methyl paraben, methyl para-hydroxybenzoate, parabens]
  purpose: Preservative
  foundIn: Sweets, syrups, snacks and liquid supplements.
  ratings: {histamine: 2, mastocytosis: 2, salicylate: 2}
  comment: The most used paraben, from the benzoate family. Histamine and mastocytosis advice lists name benzoates as triggers, and salicylate lists name them as close chemical relatives. The evidence is weak.

- eNumber: E219
  name: Sodium methyl p-hydroxybenzoate
  also: [sodium methylparaben, sodium methyl para-hydroxybenzoate]
  purpose: Preservative
  foundIn: Coatings of dried meats, sweets and liquid supplements.
  ratings: {histamine: 2, mastocytosis: 2, salicylate: 2}
  comment: A soluble form of methylparaben, from the benzoate family. Histamine and mastocytosis advice lists name benzoates as triggers, and salicylate lists name them as close chemical relatives. The evidence is weak.

- eNumber: E220
  name: Sulphur dioxide
  also: [sulfur dioxide, sulfites, sulphites, sulfite, sulphite, sulfiting agents, sulphiting agents, sulfiting agent, sulphiting agent, sulphurous acid, sulfurous acid]
  purpose: Preservative
  foundIn: Wine, cider, dried fruit, squash and vinegar.
  ratings: {sulfites: 3, histamine: 2, mastocytosis: 2}
  comment: The gas behind all the sulfites, used to stop browning and spoilage. Sulfites can set off wheezing, sometimes severe, in sensitive people with asthma. Histamine and mastocytosis advice lists name them too, on weaker evidence.

- eNumber: E221
  name: Sodium sulfite
  also: [sodium sulphite]
  purpose: Preservative
  foundIn: Sausages, burgers, dried fruit and prepared potatoes.
  ratings: {sulfites: 3, histamine: 2, mastocytosis: 2}
  comment: A sulfite salt that keeps food from discolouring. Sulfites can set off wheezing, sometimes severe, in sensitive people with asthma. Histamine and mastocytosis advice lists name them too, on weaker evidence.

- eNumber: E222
  name: Sodium hydrogen sulfite
  also: [sodium hydrogen sulphite, sodium bisulfite, sodium bisulphite, bisulfite, bisulphite, sodium acid sulfite, sodium acid sulphite]
  purpose: Preservative
  foundIn: Instant mash, bottled lemon juice, pickles and prawns.
  ratings: {sulfites: 3, histamine: 2, mastocytosis: 2}
  comment: A sulfite that keeps pale foods pale. Sulfites can set off wheezing, sometimes severe, in sensitive people with asthma. Histamine and mastocytosis advice lists name them too, on weaker evidence.

- eNumber: E223
  name: Sodium metabisulfite
  also: [sodium metabisulphite, metabisulfite, metabisulphite, sodium disulfite, sodium disulphite, sodium pyrosulfite, sodium pyrosulphite, sodium meta-bisulfite, sodium meta-bisulphite]
  purpose: Preservative
  foundIn: Sausages, prawns, squash, biscuits and coconut products.
  ratings: {sulfites: 3, histamine: 2, mastocytosis: 2}
  comment: A widely used sulfite, which also softens biscuit dough. Sulfites can set off wheezing, sometimes severe, in sensitive people with asthma. Histamine and mastocytosis advice lists name them too, on weaker evidence.

- eNumber: E224
  name: Potassium metabisulfite
  also: [potassium metabisulphite, potassium disulfite, potassium disulphite, potassium pyrosulfite, potassium pyrosulphite]
  purpose: Preservative
  foundIn: Wine, cider, Dijon mustard and bottled lemon juice.
  ratings: {sulfites: 3, histamine: 2, mastocytosis: 2}
  comment: The sulfite that winemakers use most. Sulfites can set off wheezing, sometimes severe, in sensitive people with asthma. Histamine and mastocytosis advice lists name them too, on weaker evidence.

- eNumber: E225
  name: Potassium sulfite
  also: [potassium sulphite, calcium disulfite, calcium disulphite]
  purpose: Preservative
  foundIn: Wine, dried fruit and cordials, mainly on Australian labels.
  ratings: {sulfites: 3, histamine: 2, mastocytosis: 2}
  comment: A sulfite salt, whose number some lists give to calcium disulfite instead. Sulfites can set off wheezing, sometimes severe, in sensitive people with asthma. Histamine and mastocytosis advice lists name them too, on weaker evidence.

- eNumber: E226
  name: Calcium sulfite
  also: [calcium sulphite]
  purpose: Preservative
  foundIn: Cider, fruit juices and preserved fruit.
  ratings: {sulfites: 3, histamine: 2, mastocytosis: 2}
  comment: A sulfite that also keeps fruit firm. Sulfites can set off wheezing, sometimes severe, in sensitive people with asthma. Histamine and mastocytosis advice lists name them too, on weaker evidence.

- eNumber: E227
  name: Calcium hydrogen sulfite
  also: [calcium hydrogen sulphite, calcium bisulfite, calcium bisulphite]
  purpose: Preservative
  foundIn: Beer and preserved fruit and vegetables.
  ratings: {sulfites: 3, histamine: 2, mastocytosis: 2}
  comment: A sulfite used as a solution to preserve and firm. Sulfites can set off wheezing, sometimes severe, in sensitive people with asthma. Histamine and mastocytosis advice lists name them too, on weaker evidence.

- eNumber: E228
  name: Potassium hydrogen sulfite
  also: [potassium hydrogen sulphite, potassium bisulfite, potassium bisulphite]
  purpose: Preservative
  foundIn: Wine and fruit preparations.
  ratings: {sulfites: 3, histamine: 2, mastocytosis: 2}
  comment: A liquid sulfite used mostly in winemaking. Sulfites can set off wheezing, sometimes severe, in sensitive people with asthma. Histamine and mastocytosis advice lists name them too, on weaker evidence.

- eNumber: E230
  name: Biphenyl
  also: [diphenyl]
  purpose: Preservative
  foundIn: Occasionally on citrus peel and fruit wrappers.
  comment: A synthetic mould inhibitor for the outside of citrus fruit. This additive affects none of the app's profiles.

- eNumber: E231
  name: Orthophenyl phenol
  also: [orthophenylphenol, ortho-phenylphenol, 2-phenylphenol]
  purpose: Preservative
  foundIn: The peel of citrus fruit.
  comment: A fungicide put on citrus peel after harvest. This additive affects none of the app's profiles.

- eNumber: E232
  name: Sodium orthophenyl phenol
  also: [sodium orthophenylphenate, sodium o-phenylphenate]
  purpose: Preservative
  foundIn: The peel of citrus fruit.
  comment: A water-soluble fungicide used in the wash for citrus fruit. This additive affects none of the app's profiles.

- eNumber: E233
  name: Thiabendazole
  also: []
  purpose: Preservative
  foundIn: The peel of citrus fruit and bananas.
  comment: A fungicide that keeps fruit skins from going mouldy in transit. This additive affects none of the app's profiles.

- eNumber: E234
  name: Nisin
  also: [nisin preparation]
  purpose: Preservative
  foundIn: Processed cheese, clotted cream, puddings and liquid egg.
  canComeFrom: [dairy]
  comment: A small protein made by bacteria. They are sometimes grown on milk, and the preparation can then hold milk solids.

- eNumber: E235
  name: Natamycin
  also: [pimaricin]
  purpose: Preservative
  foundIn: Cheese rind, grated cheese and the skin of dried sausages.
  canComeFrom: [dairy]
  comment: A mould inhibitor made by fermentation. It is often blended with lactose from milk, in amounts too small to matter for lactose intolerance.

- eNumber: E236
  name: Formic acid
  also: []
  purpose: Preservative
  foundIn: Occasionally in fruit concentrates, sauces and drinks.
  comment: The sharp acid of ants and nettles, made synthetically. This additive affects none of the app's profiles.

- eNumber: E239
  name: Hexamethylene tetramine
  also: [hexamine, hexamethylenetetramine]
  purpose: Preservative
  foundIn: Provolone cheese.
  comment: A synthetic preservative that stops bacteria from splitting cheese as it ripens. This additive affects none of the app's profiles.

- eNumber: E242
  name: Dimethyl dicarbonate
  also: [DMDC]
  purpose: Preservative
  foundIn: Soft drinks, iced tea and wine.
  comment: A sterilising agent added at bottling, which soon breaks down in the drink. This additive affects none of the app's profiles.

- eNumber: E243
  name: Ethyl lauroyl arginate
  also: [lauric arginate, lauramide arginine ethyl ester]
  purpose: Preservative
  foundIn: Cooked sliced meats.
  comment: An antibacterial made from the amino acid arginine and a plant fatty acid. This additive affects none of the app's profiles.

- eNumber: E246
  name: Glycolipids
  also: []
  purpose: Preservative
  foundIn: Soft drinks and alcohol-free beer.
  comment: Compounds of sugar and fat, made by fermentation with a jelly fungus, that keep drinks from spoiling. This additive affects none of the app's profiles.

- eNumber: E249
  name: Potassium nitrite
  also: []
  purpose: Preservative
  foundIn: Bacon, ham and cured sausages.
  ratings: {histamine: 1, mastocytosis: 1}
  comment: A curing salt that holds back bacteria. Some histamine and mastocytosis advice lists name it, on weak evidence. The amines in the cured food itself usually matter more.

- eNumber: E250
  name: Sodium nitrite
  also: [nitrite, nitrites, nitrite curing salt]
  purpose: Preservative
  foundIn: Bacon, ham, hot dogs, corned beef and pâté.
  ratings: {histamine: 1, mastocytosis: 1}
  comment: The usual curing salt, which keeps ham and bacon pink. Some histamine and mastocytosis advice lists name it, on weak evidence. The amines in the cured food itself usually matter more.

- eNumber: E251
  name: Sodium nitrate
  also: [nitrates, Chile saltpetre]
  purpose: Preservative
  foundIn: Salami, dry-cured ham and some Dutch cheeses.
  ratings: {histamine: 1, mastocytosis: 1}
  comment: A curing salt that slowly turns into nitrite. Some histamine and mastocytosis advice lists name it, on weak evidence. The amines in the cured food itself usually matter more.

- eNumber: E252
  name: Potassium nitrate
  also: [saltpetre, saltpeter]
  purpose: Preservative
  foundIn: Salami, bacon, dry-cured ham and salt beef.
  ratings: {histamine: 1, mastocytosis: 1}
  comment: The traditional salt for long, slow cures. Some histamine and mastocytosis advice lists name it, on weak evidence. The amines in the cured food itself usually matter more.

- eNumber: E260
  name: Acetic acid
  also: [glacial acetic acid, ethanoic acid]
  purpose: Acid
  foundIn: Pickles, sauces, chutney, bread and crisps.
  comment: The pure acid of vinegar, without the by-products of fermentation that vinegar carries. This additive affects none of the app's profiles.

- eNumber: E261
  name: Potassium acetates
  also: [potassium acetate, potassium diacetate]
  purpose: Acidity regulator
  foundIn: Cooked meats, pickles and sauces.
  comment: Potassium salts of the acid in vinegar. This additive affects none of the app's profiles.

- eNumber: E262
  name: Sodium acetates
  also: [sodium acetate, sodium diacetate, sodium hydrogen acetate]
  purpose: Preservative
  foundIn: Salt and vinegar crisps, bread and cooked meats.
  comment: Dry salts of acetic acid that taste of vinegar and slow spoilage. This additive affects none of the app's profiles.

- eNumber: E263
  name: Calcium acetate
  also: []
  purpose: Preservative
  foundIn: Bread, dessert mixes and pie fillings.
  comment: A calcium salt of acetic acid that keeps bread from turning ropy. This additive affects none of the app's profiles.

- eNumber: E264
  name: Ammonium acetate
  also: []
  purpose: Acidity regulator
  foundIn: Occasionally in sauces and pickles.
  comment: A salt of ammonia and acetic acid that steadies acidity. This additive affects none of the app's profiles.

- eNumber: E267
  name: Buffered vinegar
  also: []
  purpose: Preservative
  foundIn: Cooked meats, ready meals and sauces.
  canComeFrom: [corn]
  ratings: {histamine: 1, mastocytosis: 1}
  comment: Vinegar with its sourness partly neutralised, often distilled from corn. Histamine and mastocytosis advice lists name vinegar, though the evidence against the distilled kind is weak.

- eNumber: E270
  name: Lactic acid
  also: [L-lactic acid]
  purpose: Acid
  foundIn: Olives, pickles, sweets, dressings and soft drinks.
  canComeFrom: [corn]
  comment: Made by fermenting sugar from corn, beet or cane. Despite its name, it holds no milk protein or lactose.

- eNumber: E280
  name: Propionic acid
  also: []
  purpose: Preservative
  foundIn: Sliced bread, wraps and cakes.
  comment: A mould inhibitor that gut bacteria also make, produced synthetically for baking. This additive affects none of the app's profiles.

- eNumber: E281
  name: Sodium propionate
  also: []
  purpose: Preservative
  foundIn: Cakes, wraps and pastries.
  comment: A salt of propionic acid that keeps mould off cakes. This additive affects none of the app's profiles.

- eNumber: E282
  name: Calcium propionate
  also: [calcium propanoate]
  purpose: Preservative
  foundIn: Sliced bread, rolls, wraps and crumpets.
  comment: The usual mould inhibitor in packaged bread. This additive affects none of the app's profiles.

- eNumber: E283
  name: Potassium propionate
  also: []
  purpose: Preservative
  foundIn: Packaged bread and cakes.
  comment: A less common salt of propionic acid, used against mould. This additive affects none of the app's profiles.

- eNumber: E284
  name: Boric acid
  also: []
  purpose: Preservative
  foundIn: Caviar.
  comment: A mineral acid that preserves sturgeon roe. This additive affects none of the app's profiles.

- eNumber: E285
  name: Sodium tetraborate
  also: [borax]
  purpose: Preservative
  foundIn: Caviar.
  comment: A boron salt that keeps caviar firm and fresh. This additive affects none of the app's profiles.

- eNumber: E290
  name: Carbon dioxide
  also: [carbonic acid]
  purpose: Packaging gas
  foundIn: Fizzy drinks and packs of chilled food.
  comment: The gas that makes drinks fizz, which can leave anyone briefly bloated. This additive affects none of the app's profiles.

- eNumber: E296
  name: Malic acid
  also: [DL-malic acid, L-malic acid]
  purpose: Acid
  foundIn: Sour sweets, soft drinks, squash and jams.
  comment: The tart acid of apples, usually made synthetically and free of the fruit's sugars. This additive affects none of the app's profiles.

- eNumber: E297
  name: Fumaric acid
  also: []
  purpose: Acid
  foundIn: Tortillas, sour sweets, drink powders and jellies.
  comment: A strongly sour synthetic acid that stays dry in powders. This additive affects none of the app's profiles.
