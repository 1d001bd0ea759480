beer:
  id: 25001
  also: [draught beer, craft beer]
  portion: 330 g, 1 bottle
  roles: beer and cider
  is: [barley, yeast]
  family: brewed beers
  traits: [fermented, alcohol]
  rows: { bls: P161000, fodmap: beer, amines: beer-2007, nickel: beer, oxalate: beer-regular-light-hard-cider-2023 = 12 x 168746/1 }
  risks:
    wheat: Many beers add wheat to the barley malt.
    corn: Many large brands are brewed partly from maize.
  tips:
    fodmap: Alcohol and bubbles can irritate the gut even when FODMAPs are low.
    histamine: Filtered lagers tend to hold fewer amines than cloudy or sour beers.
lager:
  id: 25002
  like: beer
  also: [pilsner, pils, helles, light beer, bock]
  rows: { bls: P163000, frida: 1905, fodmap: beer, nickel: beer, oxalate: beer-regular-light-hard-cider-2023 = 12 x 168746/1 }
  tips:
    gluten: Lagers made with rice or maize still start from barley malt.
ale:
  id: 25003
  also: [pale ale, IPA, India pale ale, brown ale, golden ale, amber ale]
  portion: 330 g, 1 bottle
  roles: beer and cider
  is: [barley, yeast]
  family: brewed beers
  traits: [fermented, alcohol]
  rows: { frida: [1913, 1912], nickel: beer }
  risks:
    wheat: Many ales add wheat for a better head.
  tips:
    dairy lactose: Kinds sold as milkshake IPA are brewed with lactose from milk.
cask ale:
  id: 25004
  also: [real ale, best bitter, bitter beer, mild ale]
  portion: 568 g, 1 pint
  roles: beer and cider
  is: [barley, yeast]
  family: brewed beers
  traits: [fermented, alcohol]
  rows: { cofid: 17-506 }
  risks:
    wheat: Many ales add wheat for a better head.
    fish: Usually cleared with isinglass, which comes from fish.
    sulfites: The finings added to the cask are often preserved with sulfites.
  tips:
    fish: Ask for an unfined or vegan ale.
stout:
  id: 25005
  also: [porter, Guinness, dry stout, imperial stout]
  portion: 440 g, 1 can
  roles: beer and cider
  is: [barley, yeast]
  family: brewed beers
  traits: [fermented, alcohol]
  rows: { bls: P177000, frida: 1916 }
  risks:
    wheat: Many stouts add wheat to the barley malt.
  tips:
    lactose: Milk, cream and pastry stouts are different, as they are brewed with lactose.
    dairy: Milk, cream and pastry stouts are different, as they are brewed with lactose from milk.
    molluscs: Oyster stout can be brewed with real oysters.
milk stout:
  id: 25006
  also: [sweet stout, cream stout, pastry stout]
  portion: 330 g, 1 bottle
  wiki: Stout
  roles: beer and cider
  is: [barley, yeast, milk]
  family: brewed beers
  traits: [fermented, alcohol]
  estimates:
    lactose: 3 It is sweetened with lactose, which brewer's yeast cannot ferment.
  risks:
    wheat: Many stouts add wheat to the barley malt.
wheat beer:
  id: 25007
  also: [Weissbier, Hefeweizen, witbier, white beer]
  portion: 500 g, 1 tall glass
  roles: beer and cider
  is: [wheat, barley, yeast]
  family: brewed beers
  traits: [fermented, alcohol]
  rows: { bls: P151100, frida: 1914 }
  estimates:
    fructans: 1 Yeast breaks down most of the wheat's fructans, but what remains adds up over a tall glass.
  tips:
    yeast: The cloudiness is partly yeast, so it holds far more than filtered beer.
sour beer:
  id: 25008
  also: [lambic, gueuze, gose, Berliner Weisse]
  portion: 330 g, 1 bottle
  roles: beer and cider
  is: [wheat, barley, yeast]
  family: brewed beers
  traits: [fermented, alcohol]
  rows: { amines: beer-spontaneously-fermented-2005 }
  estimates:
    sorbitol: 1 Many are made with cherries or other fruit, whose sorbitol does not ferment.
  tips:
    dairy: Kinds sold as smoothie or pastry sours can have lactose added.
gluten-free beer:
  id: 25009
  also: [gluten-free lager, gluten-removed beer]
  portion: 330 g, 1 bottle
  roles: beer and cider
  is: [plant, yeast]
  family: brewed beers
  traits: [fermented, alcohol]
  risks:
    gluten: Many are barley beers treated to meet the legal gluten-free limit, and tests can miss the gluten fragments that remain.
    corn: Often brewed partly from maize.
    wheat: Gluten-removed beers can still be brewed with wheat.
  tips:
    gluten: Beer brewed only from sorghum, millet or rice has no gluten to remove. The label must name barley if it was used.
