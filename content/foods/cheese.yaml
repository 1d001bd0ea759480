Cheddar:
  id: 11001
  also: [cheese, Cheddar cheese, mature Cheddar, sharp Cheddar, extra mature Cheddar, vintage Cheddar, tasty cheese, hard cheese, aged Cheddar]
  portion: 30 g, 1 matchbox-sized piece
  wiki: Cheddar cheese
  roles: [melting cheese, grating cheese]
  is: milk
  family: ripened firm cheese
  traits: [aged]
  rows: { bls: M303700, frida: 321, amines: [cheese-cheddar-1989, cheese-cheddar-fluorometric], nickel: cheese-cheddar-sharp-mild, oxalate: cheese-cheddar-2023 = 1 oz }
  tips:
    histamine: The longer it has matured, the more amines it tends to hold. Mozzarella melts as well and holds far less.
    lactose: Read the sugars line on the label. In a plain cheese, next to no sugar means next to no lactose.

mild Cheddar:
  id: 11002
  also: [young Cheddar, mild cheese]
  portion: 30 g, 1 matchbox-sized piece
  wiki: Cheddar cheese
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [fermented]
  rows: { bls: M303700, nickel: cheese-cheddar-sharp-mild, oxalate: cheese-cheddar-2023 = 1 oz }
  tips:
    histamine: Buy a small block and grate it as you need it. Cut and grated cheese ages faster.

Red Leicester:
  id: 11003
  also: [Leicester cheese]
  portion: 30 g, 1 matchbox-sized piece
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [aged]
  rows: { cofid: 12-485 }
  tips:
    salicylate: Its orange colour is annatto, which some people who react to salicylate also avoid.

Double Gloucester:
  id: 11004
  also: [Gloucester cheese]
  portion: 30 g, 1 matchbox-sized piece
  wiki: Gloucester cheese
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [aged]
  rows: { cofid: 12-487 }
  tips:
    salicylate: Its orange colour is annatto, which some people who react to salicylate also avoid.

Cheshire cheese:
  id: 11005
  portion: 30 g, 1 matchbox-sized piece
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [fermented]
  rows: { frida: 214, cofid: 12-486, oxalate: cheese-cheshire-1962 }

Lancashire cheese:
  id: 11006
  portion: 30 g, 1 matchbox-sized piece
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [fermented]
  rows: { cofid: 12-488 }

Wensleydale:
  id: 11007
  also: [Wensleydale cheese]
  portion: 30 g, 1 matchbox-sized piece
  wiki: Wensleydale cheese
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [fermented]
  rows: { cofid: 12-489 }
  tips:
    fodmap: This is for the plain cheese. Kinds with apricot or cranberries bring the sugars of the fruit.

Caerphilly:
  id: 11008
  also: [Caerphilly cheese]
  portion: 30 g, 1 matchbox-sized piece
  wiki: Caerphilly cheese
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [fermented]
  rows: { cofid: 12-132 }

Emmental:
  id: 11009
  also: [Emmentaler, Emmenthal, Swiss cheese]
  portion: 30 g, 1 matchbox-sized piece
  wiki: Emmental cheese
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [aged]
  rows: { bls: M304600, frida: 261, amines: [cheese-emmental-1989, cheese-swiss-fluorometric], nickel: cheese-swiss }
  risks:
    meat beef: Often set with rennet from a calf's stomach, unless it is labelled vegetarian.
  tips:
    histamine: Histamine varies widely from one wheel to the next, so one good experience says little about another piece.

Gruyère:
  id: 11010
  also: [Gruyère cheese]
  portion: 30 g, 1 matchbox-sized piece
  wiki: Gruyère cheese
  roles: [melting cheese, grating cheese]
  is: milk
  family: ripened firm cheese
  traits: [aged]
  rows: { bls: M305700, frida: 341 }
  risks:
    meat beef: Usually set with rennet from a calf's stomach.

Comté:
  id: 11011
  also: [Comté cheese, Beaufort]
  portion: 30 g, 1 matchbox-sized piece
  wiki: Comté cheese
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [aged]
  rows: { ciqual: 12110 }
  risks:
    meat beef: Usually set with rennet from a calf's stomach.

