tomato soup:
  id: 26001
  also: [tomato and basil soup]
  portion: 300 g, 1 bowl
  roles: soup
  made: { canned tomato: 50, vegetable stock: 39, onion: 7, olive oil: 2, sugar: 1, garlic: 0.5 }
  often: { cream: 5, wheat flour: 1.5, cornflour: 1, basil: 0.5 }
  rows: { bls: X446643, cofid: 17-636, nickel: soup-tomato-canned-condensed-prepared-with-water }
  tips:
    gluten wheat: Canned tomato soup is often thickened with wheat flour. Chilled cartons more often go without.
cream of tomato soup:
  id: 26002
  also: [tomato bisque]
  portion: 300 g, 1 bowl
  wiki: Tomato soup
  roles: soup
  made: { canned tomato: 50, water: 27, milk: 10, cream: 5, onion: 4, sugar: 2.5, vegetable oil: 1.5 }
  often: { wheat flour: 2, cornflour: 2, vegetable stock: 20, garlic: 0.3 }
  rows: { cofid: 17-652, oxalate: soup-tomato-canned-prepared-with-1-2-water-1-2-milk-2023 = 1 x 174546/1 }
chicken soup:
  id: 26003
  also: [chicken and vegetable soup]
  portion: 300 g, 1 bowl
  roles: soup
  made: { chicken stock: 68, chicken: 14, carrot: 8, onion: 6, celery: 4 }
  often: { leek: 4, peeled potato: 8, cornflour: 1, garlic: 0.3 }
  rows: { bls: X4A1020 }
  tips:
    histamine: Amines build up in leftovers. Make it with fresh chicken and freeze spare portions straight away.
chicken noodle soup:
  id: 26004
  also: [rosół]
  portion: 300 g, 1 bowl
  wiki: Chicken soup
  roles: soup
  made: { chicken stock: 66, egg pasta: 15, chicken: 8, carrot: 5, onion: 3, celery: 3 }
  often: { cornflour: 1, yeast extract: 0.3, soya protein: 0.3, garlic: 0.3 }
  rows: { bls: X452263, nickel: soup-chicken-noodle-canned-condensed-prepared-with-water }
cream of chicken soup:
  id: 26005
  portion: 300 g, 1 bowl
  wiki: Chicken soup
  roles: soup
  made: { chicken stock: 68, milk: 10, chicken: 8, cream: 6, wheat flour: 3, onion: 3, butter: 2 }
  often: { cornflour: 2, yeast extract: 0.3 }
  rows: { bls: X458143, cofid: 17-695 }
  ignore:
    cofid fructose: The table gives next to no glucose, though the onion in this dish holds more glucose than fructose, so the excess is not real.
mushroom soup:
  id: 26006
  also: [cream of mushroom soup]
  portion: 300 g, 1 bowl
  wiki: Cream of mushroom soup
  roles: soup
  made: { vegetable stock: 52, mushroom: 22, milk: 10, cream: 7, onion: 5, butter: 2, wheat flour: 2 }
  often: { chicken stock: 30, cornflour: 1.5, garlic: 0.4 }
  rows: { bls: X448153, cofid: 17-635, nickel: soup-cream-of-mushroom-canned-condensed-prepared-with-water, oxalate: soup-cream-of-mushroom-canned-2-milk-added-2023 = 1 x 174540/1 }
  ignore:
    cofid fructose: The excess over glucose is no larger than the table's rounding, and the usual ingredients hold more glucose than fructose.
  tips:
    mannitol: Most of the mannitol comes from the mushrooms. Oyster mushrooms make a gentler soup.
vegetable soup:
  id: 26007
  also: [veggie soup]
  portion: 300 g, 1 bowl
  roles: soup
  made: { vegetable stock: 58, peeled potato: 12, carrot: 10, onion: 6, leek: 4, celery: 4, peas: 4, vegetable oil: 2 }
  often: { canned tomato: 8, cornflour: 1, wheat flour: 1, butter: 1, chicken stock: 30 }
  rows: { bls: X416713, nickel: soup-vegetable-canned-ready-to-serve }
  tips:
    fodmap fructans: Nearly all bought soups start with onion. At home, use leek leaves and an onion-free stock.
minestrone:
  id: 26008
  also: [minestrone soup]
  portion: 300 g, 1 bowl
  roles: soup
  made: { vegetable stock: 45, canned tomato: 17, canned white beans: 8, pasta: 8, carrot: 6, onion: 5, cabbage: 5, celery: 4, olive oil: 1.5, garlic: 0.5 }
  often: { Parmesan: 1.5, pancetta: 2, courgette: 5 }
  rows: { bls: X425163 }
  tips:
    meat pork: It looks meat-free, but often starts with pancetta or a Parmesan rind.