sorghum beer:
  id: 25010
  also: [millet beer, naturally gluten-free beer]
  portion: 330 g, 1 bottle
  wiki: Gluten-free beer
  roles: beer and cider
  is: [plant, yeast]
  family: brewed beers
  traits: [fermented, alcohol]
  risks:
    corn: Often brewed with maize or corn syrup.
  tips:
    gluten: Choose one labelled gluten-free, as some sorghum beers add barley malt.
alcohol-free beer:
  id: 25011
  also: [non-alcoholic beer, low-alcohol beer, alcohol-free lager]
  portion: 330 g, 1 bottle
  wiki: Low-alcohol beer
  roles: beer and cider
  is: [barley, yeast]
  family: brewed beers
  traits: [fermented]
  rows: { bls: P163100, frida: 1910 }
  estimates:
    fructans: 1 Fermentation is often stopped early, which leaves more of the barley's fructans.
  risks:
    wheat: Many add wheat to the barley malt.
    corn: Some brands are brewed partly from maize.
  tips:
    lactose: A few craft brands add lactose for body, and the label will then name milk.
    dairy: A few craft brands add lactose for body, and the label will then name milk.
    histamine: Taking out the alcohol does not take out the amines.
cider:
  id: 25012
  also: [hard cider, dry cider, scrumpy, Apfelwein, sidra]
  portion: 330 g, 1 bottle
  roles: beer and cider
  is: [plant, yeast, sulfites]
  family: ciders and perries
  traits: [fermented, alcohol]
  rows: { bls: P353100, ciqual: 5006, cofid: 17-222 }
  estimates:
    fructose: 1 Dry cider keeps little fructose, but many brands are sweetened again with apple juice.
  tips:
    fructose: The drier the cider, the less fructose is left.
sweet cider:
  id: 25013
  like: cider
  also: [medium cider, cidre doux]
  wiki: Cider
  rows: { ciqual: 5007 }
fruit cider:
  id: 25014
  like: cider
  also: [berry cider, flavoured cider]
  wiki: Cider
  rows: { ciqual: 5022 }
  estimates:
    salicylate: 2 Berry juices and flavourings add to the salicylate of cider.
perry:
  id: 25015
  like: cider
  also: [pear cider, poiré]
  wiki: Perry
  estimates:
    fructose: 3 Pears hold more fructose than glucose, and most perry is left sweet.
red wine:
  id: 25016
  also: [wine, Merlot, Cabernet Sauvignon, Pinot Noir, Shiraz, Syrah, Malbec, Rioja, Chianti, claret]
  portion: 150 g, 1 glass
  roles: wine
  is: [plant, yeast, sulfites]
  family: grape wines
  traits: [fermented, alcohol]
  rows: { bls: P2A3000, frida: 213, fodmap: wine-red, amines: wine-red-2019, nickel: wine-red, oxalate: wine-red-2023 = 5 x 173190/1, salicylate: wine }
  ignore:
    frida histamine: Surveys of red wine commonly find histamine, so a zero does not describe it.
  tips:
    histamine: Red wine usually holds more histamine than white, and the amount varies from bottle to bottle.
    sulfites: Dry reds tend to hold less than white or sweet wines. Even wine with none added has a little from fermentation.
    egg: Some wines are cleared with egg white, so look for egg on the back label. Wine labelled vegan is made without it.
    dairy: Some wines are cleared with milk protein, so look for milk on the back label. Wine labelled vegan is made without it.
white wine:
  id: 25017
  like: red wine
  also: [dry white wine, Chardonnay, Sauvignon Blanc, Pinot Grigio, Chenin Blanc, Chablis, dry Riesling]
  wiki: White wine
  rows: { bls: P210000, frida: 164, fodmap: wine-white, nickel: wine-white, oxalate: wine-white-2023 = 5 x 174837/1, salicylate: wine }
  tips:
    histamine: Young, dry whites usually hold the least histamine of any wine, but the alcohol still counts.
    sulfites: Cooking does not remove all the sulfites.
    fish: Some wines are cleared with isinglass from fish. Wine labelled vegan is not.
    egg: Some wines are cleared with egg white, so look for egg on the back label. Wine labelled vegan is made without it.
    dairy: Some wines are cleared with milk protein, so look for milk on the back label. Wine labelled vegan is made without it.
sweet white wine:
  id: 25018
  like: red wine
  also: [Moscato, Liebfraumilch, Spätlese]
  wiki: Sweetness of wine
  rows: { bls: P231000, frida: 232, salicylate: wine }
rosé wine:
  id: 25019
  like: red wine
  also: [rosé, rosado, rosato]
  wiki: Rosé
  rows: { bls: P273000, frida: 206, salicylate: wine }
  overrule:
    fructose: 1 Tables disagree on dry rosé. One finds some spare fructose, and another finds none.
  tips:
    fructose: Choose the driest style. Blush wines such as white Zinfandel keep much more fructose.
    egg: Some wines are cleared with egg white, so look for egg on the back label. Wine labelled vegan is made without it.
    dairy: Some wines are cleared with milk protein, so look for milk on the back label. Wine labelled vegan is made without it.
