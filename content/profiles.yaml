# In the order shown. Ids are permanent: users' settings and overrides are keyed by them.
fodmap: { group: fodmap, name: FODMAPs, description: "The whole low FODMAP diet, for IBS." }
fructose: { group: fodmap, name: Fructose, description: "For fructose malabsorption. Not for hereditary fructose intolerance." }
lactose: { group: fodmap, name: Lactose, description: "The sugar in milk. For a milk allergy, choose Dairy." }
sorbitol: { group: fodmap, name: Sorbitol, description: "A sugar alcohol in stone fruit, pears and sugar-free sweets." }
mannitol: { group: fodmap, name: Mannitol, description: "A sugar alcohol in mushrooms, cauliflower and celery." }
fructans: { group: fodmap, name: Fructans, description: "Fibres in onion, garlic, wheat and rye." }
galactans: { group: fodmap, name: Galactans, description: "GOS, the fibres in beans, lentils and some nuts." }
histamine: { group: histamine, name: Histamine, description: "Amines in aged and fermented food, liberators and DAO inhibitors." }
mastocytosis: { group: histamine, name: Mastocytosis, description: "Weighs alcohol and histamine liberators more heavily." }
salicylate: { group: other, name: Salicylate, description: "Aspirin's natural relatives in fruit, herbs and spices." }
oxalate: { group: other, name: Oxalate, description: "For a low-oxalate diet, as with kidney stones." }
nickel: { group: other, name: Nickel, description: "For a nickel allergy that also reacts to food." }
gluten: { group: other, name: Gluten, description: "Wheat, barley and rye, for coeliac disease or gluten sensitivity." }
wheat: { group: allergen, name: Wheat, description: "Including spelt, durum and semolina." }
soy: { group: allergen, name: Soy, description: "Soya beans, tofu, soy sauce and soya lecithin." }
corn: { group: allergen, name: Corn, description: "Maize, and its starch and syrups." }
yeast: { group: allergen, name: Yeast, description: "Baker's and brewer's yeast, and yeast extract." }
sulfites: { group: allergen, name: Sulfites, description: "Preservatives in wine, dried fruit and sausages." }
dairy: { group: allergen, name: Dairy, description: "Milk protein from any animal, even when lactose-free." }
egg: { group: allergen, name: Egg, description: "White and yolk, from any bird." }
fish: { group: allergen, name: Fish, description: "Including roe, fish sauce and anchovy." }
meat: { group: allergen, name: Meat, description: "All meat and poultry, with stock and gelatine. The choice for alpha-gal." }
pork: { group: allergen, name: Pork, description: "Including ham, bacon, lard and gelatine." }
beef: { group: allergen, name: Beef, description: "Including veal, suet and gelatine." }
honey: { group: allergen, name: Honey, description: "Honey and other bee products." }
treeNuts: { group: allergen, name: Tree nuts, description: "Almonds, cashews, walnuts and others. Peanuts are separate." }
nightshades: { group: allergen, name: Nightshades, description: "Tomato, potato, peppers, chilli and aubergine." }
peanuts: { group: allergen, name: Peanuts, description: "Including peanut butter, satay and groundnut oil." }
sesame: { group: allergen, name: Sesame, description: "Seeds, oil, tahini and hummus." }
crustaceans: { group: allergen, name: Crustaceans, description: "Prawns, crab, lobster and shrimp paste." }
molluscs: { group: allergen, name: Molluscs, description: "Mussels, squid, snails and oyster sauce." }
celery: { group: allergen, name: Celery, description: "Stalk, root and seed, often hidden in stock." }
mustard: { group: allergen, name: Mustard, description: "Seeds and leaves, often hidden in dressings." }
lupin: { group: allergen, name: Lupin, description: "A bean whose flour is used in some baking." }