French onion soup:
  id: 26009
  also: [onion soup, soupe à l'oignon]
  portion: 300 g, 1 bowl
  roles: soup
  made: { beef stock: 58, onion: 35, baguette: 7, Gruyère: 6, butter: 3 }
  often: { white wine: 6, wheat flour: 1, garlic: 0.4 }
  rows: { bls: X425543 }
  tips:
    meat beef: The broth is nearly always beef stock, even when the menu names no meat.
leek and potato soup:
  id: 26010
  also: [vichyssoise, leek soup]
  portion: 300 g, 1 bowl
  wiki: Leek soup
  roles: soup
  made: { vegetable stock: 46, peeled potato: 22, leek: 20, onion: 5, cream: 5, butter: 2 }
  often: { milk: 12, chicken stock: 40, cornflour: 1 }
  rows: { bls: X444313 }
  tips:
    fructans: At home, use only the dark green leek leaves and leave out the onion.
potato soup:
  id: 26011
  also: [cream of potato soup, Kartoffelsuppe]
  portion: 300 g, 1 bowl
  wiki: List of soups
  roles: soup
  made: { vegetable stock: 50, peeled potato: 33, onion: 6, cream: 5, carrot: 4, butter: 2 }
  often: { milk: 15, bacon: 3, wheat flour: 2, leek: 4 }
  rows: { bls: X449023, nickel: soup-cream-of-potato-canned-condensed-prepared-with-water }
pea soup:
  id: 26012
  also: [pea and mint soup, green pea soup]
  portion: 300 g, 1 bowl
  roles: soup
  made: { vegetable stock: 54, peas: 38, onion: 6, vegetable oil: 2 }
  often: { cream: 4, butter: 1, mint: 0.5, chicken stock: 40 }
  rows: { bls: X4A6010 }
pea and ham soup:
  id: 26013
  also: [split pea soup, erwtensoep, ärtsoppa]
  portion: 300 g, 1 bowl
  wiki: Pea soup
  roles: soup
  made: { pork stock: 48, split peas: 32, ham: 8, onion: 5, carrot: 4, celery: 3 }
  often: { butter: 1 }
  rows: { bls: X464753 }
lentil soup:
  id: 26014
  also: [lentil and vegetable soup]
  portion: 300 g, 1 bowl
  roles: soup
  made: { vegetable stock: 52, red lentils: 30, carrot: 7, onion: 6, celery: 3, vegetable oil: 1.5, garlic: 0.5 }
  often: { canned tomato: 8, bacon: 3, butter: 1 }
  rows: { bls: X462513, oxalate: soup-lentil-2023 = 0.5 x 41603010/1 }
  tips:
    galactans: Rinsed canned lentils hold fewer galactans than dried ones cooked in the soup.
pumpkin soup:
  id: 26015
  portion: 300 g, 1 bowl
  wiki: Squash soup
  roles: soup
  made: { pumpkin: 50, vegetable stock: 40, onion: 7, vegetable oil: 2, garlic: 0.5 }
  often: { cream: 6, butter: 1, chicken stock: 35, peeled potato: 8 }
  rows: { bls: X445863 }
  tips:
    dairy lactose: Cream is often blended in as well as swirled on top, so ask about both.
butternut squash soup:
  id: 26016
  also: [squash soup, butternut soup]
  portion: 300 g, 1 bowl
  wiki: Squash soup
  roles: soup
  made: { butternut squash: 45, vegetable stock: 42, onion: 7, carrot: 4, vegetable oil: 2 }
  often: { cream: 5, butter: 1, garlic: 0.5, chicken stock: 35, red chilli: 0.3 }
carrot and coriander soup:
  id: 26017
  also: [carrot soup]
  portion: 300 g, 1 bowl
  wiki: Carrot soup
  roles: soup
  made: { vegetable stock: 54, carrot: 36, onion: 7, vegetable oil: 2, fresh coriander: 0.7, ground coriander: 0.2 }
  often: { cream: 4, peeled potato: 7, garlic: 0.3, cornflour: 1 }
  rows: { cofid: 17-634 }
  tips:
    fructans: This soup works well without onion. Use leek leaves and an onion-free stock.
broccoli and Stilton soup:
  id: 26018
  portion: 300 g, 1 bowl
  wiki: Cream of broccoli soup
  roles: soup
  made: { vegetable stock: 48, broccoli: 25, milk: 10, onion: 6, Stilton: 5, peeled potato: 5, butter: 1 }
  often: { cream: 3, cornflour: 1, wheat flour: 1 }
  rows: { cofid: 17-637 }
broccoli Cheddar soup:
  id: 26019
  also: [broccoli cheese soup]
  portion: 300 g, 1 bowl
  wiki: Cream of broccoli soup
  roles: soup
  made: { chicken stock: 34, milk: 25, broccoli: 18, Cheddar: 10, onion: 4, carrot: 4, wheat flour: 2.5, butter: 2.5 }
  often: { cream: 5, cornflour: 1, Dijon mustard: 0.3, paprika: 0.1 }
  rows: { nickel: soup-broccoli-cheese-canned-condensed-prepared-with-water }
cauliflower soup:
  id: 26020
  also: [cream of cauliflower soup]
  portion: 300 g, 1 bowl
  wiki: List of soups
  roles: soup
  made: { vegetable stock: 48, cauliflower: 38, onion: 6, cream: 6, butter: 2 }
  often: { milk: 12, wheat flour: 2, peeled potato: 6, chicken stock: 40 }
  rows: { bls: X443063 }
asparagus soup:
  id: 26021
  also: [cream of asparagus soup, Spargelsuppe]
  portion: 300 g, 1 bowl
  wiki: Cream of asparagus soup
  roles: soup
  made: { vegetable stock: 55, asparagus: 30, cream: 7, onion: 4, butter: 2, wheat flour: 2 }
  often: { chicken stock: 45, egg yolk: 1, white wine: 3, cornflour: 1 }
  rows: { bls: X444453 }
celery soup:
  id: 26022
  also: [cream of celery soup]
  portion: 300 g, 1 bowl
  wiki: List of soups
  roles: soup
  made: { vegetable stock: 46, celery: 32, peeled potato: 8, onion: 6, cream: 6, butter: 2 }
  often: { milk: 10, wheat flour: 2, cornflour: 1, chicken stock: 40 }
borscht:
  id: 26023
  also: [beetroot soup, borsch, barszcz]
  portion: 350 g, 1 bowl
  roles: soup
  made: { water: 48, beetroot: 20, cabbage: 10, peeled potato: 10, onion: 5, carrot: 4, tomato paste: 2, vegetable oil: 1 }
  often: { beef stock: 48, beef: 8, pork: 6, sour cream: 5, garlic: 0.5, vinegar: 0.7 }
  rows: { bls: X469033 }
  tips:
    meat beef pork: Borscht is usually made on meat stock even when no meat shows. Ask for a Lenten or vegan version.
cold beetroot soup:
  id: 26024
  also: [šaltibarščiai, chłodnik, cold borscht]
  portion: 350 g, 1 bowl
  wiki: Cold beet soup
  roles: soup
  made: { kefir: 58, beetroot: 20, cucumber: 12, egg: 7, spring onion: 2, dill: 1 }
  often: { sour cream: 5, peeled potato: 20, vinegar: 0.5 }
  tips:
    lactose: Lactose-free kefir works just as well here.
gazpacho:
  id: 26025
  portion: 250 g, 1 bowl
  roles: soup
  made: { tomato: 64, cucumber: 12, green pepper: 8, water: 6, onion: 4, olive oil: 4, red wine vinegar: 1.5, garlic: 0.5 }
  often: { white bread: 5 }
  rows: { bls: X469460, ciqual: 25967 }
  tips:
    gluten wheat: Traditional gazpacho has stale bread blended in. Many cartons leave it out.
bouillabaisse:
  id: 26026
  also: [soupe de poisson]
  portion: 400 g, 1 bowl
  roles: soup
  made: { fish stock: 42, white fish: 30, tomato: 12, onion: 5, fennel: 4, leek: 3, olive oil: 3, garlic: 0.7, saffron: 0.02 }
  often: { mussels: 7, prawns: 6, white wine: 5, aioli: 3, baguette: 5 }
  rows: { bls: X459033 }
fish soup:
  id: 26027
  also: [ukha]
  portion: 350 g, 1 bowl
  roles: soup
  made: { fish stock: 58, white fish: 20, peeled potato: 12, onion: 5, carrot: 5 }
  often: { cream: 6, white wine: 3, prawns: 4, tomato: 6 }
salmon soup:
  id: 26028
  also: [lohikeitto]
  portion: 350 g, 1 bowl
  wiki: Lohikeitto
  roles: soup
  made: { fish stock: 42, salmon: 19, peeled potato: 19, cream: 10, leek: 5, carrot: 4, butter: 1, dill: 0.5 }
  often: { onion: 4 }
Cullen skink:
  id: 26029
  also: [smoked haddock chowder]
  portion: 300 g, 1 bowl
  roles: soup
  made: { milk: 45, peeled potato: 22, smoked haddock: 17, water: 8, onion: 6, butter: 2 }
  often: { cream: 6, leek: 4, cornflour: 1, fish stock: 10 }
clam chowder:
  id: 26030
  also: [New England clam chowder]
  portion: 300 g, 1 bowl
  roles: soup
  made: { milk: 30, water: 20, peeled potato: 18, clams: 11, cream: 8, onion: 5, celery: 3, wheat flour: 3, butter: 2 }
  often: { bacon: 3, fish stock: 15, cornflour: 1, soya oil: 1 }
  rows: { nickel: soup-clam-chowder-new-england-canned-ready-to-serve, oxalate: chowder-clam-canned-rts-2023 = 1 x 174062/1 }
  tips:
    pork meat: Chowder often starts with bacon or salt pork.
seafood chowder:
  id: 26031
  portion: 350 g, 1 bowl
  wiki: Chowder
  roles: soup
  made: { milk: 28, fish stock: 20, peeled potato: 15, white fish: 12, cream: 7, prawns: 5, mussels: 4, onion: 5, wheat flour: 2, butter: 2 }
  often: { bacon: 2, white wine: 3, smoked haddock: 5, sweetcorn: 4 }
corn chowder:
  id: 26032
  also: [sweetcorn chowder]
  portion: 300 g, 1 bowl
  roles: soup
  made: { vegetable stock: 27, milk: 24, sweetcorn: 23, peeled potato: 13, onion: 6, cream: 5, butter: 2 }
  often: { wheat flour: 2, bacon: 3, chicken stock: 25 }
lobster bisque:
  id: 26033
  also: [crab bisque, prawn bisque, bisque]
  portion: 250 g, 1 bowl
  wiki: Bisque (food)
  roles: soup
  made: { fish stock: 55, cream: 12, lobster: 10, white wine: 7, onion: 5, carrot: 3, celery: 3, butter: 3, tomato paste: 2 }
  often: { wheat flour: 2, brandy: 1.5, garlic: 0.3 }
  rows: { bls: X459263 }
  tips:
    crustaceans: The shells are simmered in the soup, so even a smooth bisque carries their allergens.
oxtail soup:
  id: 26034
  portion: 300 g, 1 bowl
  roles: soup
  made: { beef stock: 74, oxtail: 10, onion: 5, carrot: 5, wheat flour: 3, tomato paste: 2, vegetable oil: 1 }
  often: { sherry: 2, cornflour: 1, yeast extract: 0.3, butter: 1 }
  rows: { bls: X456743 }
beef and vegetable soup:
  id: 26035
  also: [beef soup]
  portion: 300 g, 1 bowl
  wiki: Vegetable soup
  roles: soup
  made: { beef stock: 56, beef: 10, peeled potato: 10, canned tomato: 9, carrot: 7, onion: 5, celery: 3 }
  often: { peas: 3, pearl barley: 5, sweetcorn: 3, garlic: 0.3 }
  rows: { bls: X462063, nickel: soup-vegetable-beef-canned-ready-to-serve }
Scotch broth:
  id: 26036
  portion: 300 g, 1 bowl
  roles: soup
  made: { water: 50, pearl barley: 13, lamb: 9, carrot: 7, swede: 6, split peas: 6, onion: 5, leek: 4 }
  often: { celery: 3, stock cube: 1, peeled potato: 5 }
  rows: { cofid: 17-835 }
  tips:
    gluten: The gluten comes from pearl barley. Brown rice can take its place at home.
cock-a-leekie:
  id: 26037
  also: [cock-a-leekie soup]
  portion: 300 g, 1 bowl
  wiki: Cock-a-leekie soup
  roles: soup
  made: { chicken stock: 62, leek: 17, chicken: 13, white rice: 5, carrot: 3 }
  often: { prune: 3, pearl barley: 5, onion: 4 }
mulligatawny:
  id: 26038
  also: [mulligatawny soup]
  portion: 300 g, 1 bowl
  roles: soup
  made: { chicken stock: 58, red lentils: 12, onion: 7, carrot: 6, apple: 6, white rice: 6, tomato paste: 2, butter: 1.5, curry powder: 1, garlic: 0.5 }
  often: { beef: 4, wheat flour: 2, coconut milk: 6, cornflour: 1 }
  rows: { cofid: 17-813 }
  estimates:
    galactans: 1 The lentils cook in the soup, so none of their galactans drain away.
goulash soup:
  id: 26039
  also: [gulyás, Gulaschsuppe]
  portion: 350 g, 1 bowl
  wiki: Goulash
  roles: soup
  made: { water: 46, beef: 18, peeled potato: 15, onion: 9, red pepper: 5, tomato: 4, vegetable oil: 1.5, paprika: 1, garlic: 0.4, caraway seeds: 0.1 }
  often: { beef stock: 40, lard: 1.5, wheat flour: 1.5, egg pasta: 4 }
  rows: { bls: X456133, cofid: 17-796 }
solyanka:
  id: 26040
  also: [soljanka]
  portion: 350 g, 1 bowl
  roles: soup
  made: { beef stock: 62, beef: 9, kielbasa: 7, ham: 5, fermented cucumber: 7, onion: 6, tomato paste: 2, black olives: 2 }
  often: { sour cream: 5, lemon: 1, capers: 1 }
cabbage soup:
  id: 26041
  also: [shchi]
  portion: 350 g, 1 bowl
  roles: soup
  made: { water: 50, cabbage: 25, peeled potato: 12, onion: 6, carrot: 5, vegetable oil: 2 }
  often: { beef stock: 45, pork: 6, sauerkraut: 12, sour cream: 4, tomato paste: 1.5 }
żurek:
  id: 26042
  also: [sour rye soup, white borscht]
  portion: 350 g, 1 bowl
  wiki: West Slavic fermented cereal soups
  roles: soup
  made: { pork stock: 65, kielbasa: 14, egg: 8, rye flour: 5, onion: 4, bacon: 3, garlic: 0.6, marjoram: 0.1 }
  often: { peeled potato: 12, sour cream: 5, horseradish: 0.7 }
  traits: [fermented]
matzo ball soup:
  id: 26043
  also: [kneidlach soup]
  portion: 350 g, 1 bowl
  wiki: Matzo ball
  roles: soup
  made: { chicken stock: 75, egg: 8, matzo: 7, carrot: 5, onion: 3, chicken fat: 2 }
  often: { chicken: 7, dill: 0.3 }
avgolemono:
  id: 26044
  also: [Greek lemon chicken soup]
  portion: 300 g, 1 bowl
  roles: soup
  made: { chicken stock: 66, white rice: 12, chicken: 10, egg: 8, lemon juice: 4 }
  often: { pasta: 10, onion: 4 }
bean soup:
  id: 26045
  also: [white bean soup, fasolada, navy bean soup]
  portion: 350 g, 1 bowl
  wiki: List of bean soups
  roles: soup
  made: { water: 45, haricot beans: 35, carrot: 7, onion: 6, celery: 4, olive oil: 3 }
  often: { tomato paste: 2, bacon: 4, garlic: 0.5, vegetable stock: 40 }
  rows: { bls: X4A8080 }
consommé:
  id: 26046
  also: [beef consommé]
  portion: 240 g, 1 bowl
  roles: soup
  made: { beef stock: 95, beef mince: 5, egg white: 2, onion: 2, carrot: 1 }
  often: { sherry: 1.5, gelatine: 0.5 }
  rows: { bls: X412053 }
  tips:
    egg: Consommé is cleared with egg white, which is strained out but can leave traces.
instant soup:
  id: 26047
  also: [cup a soup, packet soup, cup soup]
  portion: 220 g, 1 mug
  roles: soup
  made: { water: 90, potato starch: 2.5, glucose syrup: 2, palm oil: 1.5, cornflour: 1.5, onion powder: 0.7, salt: 0.6, yeast extract: 0.3 }
  often: { skimmed milk powder: 1.5, wheat flour: 1, chicken stock cube: 0.5, tomato paste: 2, celery seed: 0.02 }
  rows: { cofid: 17-660 }
coleslaw:
  id: 26048
  also: [slaw]
  portion: 110 g, half a cup
  roles: side salad
  made: { cabbage: 55, mayonnaise: 28, carrot: 15, sugar: 1, vinegar: 1 }
  often: { onion: 4, cream: 3, celery seed: 0.1 }
  rows: { bls: X2A1030, oxalate: coleslaw-fast-food-2023 = 0.5 x 170300/1 }
  estimates:
    fructans: 1 Often made with a little onion, which is rich in fructans.
  tips:
    dairy: Deli-style coleslaw often has cream or milk protein in the dressing.
cabbage salad:
  id: 26049
  also: [Krautsalat, vinegar slaw]
  portion: 100 g, 1 serving
  wiki: Coleslaw
  roles: side salad
  made: { cabbage: 85, vegetable oil: 6, vinegar: 6, sugar: 2, caraway seeds: 0.2 }
  often: { onion: 6, bacon: 4, celery seed: 0.1 }
  rows: { bls: X238310 }
  estimates:
    fructans: 1 Often made with a little onion, which is rich in fructans.
green salad:
  id: 26050
  also: [undressed salad]
  portion: 80 g, 1 side bowl, undressed
  wiki: Salad
  roles: side salad
  made: { lettuce: 70, cucumber: 30 }
  tips:
    fodmap mustard sulfites: This is rated without dressing. Ask for yours on the side, since most hold garlic, mustard or wine vinegar.
garden salad:
  id: 26051
  also: [mixed salad, side salad, house salad, tossed salad]
  portion: 130 g, 1 side bowl
  wiki: Salad
  roles: side salad
  made: { lettuce: 42, tomato: 26, cucumber: 22, carrot: 10 }
  often: { red onion: 5, vinaigrette: 10, sweetcorn: 5 }
  rows: { bls: X201400 }
  tips:
    fodmap fructans: Ask for no onion, and for the dressing on the side.
Caesar salad:
  id: 26052
  portion: 180 g, 1 serving
  roles: [side salad, main salad]
  made: { romaine lettuce: 66, Caesar dressing: 18, croutons: 10, Parmesan: 6 }
  often: { anchovies: 2, bacon: 5 }
  tips:
    fish: The dressing holds anchovy even when there are no fillets on top.
chicken Caesar salad:
  id: 26053
  portion: 280 g, 1 bowl
  wiki: Caesar salad
  roles: main salad
  made: { romaine lettuce: 46, chicken breast: 34, Caesar dressing: 14, croutons: 7, Parmesan: 5 }
  often: { bacon: 5 }
  rows: { ciqual: 25628 }
Greek salad:
  id: 26054
  also: [horiatiki]
  portion: 220 g, 1 bowl
  roles: [main salad, side salad]
  made: { tomato: 37, cucumber: 25, feta: 16, green pepper: 6, red onion: 6, black olives: 5, olive oil: 5, oregano: 0.2 }
  often: { red wine vinegar: 1.5 }
  rows: { bls: X203460 }
  estimates:
    fructans: 2 Raw onion is rich in fructans, and a serving often holds several slices.
  tips:
    fructans: The onion is raw and added last, so it is easy to ask for the salad without it.
potato salad:
  id: 26055
  portion: 150 g, 1 serving
  roles: [side salad, potato side]
  made: { peeled potato: 74, mayonnaise: 20, onion: 5, vinegar: 1 }
  often: { mustard: 1, egg: 7, gherkin: 4, sour cream: 5 }
  rows: { bls: X1A2020, oxalate: potato-salad-2023 = 0.333 x 169269/1 }
  risks:
    celery: Many recipes add a little chopped celery.
  tips:
    oxalate: Peel the potatoes and boil them in plenty of water, which draws out some oxalate.
German potato salad:
  id: 26056
  also: [Kartoffelsalat]
  portion: 200 g, 1 serving
  wiki: Potato salad
  roles: [side salad, potato side]
  made: { peeled potato: 74, vegetable stock: 11, onion: 6, vegetable oil: 5, vinegar: 3, mustard: 1 }
  often: { bacon: 5, beef stock: 11, mayonnaise: 10 }
  rows: { bls: X1A2010 }
  tips:
    meat beef pork: Southern German versions are often dressed with beef stock or bacon.
pasta salad:
  id: 26057
  also: [macaroni salad]
  portion: 200 g, 1 serving
  roles: [side salad, main salad]
  made: { pasta: 64, tomato: 12, red pepper: 9, cucumber: 9, vegetable oil: 6 }
  often: { mayonnaise: 14, red onion: 4, sweetcorn: 5, mozzarella: 7, celery: 3, vinaigrette: 6 }
  rows: { bls: X1A3020, cofid: 15-872 }
rice salad:
  id: 26058
  portion: 180 g, 1 serving
  wiki: Salad
  roles: side salad
  made: { white rice: 64, red pepper: 11, sweetcorn: 9, peas: 8, vinaigrette: 8 }
  often: { spring onion: 3, egg: 7, canned tuna: 8, ham: 6 }
egg mayonnaise:
  id: 26059
  also: [egg salad, egg mayo]
  portion: 100 g, 1 serving
  wiki: Egg salad
  roles: [side salad, egg]
  made: { egg: 77, mayonnaise: 23 }
  often: { mustard: 1, chives: 1, onion: 3 }
  rows: { frida: 1947 }
  estimates:
    fructans: 1 Often made with a little onion, which is rich in fructans.
  risks:
    celery: Many recipes add a little chopped celery.
tuna salad:
  id: 26060
  also: [tuna mayonnaise, tuna mayo]
  portion: 100 g, 1 serving
  roles: side salad
  made: { canned tuna: 70, mayonnaise: 28, lemon juice: 2 }
  often: { onion: 5, sweetcorn: 10 }
  rows: { bls: X1A8060, oxalate: tuna-salad-2008 = 1 x 175160/2 }
  estimates:
    fructans: 1 Often made with a little onion, which is rich in fructans.
  risks:
    celery: Many recipes add a little chopped celery.
  tips:
    histamine: Canned tuna is the main source. Freshly cooked chicken makes a gentler filling.
chicken salad:
  id: 26061
  also: [chicken mayonnaise, chicken mayo]
  portion: 130 g, 1 large scoop
  roles: main salad
  made: { chicken breast: 80, mayonnaise: 24, celery: 10 }
  often: { onion: 4, Dijon mustard: 1, grapes: 8, almonds: 3, sour cream: 5 }
  rows: { frida: 1942 }
  estimates:
    fructans: 1 Often made with a little onion, which is rich in fructans.
coronation chicken:
  id: 26062
  portion: 120 g, 1 large scoop
  roles: main salad
  made: { chicken breast: 70, mayonnaise: 30, mango chutney: 7, curry powder: 1.5 }
  often: { sultanas: 5, dried apricot: 4, yoghurt: 10, almonds: 2 }
  rows: { cofid: 19-477 }
Waldorf salad:
  id: 26063
  portion: 130 g, 1 serving
  roles: side salad
  made: { apple: 42, celery: 22, mayonnaise: 17, grapes: 10, walnuts: 8, lemon juice: 1 }
  often: { yoghurt: 8, raisins: 4 }
  rows: { bls: X203140 }
  tips:
    treeNuts: Picking the walnuts out leaves traces in the dressing. At home, use pumpkin seeds.
salade niçoise:
  id: 26064
  also: [niçoise salad, tuna niçoise]
  portion: 320 g, 1 bowl
  roles: main salad
  made: { tomato: 25, canned tuna: 16, egg: 15, green beans: 14, lettuce: 14, vinaigrette: 9, black olives: 5, anchovies: 2 }
  often: { new potatoes: 20, red onion: 3 }
  rows: { bls: X295460 }
Caprese salad:
  id: 26065
  also: [insalata caprese, tomato and mozzarella salad]
  portion: 180 g, 1 serving
  roles: side salad
  made: { tomato: 54, mozzarella: 40, olive oil: 5, basil: 1 }
  often: { balsamic vinegar: 2 }
  rows: { bls: X208312 }
Cobb salad:
  id: 26066
  portion: 350 g, 1 bowl
  roles: main salad
  made: { romaine lettuce: 28, chicken breast: 20, tomato: 13, avocado: 12, egg: 12, vinaigrette: 9, bacon: 6, blue cheese: 6 }
chef's salad:
  id: 26067
  portion: 330 g, 1 bowl
  wiki: Chef salad
  roles: main salad
  made: { iceberg lettuce: 36, tomato: 13, egg: 13, cucumber: 10, ham: 10, sliced turkey: 10, Emmental: 8 }
  often: { Thousand Island dressing: 9, croutons: 3 }
Russian salad:
  id: 26068
  also: [Olivier salad, ensaladilla rusa]
  portion: 150 g, 1 serving
  wiki: Olivier salad
  roles: side salad
  made: { peeled potato: 35, mayonnaise: 20, carrot: 13, egg: 12, canned peas: 11, gherkin: 9 }
  often: { bologna: 12, onion: 4, canned tuna: 7 }
herring salad:
  id: 26069
  also: [dressed herring, shuba]
  portion: 150 g, 1 serving
  wiki: Dressed herring
  roles: side salad
  made: { salted herring: 25, beetroot: 25, peeled potato: 22, mayonnaise: 17, onion: 6, carrot: 5 }
  often: { egg: 8, apple: 8, sour cream: 6, gherkin: 5 }
  rows: { bls: X1A8050 }
cucumber salad:
  id: 26070
  also: [Gurkensalat, mizeria]
  portion: 120 g, 1 serving
  wiki: Mizeria
  roles: side salad
  made: { cucumber: 90, vinegar: 5, vegetable oil: 3, sugar: 1.5, dill: 0.5 }
  often: { sour cream: 15, onion: 6 }
  rows: { bls: X201840 }
  estimates:
    fructans: 1 Often made with a little onion, which is rich in fructans.
tomato salad:
  id: 26071
  also: [tomato and onion salad]
  portion: 150 g, 1 serving
  wiki: List of salads
  roles: side salad
  made: { tomato: 84, red onion: 8, olive oil: 5, white wine vinegar: 3 }
  often: { basil: 1 }
  rows: { bls: X255010 }
  estimates:
    fructans: 2 Raw onion is rich in fructans, and a serving often holds several slices.
carrot salad:
  id: 26072
  also: [carottes râpées]
  portion: 100 g, 1 serving
  roles: side salad
  made: { carrot: 87, vegetable oil: 7, lemon juice: 5, sugar: 1 }
  often: { Dijon mustard: 1, raisins: 6 }
  rows: { bls: X262712 }
beetroot salad:
  id: 26073
  also: [beet salad]
  portion: 120 g, 1 serving
  wiki: List of salads
  roles: side salad
  made: { beetroot: 85, onion: 6, vegetable oil: 5, vinegar: 4 }
  often: { goat's cheese: 10, walnuts: 4, Dijon mustard: 0.7 }
  rows: { bls: X167512 }
bean salad:
  id: 26074
  also: [three-bean salad]
  portion: 130 g, 1 serving
  roles: side salad
  made: { canned kidney beans: 30, green beans: 26, canned chickpeas: 25, red onion: 6, vegetable oil: 6, vinegar: 5, sugar: 2 }
  often: { red pepper: 6, sweetcorn: 6, Dijon mustard: 0.7 }
  risks:
    celery: Many recipes add a little chopped celery.
lentil salad:
  id: 26075
  portion: 180 g, 1 serving
  wiki: List of salads
  roles: [side salad, main salad]
  made: { lentils: 72, vinaigrette: 11, carrot: 9, red onion: 6, parsley: 2 }
  often: { feta: 8, tomato: 10, celery: 5 }
quinoa salad:
  id: 26076
  portion: 180 g, 1 serving
  wiki: List of salads
  roles: [side salad, main salad]
  made: { quinoa: 58, cucumber: 14, tomato: 14, olive oil: 5, red onion: 4, lemon juice: 3, parsley: 2 }
  often: { feta: 8, canned chickpeas: 12, garlic: 0.4, Dijon mustard: 0.5 }
panzanella:
  id: 26077
  also: [Tuscan bread salad]
  portion: 200 g, 1 serving
  roles: side salad
  made: { tomato: 50, ciabatta: 22, cucumber: 12, olive oil: 7, red onion: 6, red wine vinegar: 2, basil: 1 }
  often: { anchovies: 1.5, garlic: 0.4 }
prawn cocktail:
  id: 26078
  portion: 140 g, 1 serving
  roles: [small bite, side salad]
  made: { prawns: 48, Marie Rose sauce: 28, iceberg lettuce: 23, lemon juice: 1 }
  rows: { bls: X1A9000 }
  tips:
    fish: The pink sauce often has Worcestershire sauce in it, which holds anchovy.
broccoli soup:
  id: 26079
  also: [cream of broccoli soup]
  portion: 300 g, 1 bowl
  wiki: Cream of broccoli soup
  roles: soup
  made: { vegetable stock: 50, broccoli: 36, onion: 6, cream: 6, butter: 2 }
  often: { wheat flour: 2, peeled potato: 6, milk: 10, chicken stock: 40 }
  rows: { bls: X444613 }
  tips:
    gluten wheat: Ask whether it is thickened with flour or with potato.
spinach soup:
  id: 26080
  also: [cream of spinach soup]
  portion: 300 g, 1 bowl
  roles: soup
  made: { vegetable stock: 56, spinach: 26, cream: 8, onion: 5, butter: 2.5, wheat flour: 2.5 }
  often: { milk: 15, egg yolk: 1.5, garlic: 0.4, peeled potato: 6, chicken stock: 40 }
  rows: { bls: X445643 }
  tips:
    oxalate: The cooking water stays in the soup, and so does the oxalate.
celeriac soup:
  id: 26081
  also: [cream of celeriac soup]
  portion: 300 g, 1 bowl
  wiki: Celeriac
  roles: soup
  made: { vegetable stock: 54, celeriac: 32, cream: 7, onion: 5, butter: 2 }
  often: { peeled potato: 8, wheat flour: 2, chicken stock: 40 }
  rows: { bls: X445713 }
red pepper soup:
  id: 26082
  also: [roasted red pepper soup]
  portion: 300 g, 1 bowl
  wiki: Bell pepper
  roles: soup
  made: { vegetable stock: 48, red pepper: 38, onion: 6, cream: 6, olive oil: 2, garlic: 0.4 }
  often: { tomato: 12, wheat flour: 1.5, chicken stock: 40 }
  rows: { bls: X4A4010 }
cold cucumber soup:
  id: 26083
  portion: 250 g, 1 bowl
  wiki: Tarator
  roles: soup
  made: { cucumber: 42, yoghurt: 34, buttermilk: 22, olive oil: 1.5, dill: 0.6, garlic: 0.5 }
  often: { walnuts: 3 }
  rows: { bls: X476540 }
sauerkraut soup:
  id: 26084
  also: [kapuśniak, kapustnica]
  portion: 300 g, 1 bowl
  wiki: Cabbage soup
  roles: soup
  made: { vegetable stock: 52, sauerkraut: 25, peeled potato: 14, onion: 5, red pepper: 4, vegetable oil: 1.5, paprika: 0.3 }
  often: { kielbasa: 8, sour cream: 5, wheat flour: 1.5, beef stock: 40 }
  rows: { bls: X446913 }
  tips:
    meat pork: It is often simmered with smoked sausage or ribs, even when none shows.
barley soup:
  id: 26085
  also: [Graupensuppe, vegetable barley soup]
  portion: 300 g, 1 bowl
  wiki: Pearl barley
  roles: soup
  made: { vegetable stock: 60, pearl barley: 18, carrot: 8, leek: 6, celeriac: 4, onion: 3, butter: 1 }
  often: { peeled potato: 10, bacon: 3, beef stock: 40 }
  rows: { bls: X462623 }
liver dumpling soup:
  id: 26086
  also: [Leberknödelsuppe]
  portion: 330 g, 1 bowl
  wiki: Leberknödel
  roles: soup
  made: { beef stock: 72, beef liver: 12, bread roll: 7, milk: 4, egg: 3, onion: 2, marjoram: 0.1 }
  often: { pork liver: 8, lard: 1 }
  rows: { bls: X427363 }
pancake soup:
  id: 26087
  also: [Flädlesuppe, Frittatensuppe]
  portion: 300 g, 1 bowl
  wiki: Pancake
  roles: soup
  made: { beef stock: 82, milk: 9, wheat flour: 4.5, egg: 4, butter: 0.8, chives: 0.4 }
  rows: { bls: X412513 }
stracciatella soup:
  id: 26088
  also: [Roman egg soup]
  portion: 300 g, 1 bowl
  wiki: Stracciatella (soup)
  roles: soup
  made: { beef stock: 86, egg: 12, Parmesan: 2, parsley: 0.3 }
  often: { semolina: 1.5, chicken stock: 45 }
  rows: { bls: X411613 }
blueberry soup:
  id: 26089
  also: [blåbärssoppa, bilberry soup]
  portion: 250 g, 1 mug
  roles: soup
  made: { water: 58, bilberry: 32, sugar: 8, potato starch: 2 }
  often: { cornflour: 2 }
  rows: { bls: X493343 }
  ignore:
    bls fructose: It is worked out from a blueberry figure that the Danish table and FODMAP testing both contradict.
cold cherry soup:
  id: 26090
  also: [meggyleves, sour cherry soup]
  portion: 250 g, 1 bowl
  wiki: Sour cherry soup
  roles: soup
  made: { water: 50, sour cherry: 39, sugar: 9, cinnamon: 0.1 }
  often: { sour cream: 12, wheat flour: 1.5, red wine: 5, cornflour: 2 }
  rows: { bls: X492143 }
chickpea salad:
  id: 26091
  portion: 180 g, 1 bowl
  wiki: Chickpea
  roles: side salad
  made: { canned chickpeas: 62, tomato: 14, red pepper: 8, red onion: 7, olive oil: 5, red wine vinegar: 3, parsley: 1 }
  often: { feta: 8, cucumber: 12, garlic: 0.4 }
  rows: { bls: X177063 }
  tips:
    galactans: Use canned chickpeas and rinse them well.
green bean salad:
  id: 26092
  also: [Bohnensalat]
  portion: 130 g, 1 small bowl
  wiki: Bean salad
  roles: side salad
  made: { green beans: 83, onion: 7, vegetable oil: 5, white wine vinegar: 4, salt: 0.5 }
  often: { mustard: 1 }
  rows: { bls: X171242 }
  estimates:
    fructans: 1 It is dressed with raw onion, which brings fructans.
  tips:
    fructans: Use chives in place of the onion.
Wurstsalat:
  id: 26093
  also: [sausage salad]
  portion: 220 g, 1 plate
  roles: main salad
  made: { bologna: 62, gherkin: 16, onion: 11, vegetable oil: 6, vinegar: 5 }
  often: { Emmental: 15, mustard: 1 }
  rows: { bls: X1A7020 }
Fleischsalat:
  id: 26094
  also: [German meat salad]
  portion: 60 g, 3 tablespoons
  wiki: Wurstsalat
  roles: side salad
  made: { bologna: 45, mayonnaise: 36, gherkin: 19 }
  often: { onion: 3, yoghurt: 6 }
  rows: { bls: W985000 }
seafood salad:
  id: 26095
  also: [insalata di mare]
  portion: 150 g, 1 small plate
  wiki: Seafood
  roles: main salad
  made: { mixed seafood: 80, olive oil: 8, celery: 4, lemon juice: 4, white wine vinegar: 2, parsley: 1, garlic: 0.5 }
  often: { red pepper: 6, onion: 4, surimi: 10 }
  rows: { bls: X1A9020 }
  tips:
    fish gluten egg: Cheaper mixes hold surimi, which brings fish and often wheat and egg.
glass noodle salad:
  id: 26096
  also: [yam woon sen]
  portion: 250 g, 1 plate
  wiki: Thai salads
  roles: main salad
  made: { glass noodles: 46, chicken: 18, carrot: 10, tomato: 8, red onion: 6, lime juice: 4, fish sauce: 3, vegetable oil: 2, sugar: 1.5, red chilli: 0.6, garlic: 0.5 }
  often: { prawns: 10, pork mince: 12, peanuts: 3, celery: 3, soy sauce: 2, sesame oil: 1 }
  tips:
    peanuts crustaceans: Ask about peanuts and dried shrimp, which are often tossed in at the end.