sparkling wine:
  id: 25020
  like: red wine
  also: [Champagne, Prosecco, cava, crémant, Sekt]
  portion: 125 g, 1 flute
  wiki: Sparkling wine
  rows: { bls: P2A6110, frida: 246, amines: wine-table-and-sparkling-1971, salicylate: wine }
  tips:
    fructose: Brut is drier than extra dry, and demi-sec is sweet.
    egg: Some wines are cleared with egg white, so look for egg on the back label. Wine labelled vegan is made without it.
    dairy: Some wines are cleared with milk protein, so look for milk on the back label. Wine labelled vegan is made without it.
dessert wine:
  id: 25021
  like: red wine
  also: [Sauternes, Tokaji, ice wine, vin santo, sticky wine, late harvest wine]
  portion: 75 g, 1 small glass
  wiki: Dessert wine
  rows: { bls: P232000, amines: wine-dessert-1971, salicylate: wine }
  tips:
    sulfites: Sweet wines are allowed more sulfites than any other wine.
alcohol-free wine:
  id: 25022
  like: red wine
  also: [non-alcoholic wine, dealcoholised wine, alcohol-free sparkling wine]
  wiki: Non-alcoholic wine
  traits: [fermented]
  rows: { bls: N014000 }
  estimates:
    fructose: 1 It is usually sweetened with grape juice, which can bring spare fructose.
  tips:
    histamine: Taking out the alcohol does not take out the amines.
port:
  id: 25023
  like: red wine
  also: [port wine, tawny port, ruby port, fortified wine]
  portion: 50 g, 1 small glass
  wiki: Port wine
  rows: { bls: P431000, frida: 273, amines: wine-dessert-1971 }
  estimates:
    fructose: 3 Fermentation is stopped early, and yeast uses glucose first, so spare fructose usually remains.
sherry:
  id: 25024
  like: red wine
  also: [dry sherry, fino, manzanilla, amontillado, oloroso]
  portion: 50 g, 1 small glass
  wiki: Sherry
  rows: { bls: P461000, frida: 250 }
  estimates:
    salicylate: 1 Patient lists put dry sherry in the moderate salicylate group.
sweet sherry:
  id: 25025
  like: red wine
  also: [cream sherry, Pedro Ximénez]
  portion: 50 g, 1 small glass
  wiki: Sherry
  rows: { bls: P463000, frida: 344, salicylate: sherry-sweet }
  estimates:
    fructose: 2 It is sweetened with concentrated grape sugars, which can leave spare fructose.
Madeira:
  id: 25026
  like: red wine
  also: [Madeira wine]
  portion: 50 g, 1 small glass
  wiki: Madeira wine
  rows: { bls: P432000, frida: 228 }
  estimates:
    fructose: 2 Fermentation is stopped early, so sweeter styles keep spare fructose.
Marsala:
  id: 25027
  like: red wine
  also: [Marsala wine]
  portion: 50 g, 1 small glass
  wiki: Marsala wine
  estimates:
    fructose: 2 It is sweetened with grape must, so sweeter styles keep spare fructose.
  tips:
    egg: The kind labelled all'uovo or cremovo is made with egg yolk.
dry vermouth:
  id: 25028
  like: red wine
  also: [vermouth, French vermouth, Noilly Prat]
  portion: 50 g, 1 measure
  wiki: Vermouth
  rows: { bls: P341300, frida: 217 }
sweet vermouth:
  id: 25029
  like: red wine
  also: [red vermouth, vermouth rosso, vermouth bianco]
  portion: 50 g, 1 measure
  wiki: Vermouth
  rows: { bls: P341600, frida: 220 }
sake:
  id: 25030
  also: [nihonshu, cooking sake]
  portion: 90 g, 2 small cups
  roles: wine
  is: [plant, yeast]
  family: rice wines
  traits: [fermented, alcohol]
  tips:
    gluten: Junmai sake is brewed from rice alone. Check cooking sake for added seasonings.
Shaoxing wine:
  id: 25031
  also: [Shaoxing rice wine, Chinese cooking wine, huangjiu, Shaohsing wine]
  portion: 15 g, 1 tablespoon
  roles: wine
  is: [wheat, yeast]
  family: rice wines
  traits: [fermented, alcohol]
  tips:
    gluten: Its starter is made from wheat. Dry sherry does the same job in a stir-fry.
plum wine:
  id: 25032
  also: [umeshu, maesil-ju]
  portion: 60 g, 1 small glass
  wiki: Umeshu
  roles: [wine, liqueur]
  is: [distilled, plant]
  family: sweet liqueurs
  traits: [alcohol]
  estimates:
    sorbitol: 2 Ume plums hold sorbitol, which passes into the drink as they steep.
  risks:
    sulfites: Kinds made on a grape wine base hold sulfites.
    yeast: Some kinds are made on a base of wine fermented with yeast.