Appenzeller:
  id: 11012
  also: [Appenzeller cheese]
  portion: 30 g, 1 matchbox-sized piece
  wiki: Appenzeller cheese
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [aged]
  rows: { bls: M301700 }
  risks:
    meat beef: Usually set with rennet from a calf's stomach.
    yeast: Yeasts are usually among the cultures that ripen its rind.
  tips:
    sulfites: The rind is washed with a herbal brine that can include wine or cider, so cut it off.

Bergkäse:
  id: 11013
  also: [mountain cheese, Alpine cheese]
  portion: 30 g, 1 matchbox-sized piece
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [aged]
  rows: { bls: M302700 }
  risks:
    meat beef: Usually set with rennet from a calf's stomach.
    yeast: Yeasts are usually among the cultures that ripen its rind.

raclette:
  id: 11014
  also: [raclette cheese]
  portion: 100 g, 4 slices
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [aged]
  rows: { bls: M307700 }
  risks:
    yeast: Yeasts are usually among the cultures that ripen its rind.
    meat beef: Often set with rennet from a calf's stomach, unless it is labelled vegetarian.

Gouda:
  id: 11015
  also: [young Gouda, Gouda cheese]
  portion: 30 g, 1 matchbox-sized piece
  wiki: Gouda cheese
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [fermented]
  rows: { bls: M402600, amines: cheese-gouda-fluorometric }
  risks:
    egg: Some makers add lysozyme, a preservative from egg white.
  tips:
    histamine: Young Gouda, only a few weeks old, is among the ripened cheeses that people manage best.

aged Gouda:
  id: 11016
  also: [mature Gouda, old Gouda]
  portion: 30 g, 1 matchbox-sized piece
  wiki: Gouda cheese
  roles: grating cheese
  is: milk
  family: ripened firm cheese
  traits: [aged]
  rows: { bls: M402600 }
  risks:
    egg: Some makers add lysozyme, a preservative from egg white.
    meat beef: Often set with rennet from a calf's stomach, unless it is labelled vegetarian.

Edam:
  id: 11017
  also: [Edam cheese, Edamer, queso de bola, Babybel]
  portion: 30 g, 1 matchbox-sized piece
  wiki: Edam cheese
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [fermented]
  rows: { bls: M401500 }
  risks:
    egg: Some makers add lysozyme, a preservative from egg white.
  tips:
    egg: Look for lysozyme or E1105 on the label.

Maasdam:
  id: 11018
  also: [Leerdammer, Maasdammer]
  portion: 30 g, 1 matchbox-sized piece
  wiki: Maasdam cheese
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [fermented]
  rows: { ciqual: 12741 }

Jarlsberg:
  id: 11019
  also: [Jarlsberg cheese]
  portion: 30 g, 1 matchbox-sized piece
  wiki: Jarlsberg cheese
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [aged]
  rows: { bls: M309600 }

Havarti:
  id: 11020
  also: [Havarti cheese]
  portion: 30 g, 1 matchbox-sized piece
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [fermented]
  rows: { bls: M508600, frida: 161 }

Danbo:
  id: 11021
  also: [Danbo cheese]
  portion: 30 g, 1 matchbox-sized piece
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [fermented]
  rows: { bls: M506600, frida: 109 }
  risks:
    yeast: Yeasts are usually among the cultures that ripen its rind.

Tilsit:
  id: 11022
  also: [Tilsiter, Esrom]
  portion: 30 g, 1 matchbox-sized piece
  wiki: Tilsit cheese
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [aged]
  rows: { bls: M403600 }
  risks:
    yeast: Yeasts are usually among the cultures that ripen its rind.
    egg: Some makers add lysozyme, a preservative from egg white.

Butterkäse:
  id: 11023
  also: [butter cheese]
  portion: 30 g, 1 matchbox-sized piece
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [fermented]
  rows: { bls: M501600 }
  tips:
    histamine: It ripens for only a few weeks, so it is among the ripened cheeses that people manage best.

Fontina:
  id: 11024
  also: [Fontal]
  portion: 30 g, 1 matchbox-sized piece
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [aged]
  rows: { bls: M406700 }
  risks:
    meat beef: Usually set with rennet from a calf's stomach.
    yeast: Yeasts are usually among the cultures that ripen its rind.

