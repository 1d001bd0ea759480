milk:
  id: 10001
  also: [whole milk, cow's milk, full-fat milk, full-cream milk, fresh milk, UHT milk, long-life milk, pasteurised milk, raw milk, Jersey milk, homogenised milk, homogenized milk, pasteurized milk]
  portion: 250 g, 1 glass
  roles: milk
  is: milk
  family: plain milk
  rows: { bls: M111300, frida: 6, amines: milk-2007, nickel: milk-whole-fluid, oxalate: milk-whole-2023 = 8 x 171265/2 }
  tips:
    lactose: A splash in tea, or a small glass with a meal, is often tolerated. Lactose-free milk works the same way in cooking.
    dairy: The proteins in goat's, sheep's and buffalo milk are so alike that most people who react to cow's milk react to them too.

semi-skimmed milk:
  id: 10002
  also: [low-fat milk, reduced-fat milk, 2% milk, 1% milk, half-fat milk, light milk, lite milk, partly skimmed milk]
  portion: 250 g, 1 glass
  wiki: Fat content of milk
  roles: milk
  is: milk
  family: plain milk
  rows: { bls: M111200, frida: 33, amines: milk-low-fat-food, nickel: milk-reduced-fat-fluid, oxalate: milk-2-2023 = 8 x 171267/2 }

skimmed milk:
  id: 10003
  also: [skim milk, fat-free milk, nonfat milk]
  portion: 250 g, 1 glass
  roles: milk
  is: milk
  family: plain milk
  rows: { bls: M111100, frida: 1049, nickel: milk-skim-fluid, oxalate: milk-skim-2023 = 8 x 171269/2 }
  tips:
    lactose: Skimming takes out the fat and leaves all the lactose.

A2 milk:
  id: 10004
  also: [A2 protein milk]
  portion: 250 g, 1 glass
  roles: milk
  is: milk
  family: plain milk
  tips:
    lactose: It differs from ordinary milk in one protein only, and holds just as much lactose.
    dairy: It is still cow's milk, and is not for people with a milk allergy.

goat's milk:
  id: 10005
  also: [goat milk]
  portion: 250 g, 1 glass
  wiki: Goat milk
  roles: milk
  is: milk
  family: plain milk
  rows: { bls: M021000 }
  tips:
    lactose: It holds nearly as much lactose as cow's milk.
    dairy: Most people who are allergic to cow's milk react to goat's milk too.

sheep's milk:
  id: 10006
  also: [ewe's milk, sheep milk]
  portion: 250 g, 1 glass
  wiki: Sheep milk
  roles: milk
  is: milk
  family: plain milk
  rows: { bls: M011000 }

buffalo milk:
  id: 10007
  also: [water buffalo milk]
  portion: 250 g, 1 glass
  wiki: Water buffalo
  roles: milk
  is: milk
  family: plain milk
  rows: { ciqual: 19270 }

camel milk:
  id: 10008
  also: [camel's milk]
  portion: 250 g, 1 glass
  roles: milk
  is: milk
  family: plain milk

lactose-free milk:
  id: 10009
  also: [Lactaid milk, Lactofree milk, lactose-free whole milk, lactose-free semi-skimmed milk, lactose-free skimmed milk]
  portion: 250 g, 1 glass
  wiki: Lactose intolerance
  roles: milk
  is: milk
  family: plain milk
  rows: { bls: M114300 }
  tips:
    dairy: Only the sugar has been split. The milk protein is unchanged, so it is not for people with a milk allergy.

single cream:
  id: 10010
  also: [light cream, pouring cream, table cream, coffee cream]
  portion: 30 g, 2 tablespoons
  wiki: Cream
  roles: cream
  is: milk
  family: plain cream
  rows: { frida: 662, cofid: 12-332, oxalate: cream-fluid-light-2023 = 1 x 170857/2 }
  tips:
    lactose: Double cream holds less lactose, and can be thinned with lactose-free milk.

double cream:
  id: 10011
  also: [extra-thick double cream, pure cream]
  portion: 30 g, 2 tablespoons
  wiki: Cream
  roles: cream
  is: milk
  family: plain cream
  rows: { frida: 152, cofid: 12-334 }
  tips:
    lactose: The richer the cream, the less lactose it holds. A spoonful is often tolerated where a creamy sauce is not.

cream:
  id: 10012
  also: [whipping cream, heavy cream, heavy whipping cream, fresh cream, dairy cream, whipped cream]
  portion: 30 g, 2 tablespoons
  wiki: Cream
  roles: cream
  is: milk
  family: plain cream
  rows: { bls: M173900, frida: 1174 }
  tips:
    lactose: This portion is only just under the limit, so a creamy sauce or dessert will pass it. Whipping makes a little go twice as far.

clotted cream:
  id: 10013
  also: [Devonshire cream, Cornish cream]
  portion: 30 g, 2 tablespoons
  wiki: Clotted cream
  roles: cream
  is: milk
  family: plain cream
  rows: { cofid: 12-592 }

half-and-half:
  id: 10014
  also: [half cream]
  portion: 30 g, 2 tablespoons
  wiki: Half and half
  roles: cream
  is: milk
  family: plain cream
  rows: { bls: M171500, frida: 303, nickel: cream-half-and-half }

kaymak:
  id: 10015
  also: [qaimar, malai, sarshir]
  portion: 30 g, 2 tablespoons
  wiki: Kaymak
  roles: cream
  is: milk
  family: plain cream

lactose-free cream:
  id: 10016
  also: [lactose-free whipping cream]
  portion: 30 g, 2 tablespoons
  wiki: Cream
  roles: cream
  is: milk
  family: plain cream
  estimates:
    lactose: 0 Added lactase has split nearly all the lactose.
  tips:
    dairy: It is still cream, with all its milk protein.

sour cream:
  id: 10017
  also: [soured cream, smetana, Schmand, Mexican crema, cultured cream]
  portion: 36 g, 3 tablespoons
  roles: soured cream
  is: milk
  family: plain cream
  traits: [cultured]
  rows: { bls: M172700, frida: 671, nickel: sour-cream, oxalate: cream-sour-2023 = 1 x 171257/1 }
  tips:
    lactose: Light versions hold more lactose than full-fat ones, and some have milk powder added.

crème fraîche:
  id: 10018
  also: [full-fat crème fraîche]
  portion: 30 g, 2 tablespoons
  roles: soured cream
  is: milk
  family: plain cream
  traits: [cultured]
  rows: { bls: M176800, frida: 1181 }
  tips:
    lactose: Choose full-fat, as half-fat versions hold more lactose.

lactose-free sour cream:
  id: 10019
  also: [lactose-free crème fraîche]
  portion: 36 g, 3 tablespoons
  wiki: Sour cream
  roles: soured cream
  is: milk
  family: plain cream
  traits: [cultured]
  estimates:
    lactose: 0 Added lactase has split nearly all the lactose.

yoghurt:
  id: 10020
  also: [yogurt, plain yoghurt, plain yogurt, natural yoghurt, natural yogurt, whole milk yoghurt, live yoghurt, set yoghurt, dahi]
  portion: 150 g, 1 small pot
  wiki: Yogurt
  roles: yoghurt
  is: milk
  family: cultured milk
  traits: [cultured]
  rows: { bls: M141300, frida: 12, oxalate: yogurt-plain-whole-milk-2023 = 6 oz }
  tips:
    lactose: Live cultures help to digest lactose, so many people manage yoghurt better than milk. Added milk powder raises the lactose.
    histamine: Choose a mild yoghurt with a long date, and finish it soon after opening.

low-fat yoghurt:
  id: 10021
  also: [low-fat yogurt, fat-free yoghurt, nonfat yogurt]
  portion: 150 g, 1 small pot
  wiki: Yogurt
  roles: yoghurt
  is: milk
  family: cultured milk
  traits: [cultured]
  rows: { bls: M141200, frida: 1597, oxalate: yogurt-plain-lowfat-2023 = 6 oz }
  tips:
    lactose: It is often thickened with milk powder, so it can hold more lactose than whole milk yoghurt.

Greek yoghurt:
  id: 10022
  also: [Greek yogurt, strained yoghurt, Greek-style yoghurt, Greek-style yogurt, Turkish yoghurt, hung curd, fat-free Greek yoghurt, nonfat Greek yogurt]
  portion: 150 g, 1 small pot
  wiki: Strained yogurt
  roles: [yoghurt, soured cream]
  is: milk
  family: cultured milk
  traits: [cultured]
  rows: { frida: 1764, ciqual: 19860, oxalate: yogurt-greek-plain-whole-milk-2023 = 6 oz }
  tips:
    lactose: Straining takes some lactose away with the whey. Greek-style pots may be thickened with cream or milk powder instead, and hold more.

goat's milk yoghurt:
  id: 10023
  also: [goat yoghurt, goat milk yogurt]
  portion: 150 g, 1 small pot
  wiki: Yogurt
  roles: yoghurt
  is: milk
  family: cultured milk
  traits: [cultured]
  rows: { ciqual: 19556 }
  estimates:
    lactose: 2 Some pots measure lower, but goat's milk holds nearly as much lactose as cow's milk and cultures use up only part of it.

sheep's milk yoghurt:
  id: 10024
  also: [sheep yoghurt, sheep milk yogurt, ewe's milk yoghurt]
  portion: 150 g, 1 small pot
  wiki: Yogurt
  roles: yoghurt
  is: milk
  family: cultured milk
  traits: [cultured]
  rows: { bls: M149500 }

lactose-free yoghurt:
  id: 10025
  also: [lactose-free yogurt, lactose-free Greek yoghurt]
  portion: 150 g, 1 small pot
  wiki: Yogurt
  roles: [yoghurt, soured cream]
  is: milk
  family: cultured milk
  traits: [cultured]
  rows: { bls: M1E3300 }
  tips:
    fodmap: Choose plain, as flavoured pots can have inulin, honey or fruit concentrate added.
    dairy: It is still made from milk, with all its protein.

skyr:
  id: 10026
  also: [Icelandic yoghurt, Icelandic yogurt]
  portion: 150 g, 1 small pot
  wiki: Skyr
  roles: yoghurt
  is: milk
  family: cultured milk
  traits: [cultured]
  rows: { bls: M710100 }
  tips:
    lactose: Some brands add lactase, so look for a lactose-free pot.

kefir:
  id: 10027
  also: [milk kefir]
  portion: 250 g, 1 glass
  roles: yoghurt
  is: [milk, yeast]
  family: cultured milk
  traits: [fermented]
  rows: { bls: M130300, frida: 1153 }
  tips:
    lactose: Its live cultures help to digest lactose, so some people manage a small glass. Lactose-free kefir is sold too.
    histamine: It ferments for longer than yoghurt, with more kinds of microbe. A mild, fresh yoghurt is the gentler choice.

lactose-free kefir:
  id: 10028
  portion: 250 g, 1 glass
  wiki: Kefir
  roles: yoghurt
  is: [milk, yeast]
  family: cultured milk
  traits: [fermented]
  estimates:
    lactose: 0 Added lactase has split nearly all the lactose.

buttermilk:
  id: 10029
  also: [cultured buttermilk]
  portion: 250 g, 1 glass
  roles: [yoghurt, milk]
  is: milk
  family: cultured milk
  traits: [cultured]
  rows: { bls: M150000, frida: 32, oxalate: buttermilk-lowfat-2023 = 1 x 170874/1 }
  tips:
    lactose: For baking, sour some lactose-free milk with a little lemon juice.

soured milk:
  id: 10030
  also: [cultured milk, fermented milk, filmjölk, amasi, Dickmilch, acidophilus milk, laban]
  portion: 250 g, 1 glass
  roles: yoghurt
  is: milk
  family: cultured milk
  traits: [cultured]
  rows: { bls: M121300, frida: 1291 }

evaporated milk:
  id: 10031
  also: [unsweetened condensed milk]
  portion: 60 g, 4 tablespoons
  roles: [condensed milk, cream]
  is: milk
  family: concentrated milk
  rows: { bls: M182400 }
  tips:
    lactose: For cooking, simmer lactose-free milk until it has reduced by half.

milk powder:
  id: 10032
  also: [whole milk powder, dried milk, powdered milk, dried whole milk, full-cream milk powder, milk solids]
  portion: 25 g, 3 tablespoons
  wiki: Powdered milk
  roles: milk powder
  is: milk
  family: concentrated milk
  rows: { bls: M882000, frida: 511 }

skimmed milk powder:
  id: 10033
  also: [dried skimmed milk, skim milk powder, nonfat dry milk, non-fat milk solids]
  portion: 25 g, 3 tablespoons
  wiki: Powdered milk
  roles: milk powder
  is: milk
  family: concentrated milk
  rows: { bls: M884000, frida: 158 }
  tips:
    lactose: Look for it on the labels of bread, soups, sausages and chocolate.

buttermilk powder:
  id: 10034
  also: [dried buttermilk]
  portion: 25 g, 3 tablespoons
  wiki: Buttermilk
  roles: milk powder
  is: milk
  family: concentrated milk
  rows: { bls: M886000 }
  estimates:
    histamine: 1 Some is dried from cultured buttermilk, which can hold a little histamine.

cream powder:
  id: 10035
  also: [dried cream]
  portion: 10 g, 1 heaped tablespoon
  wiki: Powdered milk
  roles: milk powder
  is: milk
  family: concentrated milk
  rows: { bls: M881000 }

khoa:
  id: 10036
  also: [khoya, mawa]
  portion: 30 g, 2 tablespoons
  wiki: Khoa
  roles: condensed milk
  is: milk
  family: concentrated milk
  tips:
    lactose: It is the base of barfi, peda and gulab jamun, which is why those sweets are so rich in lactose.

whey:
  id: 10037
  also: [sweet whey, liquid whey, acid whey]
  portion: 250 g, 1 glass
  roles: milk
  is: milk
  family: whey and milk protein
  rows: { bls: M161000 }

whey powder:
  id: 10038
  also: [dried whey, sweet whey powder, whey solids, whey permeate, demineralised whey]
  portion: 10 g, 1 heaped tablespoon
  wiki: Whey
  roles: milk powder
  is: milk
  family: whey and milk protein
  rows: { bls: M887000 }
  tips:
    lactose: It is mostly lactose, and turns up in crisps, biscuits, chocolate and margarine.

whey protein concentrate:
  id: 10039
  also: [whey protein, whey protein powder]
  portion: 30 g, 1 scoop
  wiki: Whey protein
  roles: protein powder
  is: milk
  family: whey and milk protein
  estimates:
    lactose: 2 Concentrate keeps part of the lactose of whey, and the cheaper grades keep a good deal.
  risks:
    soy: Soya lecithin is often added to help the powder mix.
  tips:
    lactose: Whey protein isolate is filtered further and holds far less.

whey protein isolate:
  id: 10040
  also: [whey isolate, clear whey]
  portion: 30 g, 1 scoop
  roles: protein powder
  is: milk
  family: whey and milk protein
  estimates:
    lactose: 0 Filtering removes nearly all the lactose from an isolate.
  risks:
    soy: Soya lecithin is often added to help the powder mix.
  tips:
    fodmap: This is for the plain powder. Flavoured ones can have inulin or sugar alcohols added.
    soy: Check the label, as some brands use sunflower lecithin or none.

casein:
  id: 10041
  also: [caseinate, sodium caseinate, calcium caseinate, micellar casein, casein protein]
  portion: 30 g, 1 scoop
  roles: protein powder
  is: milk
  family: whey and milk protein
  estimates:
    lactose: 1 Caseinates hold almost no lactose, but micellar casein powders keep a little.
    histamine: 0 Casein is separated from fresh milk and holds next to no histamine.
  tips:
    dairy: It is the main protein of milk, and is found even in some creamers labelled non-dairy.

milk protein:
  id: 10042
  also: [milk protein concentrate, milk protein powder]
  portion: 30 g, 1 scoop
  wiki: Milk protein concentrate
  roles: protein powder
  is: milk
  family: whey and milk protein
  estimates:
    lactose: 2 Filtering leaves some lactose behind, and the cheaper grades keep a good deal.
    histamine: 0 It is filtered from fresh milk and holds next to no histamine.

condensed milk:
  id: 10043
  also: [sweetened condensed milk]
  portion: 40 g, 2 tablespoons
  roles: condensed milk
  made: { milk: 230, sugar: 44 }
  rows: { bls: M181400 }
  tips:
    lactose: Boiling down concentrates the lactose, so a couple of spoonfuls counts for far more than the same amount of milk.

squirty cream:
  id: 10044
  also: [spray cream, aerosol cream, canned whipped cream]
  portion: 20 g, 1 large swirl
  wiki: Whipped cream
  roles: cream
  made: { cream: 93, sugar: 7 }
  often: { glucose syrup: 3 }
  rows: { bls: M175800 }

fruit yoghurt:
  id: 10045
  also: [fruit yogurt, strawberry yoghurt, strawberry yogurt, flavoured yoghurt]
  portion: 150 g, 1 small pot
  wiki: Yogurt
  roles: yoghurt
  made: { yoghurt: 81, strawberry: 10, sugar: 9 }
  often: { peach: 5, cherry: 5, cornflour: 1, high-fructose corn syrup: 4, gelatine: 0.3 }
  rows: { bls: M241300, frida: 1286, nickel: yogurt-lowfat-fruit-flavored, oxalate: yogurt-whole-fruit-2023 = 6 oz }
  tips:
    fructose sorbitol: The fruit matters. Peach, cherry, apple and pear bring sorbitol, and some pots are sweetened with fructose syrup.

vanilla yoghurt:
  id: 10046
  also: [vanilla yogurt]
  portion: 150 g, 1 small pot
  wiki: Yogurt
  roles: yoghurt
  made: { yoghurt: 91, sugar: 9, vanilla extract: 0.2 }
  often: { cornflour: 1, gelatine: 0.3 }
  rows: { bls: M2R8300, nickel: yogurt-lowfat-vanilla }

drinking yoghurt:
  id: 10047
  also: [yoghurt drink, drinkable yogurt]
  portion: 200 g, 1 small bottle
  wiki: Yogurt
  roles: yoghurt
  made: { low-fat yoghurt: 75, water: 14, sugar: 8, strawberry: 3 }
  often: { cornflour: 0.5, high-fructose corn syrup: 3 }
  rows: { bls: M2L2200 }

chocolate milk:
  id: 10048
  also: [chocolate-flavoured milk, choc milk]
  portion: 250 g, 1 glass
  roles: milk
  made: { semi-skimmed milk: 94, sugar: 5, cocoa powder: 1.2 }
  often: { cornflour: 0.4, skimmed milk powder: 1 }
  rows: { bls: M206200, nickel: milk-chocolate-reduced-fat-fluid }
  tips:
    lactose: It holds about as much lactose as plain milk. Stir cocoa and sugar into lactose-free milk instead.

ayran:
  id: 10049
  also: [salted yoghurt drink]
  portion: 250 g, 1 glass
  roles: yoghurt
  made: { yoghurt: 62, water: 37, salt: 0.7 }
  rows: { bls: M2S8300 }
  tips:
    lactose: Whisk lactose-free yoghurt with cold water and salt to make your own.

probiotic milk drink:
  id: 10050
  also: [Yakult, Actimel, probiotic yoghurt drink]
  portion: 100 g, 1 small bottle
  wiki: Fermented milk products
  roles: yoghurt
  made: { skimmed milk: 75, water: 15, sugar: 10 }
  often: { skimmed milk powder: 2, glucose-fructose syrup: 3 }
  traits: [cultured]
  rows: { bls: M2A2200 }
  tips:
    lactose: The thin kinds in the smallest bottles hold less lactose than the creamy ones.

thickened cream:
  id: 10051
  portion: 30 g, 2 tablespoons
  wiki: Cream
  roles: cream
  made: { cream: 99 }
  often: { gelatine: 0.5 }
  tips:
    meat pork beef: This Australian cream is thickened with gelatine or with plant gums, and the label says which.

fruit quark:
  id: 10052
  also: [Fruchtquark]
  portion: 125 g, 1 pot
  wiki: Quark (dairy product)
  roles: yoghurt
  made: { quark: 74, strawberry: 10, peach: 6, sugar: 10 }
  often: { cornflour: 0.8, glucose-fructose syrup: 4, gelatine: 0.3 }
  rows: { bls: M831100 }

strawberry milk:
  id: 10053
  portion: 250 g, 1 glass
  wiki: Flavored milk
  roles: milky drink
  made: { milk: 82, strawberry: 14, sugar: 4 }
  often: { food colouring: 0.02 }
  rows: { bls: X937510 }

hazelnut yoghurt:
  id: 10054
  also: [hazelnut yogurt]
  portion: 125 g, 1 pot
  wiki: Yogurt
  roles: yoghurt
  made: { yoghurt: 87, sugar: 10, hazelnuts: 2.5 }
  often: { cornflour: 1 }
  rows: { bls: M2R9300 }