mead:
  id: 25033
  also: [honey wine]
  portion: 125 g, 1 small glass
  roles: wine
  is: [honey, yeast]
  traits: [fermented, alcohol]
  estimates:
    fructose: 3 Honey holds more fructose than glucose, and yeast uses the glucose first.
    sorbitol mannitol: 0 Honey brings next to no sugar alcohols.
    fructans: 1 Honey holds some fructans, and not all of them ferment.
    galactans: 0 Honey brings next to no galactans.
    salicylate: 2 It is made from honey, which patient lists rate as rich in salicylate.
    oxalate: 0 Honey and water bring next to no oxalate.
    nickel: 0 Honey and water bring little nickel.
  risks:
    sulfites: Often stabilised with sulfites.
  tips:
    gluten: Braggot is a mead brewed with barley malt.
vodka:
  id: 25034
  portion: 40 g, 1 shot
  roles: spirit
  is: distilled
  family: plain spirits
  traits: [alcohol]
  rows: { bls: P712000, fodmap: vodka, nickel: alcohol-distilled-vodka }
  estimates:
    salicylate: 0 Patient lists put vodka in the negligible salicylate group.
  tips:
    gluten: Distilling leaves gluten behind, even when the base is wheat or rye. Check flavoured kinds.
    wheat: It is often distilled from wheat, but the proteins stay behind in the still.
    corn: Some is distilled from maize, but the proteins stay behind in the still.
    nightshades: Some is distilled from potatoes, and the label usually says so.
    histamine: Clear spirits hold far fewer amines than wine or beer.
gin:
  id: 25035
  also: [London dry gin, genever, jenever]
  portion: 40 g, 1 shot
  roles: spirit
  is: distilled
  family: plain spirits
  traits: [alcohol]
  rows: { bls: P722000, fodmap: gin }
  estimates:
    salicylate: 0 Patient lists put gin in the negligible salicylate group.
  tips:
    treeNuts: A few gins are distilled with almonds, which the label need not name. Ask the maker if you are unsure.
    fructose: Pink and fruit gins are often sweetened after distilling.
whisky:
  id: 25036
  also: [whiskey, Scotch, Scotch whisky, single malt, Irish whiskey, rye whiskey]
  portion: 40 g, 1 shot
  roles: spirit
  is: distilled
  family: plain spirits
  traits: [alcohol]
  rows: { bls: P733000, frida: 286, fodmap: whiskey, nickel: alcohol-distilled-whiskey-scotch }
  estimates:
    salicylate: 0 Patient lists put whisky in the negligible salicylate group.
  tips:
    gluten: It is made from barley or other grains, but distilling leaves the gluten behind.
bourbon:
  id: 25037
  also: [bourbon whiskey, Tennessee whiskey]
  portion: 40 g, 1 shot
  wiki: Bourbon whiskey
  roles: spirit
  is: distilled
  family: plain spirits
  traits: [alcohol]
  rows: { bls: P733000, fodmap: whiskey }
  estimates:
    salicylate: 0 Patient lists put whiskey in the negligible salicylate group.
  risks:
    corn: It is distilled mainly from corn. The proteins stay behind in the still, but some people with a corn allergy avoid it.
rum:
  id: 25038
  also: [dark rum, white rum, golden rum, spiced rum]
  portion: 40 g, 1 shot
  roles: spirit
  is: distilled
  family: plain spirits
  traits: [alcohol]
  rows: { bls: P741000, fodmap: rum }
  estimates:
    salicylate: 2 Patient lists put rum in the high salicylate group.
    fructose: 2 Rum is often sweetened after distilling, and FODMAP advice singles it out for spare fructose.
  tips:
    fructose: Gin, vodka and whisky are not usually sweetened.
cachaça:
  id: 25039
  also: [sugarcane spirit]
  portion: 40 g, 1 shot
  roles: spirit
  is: distilled
  family: plain spirits
  traits: [alcohol]
  rows: { bls: P740000 }
  estimates:
    salicylate: 2 It is close to rum, which patient lists put in the high salicylate group.
    fructose: 1 Like rum, it is often sweetened after distilling and may hold spare fructose.
brandy:
  id: 25040
  also: [Cognac, Armagnac, pisco]
  portion: 40 g, 1 shot
  roles: spirit
  is: distilled
  family: plain spirits
  traits: [alcohol]
  rows: { bls: P620000 }
  estimates:
    salicylate: 1 Patient lists put brandy in the moderate salicylate group.
Calvados:
  id: 25041
  also: [apple brandy, applejack, cider brandy]
  portion: 40 g, 1 shot
  roles: spirit
  is: distilled
  family: plain spirits
  traits: [alcohol]
  rows: { bls: P640000 }
  estimates:
    salicylate: 1 Patient lists put brandy in the moderate salicylate group.
kirsch:
  id: 25042
  also: [Kirschwasser, fruit spirit, eau de vie, slivovitz, pálinka, rakia, Obstler]
  portion: 40 g, 1 shot
  roles: spirit
  is: distilled
  family: plain spirits
  traits: [alcohol]
  rows: { bls: P752100 }
  estimates:
    salicylate: 1 It is a fruit brandy, and patient lists put brandy in the moderate salicylate group.
