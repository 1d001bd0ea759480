# The words allowed after `is`: what a single or transformed food comes from.
plant: { allergens: [] }
fungus: { allergens: [] }
alga: { allergens: [] }
mineral: { allergens: [] }
microbe: { allergens: [] }
synthetic: { allergens: [] }
other animal: { allergens: [] }
distilled: { allergens: [] }
wheat: { allergens: [wheat, gluten], comment: "Comes from a kind of wheat, so it holds gluten and the other wheat proteins." }
refined wheat: { allergens: [wheat], comment: "Comes from wheat. Refining removes nearly all the gluten, but traces of wheat protein can remain." }
gluten grain: { allergens: [gluten], comment: "Comes from a gluten grain: wheat, barley or rye." }
barley: { allergens: [gluten], comment: "Comes from barley, one of the gluten grains." }
rye: { allergens: [gluten], comment: "Comes from rye, one of the gluten grains." }
soy: { allergens: [soy], comment: Comes from soya beans. }
corn: { allergens: [corn], comment: Comes from corn (maize). }
yeast: { allergens: [yeast], comment: "Made from or fermented with yeast, some of which stays in it." }
sulfites: { allergens: [sulfites], comment: Sulfites are added or form as it is made. }
milk: { allergens: [dairy], comment: "Comes from animal milk, so it holds milk protein whatever its lactose content." }
egg: { allergens: [egg], comment: "Comes from birds' eggs, so it holds egg protein." }
fish: { allergens: [fish], comment: "Comes from fish, and cooking does not remove its allergens." }
meat: { allergens: [meat], comment: Comes from a slaughtered animal. }
poultry: { allergens: [meat], comment: "Comes from a bird, and this profile counts poultry as meat." }
pork: { allergens: [pork, meat], comment: Comes from pigs. }
beef: { allergens: [beef, meat], comment: Comes from cattle or their close relatives. }
honey: { allergens: [honey], comment: Made by bees. }
tree nut: { allergens: [treeNuts], comment: "A tree nut, or made from one." }
nightshade: { allergens: [nightshades], comment: Comes from a plant of the nightshade family. }
peanut: { allergens: [peanuts], comment: Comes from the peanut plant. }
sesame: { allergens: [sesame], comment: Comes from the sesame plant. }
crustacean: { allergens: [crustaceans], comment: "A crustacean, or made from one." }
mollusc: { allergens: [molluscs], comment: "A mollusc, or made from one." }
celery: { allergens: [celery], comment: "Comes from the celery plant, whose stalk, root, leaf and seed all count." }
mustard: { allergens: [mustard], comment: "Comes from the mustard plant, whose seed, leaf and oil all count." }
lupin: { allergens: [lupin], comment: Comes from lupin beans. }