provolone:
  id: 11025
  also: [caciocavallo, provolone cheese]
  portion: 30 g, 1 matchbox-sized piece
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [aged]
  rows: { bls: M313600, amines: cheese-provolone-fluorometric }
  risks:
    egg: Some makers add lysozyme, a preservative from egg white.
    meat beef: Usually set with rennet from a calf's stomach.

Asiago:
  id: 11026
  also: [Montasio]
  portion: 30 g, 1 matchbox-sized piece
  wiki: Asiago cheese
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [aged]
  risks:
    egg: Some makers add lysozyme, a preservative from egg white.
    meat beef: Usually set with rennet from a calf's stomach.

Manchego:
  id: 11027
  also: [queso manchego]
  portion: 30 g, 1 matchbox-sized piece
  roles: grating cheese
  is: milk
  family: ripened firm cheese
  traits: [aged]
  risks:
    egg: Some makers add lysozyme, a preservative from egg white.
    meat beef: Usually set with rennet from a calf's stomach.
  tips:
    egg: Look for lysozyme or E1105 on the label. Raw-milk farmhouse wheels are more often made without it.

Ossau-Iraty:
  id: 11028
  also: [Basque sheep's cheese]
  portion: 30 g, 1 matchbox-sized piece
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [aged]
  rows: { ciqual: 12119 }
  risks:
    meat beef: Usually set with rennet from a calf's stomach.

Mimolette:
  id: 11029
  portion: 30 g, 1 matchbox-sized piece
  roles: grating cheese
  is: milk
  family: ripened firm cheese
  traits: [aged]
  rows: { ciqual: 12740 }
  risks:
    meat beef: Often set with rennet from a calf's stomach, unless it is labelled vegetarian.
  tips:
    salicylate: Its orange colour is annatto, which some people who react to salicylate also avoid.

tomme:
  id: 11030
  also: [Tomme de Savoie]
  portion: 30 g, 1 matchbox-sized piece
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [aged]
  rows: { ciqual: 12771 }
  risks:
    meat beef: Usually set with rennet from a calf's stomach.
    yeast: Yeasts are usually among the cultures that ripen its rind.

Morbier:
  id: 11031
  portion: 30 g, 1 matchbox-sized piece
  wiki: Morbier cheese
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [aged]
  rows: { ciqual: 12743 }
  risks:
    meat beef: Usually set with rennet from a calf's stomach.
    yeast: Yeasts are usually among the cultures that ripen its rind.

Port Salut:
  id: 11032
  also: [Saint-Paulin, Trappist cheese]
  portion: 30 g, 1 matchbox-sized piece
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [fermented]
  rows: { bls: M505700 }
  risks:
    egg: Some makers add lysozyme, a preservative from egg white.

kashkaval:
  id: 11033
  also: [kaşar, kasseri, cașcaval]
  portion: 30 g, 1 matchbox-sized piece
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [aged]

hard goat's cheese:
  id: 11034
  also: [goat Gouda, goat Cheddar, aged goat cheese]
  portion: 30 g, 1 matchbox-sized piece
  wiki: Goat cheese
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [aged]
  rows: { bls: M6A3700, frida: 1777 }
  risks:
    egg: Some makers add lysozyme, a preservative from egg white.

Monterey Jack:
  id: 11035
  also: [Jack cheese]
  portion: 30 g, 1 matchbox-sized piece
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [fermented]
  rows: { nickel: cheese-monterey-jack }

Colby:
  id: 11036
  also: [Colby cheese, Colby Jack]
  portion: 30 g, 1 matchbox-sized piece
  wiki: Colby cheese
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [fermented]
  rows: { amines: cheese-colby-fluorometric }
  tips:
    salicylate: Its orange colour is annatto, which some people who react to salicylate also avoid.

Muenster:
  id: 11037
  also: [American Muenster, Muenster cheese]
  portion: 30 g, 1 matchbox-sized piece
  wiki: Muenster cheese
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [fermented]
  risks:
    nightshades: Its orange rind is coloured with paprika or annatto.

smoked cheese:
  id: 11038
  also: [smoked Cheddar, smoked Gouda]
  portion: 30 g, 1 matchbox-sized piece
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [aged, smoked]
  risks:
    nightshades: Often dusted with paprika.

scamorza:
  id: 11039
  also: [smoked mozzarella, scamorza affumicata]
  portion: 30 g, 1 matchbox-sized piece
  roles: melting cheese
  is: milk
  family: ripened firm cheese
  traits: [cultured, smoked]

Parmesan:
  id: 11040
  also: [Parmigiano Reggiano, Parmesan cheese, parmigiano]
  portion: 15 g, 3 tablespoons, grated
  roles: grating cheese
  is: milk
  family: ripened firm cheese
  traits: [aged]
  rows: { bls: M306400, frida: 721 }
  risks:
    meat beef: True Parmesan is always set with rennet from a calf's stomach.
  tips:
    egg: Parmigiano Reggiano may not have egg lysozyme added, but Grana Padano and grated Italian blends often do.
    lactose: Its long ripening makes it naturally free of lactose, so there is no need for a special version.

Grana Padano:
  id: 11041
  also: [grana, Italian hard cheese]
  portion: 15 g, 3 tablespoons, grated
  roles: grating cheese
  is: milk
  family: ripened firm cheese
  traits: [aged]
  rows: { frida: 308, ciqual: 12123 }
  risks:
    meat beef: Usually set with rennet from a calf's stomach.
    egg: Usually made with lysozyme, a preservative from egg white.
  tips:
    egg: Parmigiano Reggiano is made without it.

pecorino:
  id: 11042
  also: [Pecorino Romano, Romano cheese, pecorino sardo, pecorino toscano]
  portion: 15 g, 3 tablespoons, grated
  roles: grating cheese
  is: milk
  family: ripened firm cheese
  traits: [aged]
  risks:
    meat beef: Usually set with rennet from a lamb's or calf's stomach.
  tips:
    dairy: It is made from sheep's milk, to which most people with a cow's milk allergy also react.

kefalotyri:
  id: 11043
  also: [kefalograviera, graviera]
  portion: 15 g, 3 tablespoons, grated
  roles: grating cheese
  is: milk
  family: ripened firm cheese
  traits: [aged]
  risks:
    meat: Traditionally set with rennet from a lamb's or kid's stomach.

Cotija:
  id: 11044
  also: [queso Cotija]
  portion: 15 g, 3 tablespoons, grated
  wiki: Cotija cheese
  roles: grating cheese
  is: milk
  family: ripened firm cheese
  traits: [aged]

Brie:
  id: 11045
  also: [Brie de Meaux, Brie cheese, Coulommiers]
  portion: 30 g, 1 small wedge
  roles: soft cheese
  is: milk
  family: ripened soft cheese
  traits: [fermented, otherAmines]
  rows: { bls: M601700, frida: 1313 }
  risks:
    yeast: Yeasts are usually among the cultures that ripen its rind.
    meat beef: Often set with rennet from a calf's stomach, unless it is labelled vegetarian.
  tips:
    histamine: Amines gather near the rind and rise as the cheese turns runny, so a young, firm piece is the better choice.

Camembert:
  id: 11046
  also: [Camembert cheese]
  portion: 30 g, 1 small wedge
  roles: soft cheese
  is: milk
  family: ripened soft cheese
  traits: [fermented, otherAmines]
  rows: { bls: M602700, frida: 1277, amines: [cheese-camembert-1989, cheese-camembert-fluorometric] }
  risks:
    yeast: Yeasts are usually among the cultures that ripen its rind.
    meat beef: Often set with rennet from a calf's stomach, unless it is labelled vegetarian.

triple-cream cheese:
  id: 11047
  also: [Brillat-Savarin, Saint-André, Délice de Bourgogne]
  portion: 30 g, 1 small wedge
  wiki: Brillat-Savarin cheese
  roles: soft cheese
  is: milk
  family: ripened soft cheese
  traits: [fermented, otherAmines]
  rows: { bls: M600900 }
  risks:
    yeast: Yeasts are usually among the cultures that ripen its rind.
    meat beef: Often set with rennet from a calf's stomach, unless it is labelled vegetarian.

goat's cheese:
  id: 11048
  also: [goat cheese, chèvre, goat's cheese log, crottin, bûche de chèvre]
  portion: 30 g, 1 thick slice
  wiki: Goat cheese
  roles: soft cheese
  is: milk
  family: ripened soft cheese
  traits: [fermented, otherAmines]
  rows: { bls: M6A9600, frida: 1775 }
  risks:
    yeast: Yeasts are usually among the cultures that ripen its rind.
    meat beef: French kinds are often set with rennet from a calf's or kid's stomach.
  tips:
    histamine: Fresh goat's cheese with no rind has had less time to form amines.
    dairy: Most people who are allergic to cow's milk react to goat's cheese too.

Reblochon:
  id: 11049
  portion: 30 g, 1 small wedge
  roles: [soft cheese, melting cheese]
  is: milk
  family: ripened soft cheese
  traits: [aged]
  rows: { ciqual: 12045 }
  risks:
    yeast: Yeasts are usually among the cultures that ripen its rind.
    meat beef: Usually set with rennet from a calf's stomach.

Taleggio:
  id: 11050
  portion: 30 g, 1 small wedge
  wiki: Taleggio cheese
  roles: [soft cheese, melting cheese]
  is: milk
  family: ripened soft cheese
  traits: [aged]
  risks:
    yeast: Yeasts are usually among the cultures that ripen its rind.
    meat beef: Usually set with rennet from a calf's stomach.

Époisses:
  id: 11051
  also: [Époisses de Bourgogne]
  portion: 30 g, 1 small wedge
  roles: soft cheese
  is: milk
  family: ripened soft cheese
  traits: [aged]
  rows: { ciqual: 12038 }
  risks:
    yeast: Yeasts are usually among the cultures that ripen its rind.
    meat beef: Usually set with rennet from a calf's stomach.

Munster:
  id: 11052
  also: [Munster-Géromé]
  portion: 30 g, 1 small wedge
  wiki: Munster cheese
  roles: soft cheese
  is: milk
  family: ripened soft cheese
  traits: [aged]
  rows: { bls: M604600 }
  risks:
    yeast: Yeasts are usually among the cultures that ripen its rind.
    meat beef: Usually set with rennet from a calf's stomach.

Limburger:
  id: 11053
  also: [Romadur, Herve cheese]
  portion: 30 g, 1 small wedge
  roles: soft cheese
  is: milk
  family: ripened soft cheese
  traits: [aged]
  rows: { bls: M603500 }
  risks:
    yeast: Yeasts are usually among the cultures that ripen its rind.

Vacherin:
  id: 11054
  also: [Mont d'Or, Vacherin Mont d'Or]
  portion: 30 g, 2 tablespoons
  roles: soft cheese
  is: milk
  family: ripened soft cheese
  traits: [aged]
  rows: { ciqual: 12051 }
  risks:
    yeast: Yeasts are usually among the cultures that ripen its rind.
    meat beef: Usually set with rennet from a calf's stomach.

Harzer:
  id: 11055
  also: [Handkäse, sour milk cheese, Olomouc cheese]
  portion: 30 g, 1 small round
  roles: soft cheese
  is: milk
  family: ripened soft cheese
  traits: [aged]
  rows: { bls: M730100 }
  risks:
    yeast: Yeasts are usually among the cultures that ripen its rind.

beer-washed cheese:
  id: 11056
  also: [Chimay cheese, ale-washed cheese]
  portion: 30 g, 1 small wedge
  wiki: Washed-rind cheese
  roles: soft cheese
  is: [milk, barley, yeast]
  family: ripened soft cheese
  traits: [aged]
  risks:
    wheat: The beer used for washing is often brewed with some wheat.

blue cheese:
  id: 11057
  also: [Danish blue, Danablu, bleu cheese, Bleu d'Auvergne, Saint Agur, Fourme d'Ambert, blue vein cheese]
  portion: 30 g, 1 small wedge
  roles: blue cheese
  is: milk
  family: blue-veined cheese
  traits: [aged]
  rows: { bls: M502700, frida: 138 }
  risks:
    yeast: Yeasts usually grow alongside the blue mould as it ripens.
  tips:
    gluten: The mould is sometimes grown on bread, but coeliac societies count blue cheese as gluten-free.

Stilton:
  id: 11058
  also: [blue Stilton, Shropshire Blue]
  portion: 30 g, 1 small wedge
  wiki: Stilton cheese
  roles: blue cheese
  is: milk
  family: blue-veined cheese
  traits: [aged]
  rows: { cofid: 12-367 }
  risks:
    yeast: Yeasts usually grow alongside the blue mould as it ripens.

Roquefort:
  id: 11059
  portion: 30 g, 1 small wedge
  roles: blue cheese
  is: milk
  family: blue-veined cheese
  traits: [aged]
  rows: { bls: M012100, amines: cheese-roquefort-fluorometric }
  risks:
    yeast: Yeasts usually grow alongside the blue mould as it ripens.
    meat beef: Set with rennet from a lamb's or calf's stomach.

Gorgonzola:
  id: 11060
  also: [Dolcelatte, Gorgonzola dolce, Gorgonzola piccante]
  portion: 30 g, 1 small wedge
  roles: blue cheese
  is: milk
  family: blue-veined cheese
  traits: [aged]
  rows: { bls: M5B1600 }
  risks:
    yeast: Yeasts usually grow alongside the blue mould as it ripens.
    meat beef: Usually set with rennet from a calf's stomach.

blue Brie:
  id: 11061
  also: [Cambozola, Bavaria blu]
  portion: 30 g, 1 small wedge
  wiki: Cambozola
  roles: blue cheese
  is: milk
  family: blue-veined cheese
  traits: [aged]
  rows: { frida: 231 }
  risks:
    yeast: Yeasts usually grow alongside the blue mould as it ripens.

feta:
  id: 11062
  also: [feta cheese, fetta]
  portion: 40 g, 1 thick slice
  roles: fresh cheese
  is: milk
  family: brined cheese
  traits: [fermented]
  rows: { bls: M012200, frida: 73 }
  tips:
    histamine: It ripens in brine for months, so it holds more amines than its fresh look suggests. Ricotta or paneer crumbles in the same way.
    meat: Most supermarket feta is vegetarian, but barrel-aged kinds can be set with rennet from a lamb or kid.

salad cheese:
  id: 11063
  also: [Greek-style cheese, white brined cheese, sirene, beyaz peynir, telemea, Domiati]
  portion: 40 g, 1 thick slice
  wiki: Brined cheese
  roles: fresh cheese
  is: milk
  family: brined cheese
  traits: [fermented]
  rows: { bls: M052000 }

halloumi:
  id: 11064
  also: [haloumi, hellim, grilling cheese]
  portion: 80 g, 3 slices
  roles: frying cheese
  is: milk
  family: brined cheese
  rows: { bls: M524500, cofid: 12-496 }
  ignore:
    bls lactose: This zero is borrowed from another cheese. Halloumi is not soured with cultures, so it keeps some lactose.
  estimates:
    histamine: 1 It is not ripened, but long storage in brine can form a little histamine.
  tips:
    lactose: A slice or two is often tolerated where a whole plateful is not.
    salicylate: It is often folded with a little mint, which you can rinse off.

akkawi:
  id: 11065
  also: [akawi, Nabulsi, jibneh]
  portion: 40 g, 1 thick slice
  roles: [fresh cheese, frying cheese]
  is: milk
  family: brined cheese
  estimates:
    lactose: 1 It is brined without ripening, so it keeps some lactose.
    histamine: 1 It is not ripened, but long storage in brine can form a little histamine.

sulguni:
  id: 11066
  also: [suluguni]
  portion: 40 g, 1 thick slice
  roles: [melting cheese, frying cheese]
  is: milk
  family: brined cheese
  traits: [fermented]

mozzarella:
  id: 11067
  also: [fresh mozzarella, mozzarella cheese, fior di latte, bocconcini, mozzarella pearls]
  portion: 60 g, half a ball
  roles: [melting cheese, fresh cheese]
  is: milk
  family: unripened cheese
  traits: [cultured]
  rows: { bls: M032100, frida: 97, amines: cheese-mozzarella-fluorometric, nickel: cheese-mozzarella, oxalate: cheese-mozzarella-whole-milk-2023 = 1 oz }
  tips:
    histamine: Buy fresh balls in liquid with a long date, and eat them on the day you open the pack.

buffalo mozzarella:
  id: 11068
  also: [mozzarella di bufala]
  portion: 60 g, half a ball
  roles: [fresh cheese, melting cheese]
  is: milk
  family: unripened cheese
  traits: [cultured]
  rows: { ciqual: 19591 }
  estimates:
    lactose: 0 Souring and stretching the curd in hot water leave little lactose in a portion.
  risks:
    meat beef: Usually set with rennet from a calf's stomach.
  tips:
    dairy: Most people who are allergic to cow's milk react to buffalo milk too.

string cheese:
  id: 11069
  also: [cheese string, low-moisture mozzarella, pizza mozzarella]
  portion: 28 g, 1 stick
  roles: melting cheese
  is: milk
  family: unripened cheese
  traits: [cultured]
  rows: { frida: 1768, oxalate: cheese-mozzarella-part-skim-milk-2023 = 1 oz }

burrata:
  id: 11070
  also: [stracciatella cheese]
  portion: 100 g, 1 small ball
  roles: fresh cheese
  is: milk
  family: unripened cheese
  traits: [cultured]
  rows: { ciqual: 12072 }
  estimates:
    lactose: 1 Its filling of fresh cream brings lactose, in amounts that vary by maker.

ricotta:
  id: 11071
  also: [ricotta cheese, requesón, anari]
  portion: 124 g, half a cup
  roles: fresh cheese
  is: milk
  family: unripened cheese
  rows: { bls: M741600 }
  tips:
    lactose: It is made from whey, where the lactose ends up. A couple of spoonfuls is often tolerated.

mascarpone:
  id: 11072
  also: [mascarpone cheese]
  portion: 50 g, 2 heaped tablespoons
  roles: [fresh cheese, cream]
  is: milk
  family: unripened cheese
  rows: { bls: M7A6800 }

cream cheese:
  id: 11073
  also: [soft cheese, full-fat soft cheese, Philadelphia, light cream cheese, Frischkäse, American Neufchâtel]
  portion: 30 g, 2 tablespoons
  roles: [fresh cheese, soft cheese]
  is: milk
  family: unripened cheese
  rows: { bls: M710800, frida: 1215, amines: cream-cheese-1986, nickel: cream-cheese, oxalate: cheese-cream-2023 = 1 oz }
  tips:
    fodmap: Choose plain. Herb versions nearly always hold garlic, and some light ones have inulin added.

lactose-free cream cheese:
  id: 11074
  also: [lactose-free soft cheese]
  portion: 30 g, 2 tablespoons
  wiki: Cream cheese
  roles: [fresh cheese, soft cheese]
  is: milk
  family: unripened cheese
  estimates:
    lactose: 0 Added lactase has split nearly all the lactose.

cottage cheese:
  id: 11075
  also: [Hüttenkäse]
  portion: 110 g, half a cup
  roles: fresh cheese
  is: milk
  family: unripened cheese
  rows: { bls: M711300, frida: 517, amines: cottage-cheese-1986, nickel: cottage-cheese-creamed-reduced-fat, oxalate: cheese-cottage-2023 = 0.5 x 172179/3 }
  tips:
    lactose: Most of the lactose is in the creamy dressing, so dry-curd kinds hold less.

lactose-free cottage cheese:
  id: 11076
  portion: 110 g, half a cup
  wiki: Cottage cheese
  roles: fresh cheese
  is: milk
  family: unripened cheese
  estimates:
    lactose: 0 Added lactase has split nearly all the lactose.

quark:
  id: 11077
  also: [curd cheese, Topfen, tvorog, twaróg, farmer's cheese]
  portion: 125 g, half a tub
  wiki: Quark (dairy product)
  roles: [fresh cheese, yoghurt]
  is: milk
  family: unripened cheese
  rows: { bls: M713100, frida: 307 }
  tips:
    lactose: Lactose-free quark is sold in some shops, and lactose-free Greek yoghurt can stand in for it.

fromage frais:
  id: 11078
  also: [fromage blanc]
  portion: 100 g, 1 small pot
  wiki: Fromage blanc
  roles: [fresh cheese, yoghurt]
  is: milk
  family: unripened cheese
  traits: [cultured]
  rows: { cofid: 12-528 }
  tips:
    lactose: It is only lightly drained, so it keeps most of the lactose of milk.

fresh goat's cheese:
  id: 11079
  also: [soft goat's cheese, goat's curd, chèvre frais]
  portion: 30 g, 2 tablespoons
  wiki: Goat cheese
  roles: [fresh cheese, soft cheese]
  is: milk
  family: unripened cheese
  traits: [cultured]
  rows: { bls: M7A1600 }

labneh:
  id: 11080
  also: [labne, labaneh, yoghurt cheese]
  portion: 50 g, 2 heaped tablespoons
  wiki: Strained yogurt
  roles: [fresh cheese, dip]
  is: milk
  family: unripened cheese
  traits: [cultured]
  tips:
    lactose: Strain lactose-free yoghurt overnight to make your own.

paneer:
  id: 11081
  also: [panir, Indian cottage cheese, chhena]
  portion: 100 g, 8 cubes
  roles: [frying cheese, fresh cheese]
  is: milk
  family: unripened cheese
  rows: { cofid: 12-495 }
  estimates:
    lactose: 1 It is set with acid and not ripened, so it keeps some lactose, more so when softly pressed.
  tips:
    lactose: Firm, well-pressed paneer holds the least. It can also be made at home from lactose-free milk.

queso fresco:
  id: 11082
  also: [queijo fresco, Minas cheese]
  portion: 50 g, 1 thick slice
  wiki: Queso blanco
  roles: fresh cheese
  is: milk
  family: unripened cheese
  rows: { usda: 172223 }

queso blanco:
  id: 11083
  also: [queso panela, queso para freír]
  portion: 70 g, 2 slices
  roles: [frying cheese, fresh cheese]
  is: milk
  family: unripened cheese
  rows: { usda: 172224 }

Oaxaca cheese:
  id: 11084
  also: [queso Oaxaca, asadero]
  portion: 50 g, 1 handful
  roles: melting cheese
  is: milk
  family: unripened cheese
  traits: [cultured]

stracchino:
  id: 11085
  also: [crescenza]
  portion: 50 g, 2 heaped tablespoons
  roles: [fresh cheese, soft cheese]
  is: milk
  family: unripened cheese
  traits: [cultured]

brunost:
  id: 11086
  also: [brown cheese, gjetost, mysost]
  portion: 20 g, 2 thin slices
  roles: fresh cheese
  is: milk
  family: unripened cheese
  rows: { frida: 340 }
  tips:
    lactose: It is whey boiled down, so unlike other firm cheeses it is rich in lactose.

grated cheese:
  id: 11087
  also: [shredded cheese, grated Cheddar, pre-grated cheese]
  portion: 30 g, 1 small handful
  roles: [melting cheese, grating cheese]
  made: { Cheddar: 98, potato starch: 2 }
  often: { cornflour: 2 }
  tips:
    nightshades corn: Starch keeps the shreds apart. Grate a block yourself to avoid it.

processed cheese:
  id: 11088
  also: [cheese slices, American cheese, cheese singles, burger cheese]
  portion: 40 g, 2 slices
  roles: melting cheese
  made: { mild Cheddar: 60, water: 24, butter: 6, whey powder: 4, skimmed milk powder: 4, salt: 1 }
  often: { soya lecithin: 0.2, cornflour: 1 }
  rows: { bls: M771600, nickel: cheese-american-processed, oxalate: cheese-american-pasteurized-processed-2023 = 1 oz }
  tips:
    lactose: Added whey and milk powder put back the lactose that ripening took out.

cheese spread:
  id: 11089
  also: [cheese triangles, Dairylea, Laughing Cow, spreadable processed cheese]
  portion: 30 g, 2 tablespoons
  roles: soft cheese
  made: { skimmed milk: 50, mild Cheddar: 32, butter: 10, skimmed milk powder: 6, salt: 1 }
  often: { inulin: 2, cornflour: 1 }
  rows: { bls: M810600 }

garlic and herb cream cheese:
  id: 11090
  also: [garlic and herb soft cheese, Boursin, herb cream cheese]
  portion: 30 g, 2 tablespoons
  wiki: Boursin cheese
  roles: soft cheese
  made: { cream cheese: 97, garlic: 1, parsley: 1, chives: 0.5, salt: 0.5 }
  rows: { bls: M827800 }

pepper Jack:
  id: 11091
  also: [chilli cheese, jalapeño Jack]
  portion: 30 g, 1 thick slice
  wiki: Monterey Jack
  roles: melting cheese
  made: { Monterey Jack: 95, jalapeño: 5 }