grappa:
  id: 25043
  also: [pomace brandy, orujo]
  portion: 40 g, 1 shot
  roles: spirit
  is: distilled
  family: plain spirits
  traits: [alcohol]
  estimates:
    salicylate: 1 It is a grape spirit like brandy, which patient lists put in the moderate salicylate group.
tequila:
  id: 25044
  also: [mezcal, mescal]
  portion: 40 g, 1 shot
  roles: spirit
  is: distilled
  family: plain spirits
  traits: [alcohol]
  rows: { bls: P7A4000 }
  estimates:
    salicylate: 1 It is missing from salicylate lists, where spirits not made from grain are moderate or high.
  tips:
    fructose: Gold and flavoured kinds can be sweetened after distilling, so choose a plain blanco.
ouzo:
  id: 25045
  also: [raki, arak, pastis, Pernod, absinthe]
  portion: 40 g, 1 shot
  roles: spirit
  is: distilled
  family: plain spirits
  traits: [alcohol]
  rows: { bls: P7A1000 }
  estimates:
    salicylate: 2 It is flavoured with aniseed, which is rich in salicylate.
aquavit:
  id: 25046
  also: [akvavit]
  portion: 40 g, 1 shot
  wiki: Akvavit
  roles: spirit
  is: distilled
  family: plain spirits
  traits: [alcohol]
  rows: { bls: P7A3000 }
  estimates:
    salicylate: 1 Its caraway and dill flavourings may bring some salicylate.
soju:
  id: 25047
  also: [shochu]
  portion: 50 g, 1 small glass
  roles: spirit
  is: distilled
  family: plain spirits
  traits: [alcohol]
  estimates:
    salicylate: 0 Like vodka, it is a plain spirit from starch, with next to no salicylate.
    fructose: 1 Everyday soju is often sweetened with fructose, and fruit flavours hold more.
orange liqueur:
  id: 25048
  also: [triple sec, Cointreau, Grand Marnier, curaçao]
  portion: 25 g, 1 measure
  wiki: Triple sec
  roles: liqueur
  is: [distilled, plant]
  family: sweet liqueurs
  traits: [alcohol, liberator]
  estimates:
    fructose: 0 It is sweetened with plain sugar, which brings no spare fructose.
limoncello:
  id: 25049
  also: [lemon liqueur]
  portion: 25 g, 1 measure
  roles: liqueur
  is: [distilled, plant]
  family: sweet liqueurs
  traits: [alcohol, liberator]
  estimates:
    fructose: 0 It is sweetened with plain sugar, which brings no spare fructose.
  tips:
    dairy: Crema di limoncello is a different drink, made with milk.
amaretto:
  id: 25050
  also: [almond liqueur, Disaronno]
  portion: 25 g, 1 measure
  roles: liqueur
  is: [distilled, plant]
  family: sweet liqueurs
  traits: [alcohol]
  rows: { bls: P540100 }
  risks:
    treeNuts: Some brands are flavoured with almonds, and others with apricot kernels.
hazelnut liqueur:
  id: 25051
  also: [Frangelico]
  portion: 25 g, 1 measure
  wiki: Frangelico
  roles: liqueur
  is: [distilled, tree nut]
  family: sweet liqueurs
  traits: [alcohol]
coffee liqueur:
  id: 25052
  also: [Kahlúa, Tia Maria]
  portion: 25 g, 1 measure
  roles: liqueur
  is: [distilled, plant]
  family: sweet liqueurs
  traits: [alcohol]
  rows: { bls: P550000 }
  risks:
    corn: Some brands are sweetened with corn syrup.
cream liqueur:
  id: 25053
  also: [Irish cream, Baileys, Amarula]
  portion: 50 g, 1 small glass
  roles: liqueur
  is: [distilled, milk]
  family: sweet liqueurs
  traits: [alcohol]
  rows: { bls: P5A1000 }
  estimates:
    salicylate: 1 Cream and whiskey are low in salicylate, but the flavourings bring some.
    fructose: 0 It is sweetened with plain sugar, which brings no spare fructose.
advocaat:
  id: 25054
  also: [egg liqueur, Eierlikör]
  portion: 50 g, 1 small glass
  roles: liqueur
  is: [distilled, egg]
  family: sweet liqueurs
  traits: [alcohol]
  rows: { bls: P546000 }
  estimates:
    salicylate: 1 Its brandy brings a moderate amount of salicylate.
    lactose: 1 The classic recipe has no lactose, but some versions add milk or cream.
  risks:
    dairy: Some versions are made with milk or cream.
crème de cassis:
  id: 25055
  also: [cassis, blackcurrant liqueur, berry liqueur]
  portion: 25 g, 1 measure
  roles: liqueur
  is: [distilled, plant]
  family: sweet liqueurs
  traits: [alcohol]
  estimates:
    salicylate: 3 Patient lists put blackcurrants in the very high salicylate group.
cherry brandy:
  id: 25056
  also: [cherry liqueur]
  portion: 25 g, 1 measure
  wiki: Cherry liqueur
  roles: liqueur
  is: [distilled, plant]
  family: sweet liqueurs
  traits: [alcohol]
  estimates:
    sorbitol: 1 Cherries hold sorbitol, and some passes into the liqueur.
  risks:
    treeNuts: Some brands are flavoured with bitter almond.
sloe gin:
  id: 25057
  also: [damson gin]
  portion: 25 g, 1 measure
  roles: liqueur
  is: [distilled, plant]
  family: sweet liqueurs
  traits: [alcohol]
  estimates:
    sorbitol: 1 Sloes and damsons hold sorbitol, and some passes into the gin.
  risks:
    treeNuts: Many recipes add almonds or almond extract.
peach schnapps:
  id: 25058
  also: [peach liqueur, Archers]
  portion: 25 g, 1 measure
  wiki: Schnapps
  roles: liqueur
  is: [distilled, plant]
  family: sweet liqueurs
  traits: [alcohol]
  rows: { bls: P530000 }
coconut rum:
  id: 25059
  also: [Malibu, coconut liqueur]
  portion: 25 g, 1 measure
  wiki: Malibu (rum)
  roles: liqueur
  is: [distilled, plant]
  family: sweet liqueurs
  traits: [alcohol]
sambuca:
  id: 25060
  also: [anisette, aniseed liqueur]
  portion: 25 g, 1 measure
  roles: liqueur
  is: [distilled, plant]
  family: sweet liqueurs
  traits: [alcohol]
herbal liqueur:
  id: 25061
  also: [Jägermeister, amaro, Chartreuse, fernet]
  portion: 25 g, 1 measure
  wiki: Liqueur
  roles: liqueur
  is: [distilled, plant]
  family: sweet liqueurs
  traits: [alcohol]
  rows: { bls: P560000 }
  estimates:
    salicylate: 3 It is steeped with many herbs and spices, which are rich in salicylate.
  risks:
    honey: Some recipes are sweetened with honey.
honey liqueur:
  id: 25062
  also: [Drambuie, Bénédictine, krupnik]
  portion: 25 g, 1 measure
  wiki: Liqueur
  roles: liqueur
  is: [distilled, honey]
  family: sweet liqueurs
  traits: [alcohol]
  estimates:
    fructose: 2 Honey holds more fructose than glucose.
    salicylate: 3 Honey, herbs and spices are all rich in salicylate.
bitter aperitif:
  id: 25063
  also: [Campari, Aperol]
  portion: 50 g, 1 double measure
  wiki: Apéritif and digestif
  roles: liqueur
  is: [distilled, plant]
  family: sweet liqueurs
  traits: [alcohol]
  rows: { bls: P560100, frida: 229 }
cocktail bitters:
  id: 25064
  also: [Angostura bitters, aromatic bitters]
  portion: 1 g, 2 dashes
  wiki: Bitters
  roles: liqueur
  is: [distilled, plant]
  family: sweet liqueurs
  traits: [alcohol]
  estimates:
    fructose: 0 A few dashes bring next to no fructose.
shandy:
  id: 25065
  also: [Radler, panaché]
  portion: 330 g, 1 bottle
  roles: beer and cider
  made: { lager: 50, lemonade: 50 }
  rows: { bls: P192000 }
alcopop:
  id: 25066
  also: [wine cooler, premixed spirit drink]
  portion: 275 g, 1 bottle
  roles: cocktail
  made: { lemonade: 89, vodka: 11 }
  rows: { bls: P8A2000 }
  risks:
    gluten: In North America most are brewed from barley malt.
    yeast: Many have a base of malt or wine fermented with yeast.
    sulfites: Kinds with a wine base hold sulfites.
mulled wine:
  id: 25067
  also: [Glühwein, vin chaud]
  portion: 200 g, 1 mug
  roles: [cocktail, wine]
  made: { red wine: 87, sugar: 8, orange juice: 5, cinnamon: 0.05, cloves: 0.02 }
  often: { honey: 2, brandy: 3 }
  rows: { bls: P281000 }
  tips:
    treeNuts: Nordic glögg is similar, but is served with almonds.
sangria:
  id: 25068
  portion: 200 g, 1 glass
  roles: cocktail
  made: { red wine: 60, orange juice: 15, lemonade: 14, apple: 4, brandy: 4, sugar: 3 }
spritzer:
  id: 25069
  also: [white wine spritzer]
  portion: 250 g, 1 tall glass
  roles: [cocktail, wine]
  made: { white wine: 50, sparkling water: 50 }
  rows: { bls: P285000 }
  tips:
    fructose: Ask for soda water, as some bars use lemonade.
spritz:
  id: 25070
  also: [Aperol spritz, Campari spritz]
  portion: 180 g, 1 glass
  wiki: Spritz (cocktail)
  roles: cocktail
  made: { sparkling wine: 50, bitter aperitif: 33, sparkling water: 17 }
mimosa:
  id: 25071
  also: [Buck's fizz]
  portion: 150 g, 1 flute
  wiki: Mimosa (cocktail)
  roles: cocktail
  made: { sparkling wine: 50, orange juice: 50 }
  rows: { bls: P3A2000 }
Bellini:
  id: 25072
  portion: 150 g, 1 flute
  wiki: Bellini (cocktail)
  roles: cocktail
  made: { sparkling wine: 67, peach: 33 }
gin and tonic:
  id: 25073
  also: [G&T]
  portion: 200 g, 1 glass
  roles: cocktail
  made: { tonic water: 75, gin: 25 }
  rows: { bls: P9A4000 }
  tips:
    fructose: Slimline tonic has no fructose.
rum and cola:
  id: 25074
  also: [rum and Coke, Cuba libre]
  portion: 200 g, 1 glass
  wiki: Rum and Coke
  roles: cocktail
  made: { cola: 70, rum: 25, lime juice: 5 }
  rows: { bls: P9A7100 }
mojito:
  id: 25075
  portion: 200 g, 1 glass
  roles: cocktail
  made: { sparkling water: 58, rum: 24, lime juice: 12, sugar: 5, mint: 1 }
  rows: { bls: P9A7110 }
margarita:
  id: 25076
  portion: 100 g, 1 glass
  roles: cocktail
  made: { tequila: 50, orange liqueur: 25, lime juice: 24.5, salt: 0.5 }
  often: { agave syrup: 8 }
  rows: { bls: P9B4000 }
  risks:
    sulfites: Bottled citrus juice and ready-made sour mix are often preserved with sulfites.
  tips:
    fructose: Ask for it without agave syrup or ready-made sour mix.
daiquiri:
  id: 25077
  portion: 90 g, 1 glass
  roles: cocktail
  made: { rum: 65, lime juice: 25, sugar: 10 }
  risks:
    sulfites: Bottled citrus juice and ready-made sour mix are often preserved with sulfites.
caipirinha:
  id: 25078
  portion: 100 g, 1 glass
  roles: cocktail
  made: { cachaça: 60, lime juice: 26, sugar: 14 }
  rows: { bls: P9A9000 }
piña colada:
  id: 25079
  portion: 200 g, 1 glass
  roles: cocktail
  made: { pineapple juice: 52, rum: 25, coconut cream: 17, sugar: 6 }
  often: { cream: 10 }
  rows: { bls: P9A7000 }
martini:
  id: 25080
  also: [dry martini, vodka martini]
  portion: 75 g, 1 glass
  wiki: Martini (cocktail)
  roles: cocktail
  made: { gin: 84, dry vermouth: 16 }
espresso martini:
  id: 25081
  portion: 110 g, 1 glass
  roles: cocktail
  made: { vodka: 44, espresso: 27, coffee liqueur: 25, sugar: 4 }
negroni:
  id: 25082
  portion: 90 g, 1 glass
  roles: cocktail
  made: { gin: 34, sweet vermouth: 33, bitter aperitif: 33 }
old fashioned:
  id: 25083
  portion: 70 g, 1 glass
  wiki: Old fashioned (cocktail)
  roles: cocktail
  made: { bourbon: 80, water: 13, sugar: 6, cocktail bitters: 1 }
Manhattan:
  id: 25084
  portion: 75 g, 1 glass
  wiki: Manhattan (cocktail)
  roles: cocktail
  made: { whisky: 70, sweet vermouth: 29, cocktail bitters: 1 }
  often: { bourbon: 70 }
whisky sour:
  id: 25085
  also: [whiskey sour]
  portion: 110 g, 1 glass
  wiki: Whiskey sour
  roles: cocktail
  made: { bourbon: 48, lemon juice: 25, water: 17, sugar: 10 }
  often: { egg white: 15 }
  risks:
    sulfites: Bottled citrus juice and ready-made sour mix are often preserved with sulfites.
  tips:
    egg: The foam is usually egg white. Ask for it without, from a clean shaker.
pisco sour:
  id: 25086
  portion: 130 g, 1 glass
  roles: cocktail
  made: { brandy: 46, lime juice: 23, egg white: 16, sugar: 9, water: 5.5, cocktail bitters: 0.5 }
cosmopolitan:
  id: 25087
  portion: 100 g, 1 glass
  wiki: Cosmopolitan (cocktail)
  roles: cocktail
  made: { vodka: 40, cranberry juice: 30, orange liqueur: 15, lime juice: 15 }
Moscow mule:
  id: 25088
  portion: 180 g, 1 mug
  roles: cocktail
  made: { ginger beer: 69, vodka: 25, lime juice: 6 }
Bloody Mary:
  id: 25089
  portion: 200 g, 1 glass
  wiki: Bloody Mary (cocktail)
  roles: cocktail
  made: { tomato juice: 68, vodka: 23, lemon juice: 7, Worcestershire sauce: 1.5, salt: 0.3, celery seed: 0.1, cayenne pepper: 0.05 }
  often: { celery: 8 }
  rows: { bls: P9A5100 }
  tips:
    fish: Worcestershire sauce holds anchovies, so ask for it without.
    molluscs: A Caesar looks the same, but is made with clam juice.
Long Island iced tea:
  id: 25090
  portion: 200 g, 1 glass
  roles: cocktail
  made: { cola: 44, lemon juice: 13, vodka: 7.5, gin: 7.5, rum: 7.5, tequila: 7.5, orange liqueur: 7.5, sugar: 5.5 }
  risks:
    sulfites: Bottled citrus juice and ready-made sour mix are often preserved with sulfites.
Irish coffee:
  id: 25091
  portion: 200 g, 1 glass
  roles: cocktail
  made: { coffee: 60, whisky: 20, double cream: 16, brown sugar: 4 }
  rows: { cofid: 17-594 }
hot toddy:
  id: 25092
  also: [hot whisky]
  portion: 200 g, 1 mug
  roles: cocktail
  made: { water: 63, whisky: 22, honey: 8, lemon juice: 7 }
  often: { cinnamon: 0.05, cloves: 0.02 }
White Russian:
  id: 25093
  portion: 100 g, 1 glass
  wiki: White Russian (cocktail)
  roles: cocktail
  made: { vodka: 50, cream: 28, coffee liqueur: 22 }
rice wine:
  id: 25094
  also: [Chinese rice wine, mijiu, cheongju]
  portion: 15 g, 1 tablespoon
  roles: wine
  is: [plant, yeast]
  family: rice wines
  traits: [fermented, alcohol]
  risks:
    gluten wheat: Chinese and Korean rice wines are often brewed with a wheat starter.
eggnog:
  id: 25095
  portion: 125 g, 1 small glass
  roles: cocktail
  made: { milk: 55, cream: 20, egg: 14, sugar: 11, nutmeg: 0.1 }
  often: { rum: 12, high-fructose corn syrup: 6 }
  rows: { bls: P8A3000 }
Caesar cocktail:
  id: 25096
  also: [Bloody Caesar]
  portion: 200 g, 1 glass
  wiki: Caesar (cocktail)
  roles: cocktail
  made: { Bloody Mary: 99, clams: 1 }
  often: { high-fructose corn syrup: 3, MSG: 0.2, onion powder: 0.1, garlic powder: 0.05 }
summer cup:
  id: 25097
  also: [Pimm's, Pimm's and lemonade]
  portion: 220 g, 1 tall glass
  wiki: Fruit cup (cocktail)
  roles: cocktail
  made: { lemonade: 68, gin: 12, bitter aperitif: 10, strawberry: 4, orange: 3, cucumber: 2.5, mint: 0.5 }
  often: { sweet vermouth: 8 }
kir royale:
  id: 25098
  also: [kir royal]
  portion: 130 g, 1 flute
  wiki: Kir (cocktail)
  roles: cocktail
  made: { sparkling wine: 90, crème de cassis: 10 }
  rows: { bls: P9A8000 }
tequila sunrise:
  id: 25099
  portion: 170 g, 1 glass
  roles: cocktail
  made: { orange juice: 64, tequila: 26, sugar syrup: 10 }
  often: { glucose-fructose syrup: 5, food colouring: 0.02 }
  rows: { bls: P9A6000 }
sex on the beach:
  id: 25100
  portion: 180 g, 1 glass
  wiki: Sex on the Beach
  roles: cocktail
  made: { orange juice: 32, cranberry juice: 32, vodka: 24, peach schnapps: 12 }
  rows: { bls: P9A5110 }
Hugo spritz:
  id: 25101
  also: [Hugo cocktail, elderflower spritz]
  portion: 220 g, 1 glass
  wiki: Hugo (cocktail)
  roles: cocktail
  made: { sparkling wine: 60, sparkling water: 26, elderflower cordial: 10, lime juice: 3, mint: 0.5 }
  rows: { bls: P9A8100 }
apple schnapps:
  id: 25102
  also: [Apfelkorn, apple liqueur]
  portion: 40 g, 1 measure
  wiki: Apfelkorn
  roles: liqueur
  made: { vodka: 47, apple juice: 40, sugar: 13 }
  rows: { bls: P571000 }
Federweisser:
  id: 25103
  like: sweet white wine
  also: [Sturm, Sauser]
  rows: { bls: P289000 }
  estimates:
    fructose: 2 Yeast uses up glucose first, so part-fermented grape juice is often left with an excess of fructose.
alcohol-free wheat beer:
  id: 25104
  like: alcohol-free beer
  portion: 500 g, 1 tall glass
  wiki: Low-alcohol beer
  is: [wheat, barley, yeast]
  rows: { bls: P151110 }
  estimates:
    fructans: 2 Fermentation is often stopped early, which leaves more of the wheat's fructans, and they add up over a tall glass.
