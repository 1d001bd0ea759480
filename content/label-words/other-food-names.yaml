red chilli pepper:
  also: [green chilli pepper, habanero pepper, ghost pepper, cayenne red pepper, piri piri, peri peri, aged red peppers]
  like: red chilli
  portion: 3 g, in a serving
chipotle pepper:
  also: [chipotle chilli, chipotle chilli pepper, ancho pepper, ancho chilli pepper, guajillo pepper]
  like: chipotle
  portion: 1 g, in a serving
mixed peppers:
  also:
    [chargrilled peppers, dried peppers, chopped peppers, fire-roasted peppers, onions and peppers, peppers and onions,
     red and green peppers, green and red peppers, red and yellow peppers, roasted peppers, grilled peppers,
     diced peppers, sliced peppers, pepper purée, red pepper paste]
  like: red pepper
  portion: 30 g, in a serving
garlic paste:
  also: [cloves of garlic, garlic extract, garlic flavour, garlic flavouring]
  like: garlic
  portion: 2 g, in a serving
onion extract:
  also: [onion paste, onion juice, onion flavour, onion flavouring]
  like: onion powder
  portion: 1 g, in a serving
onion seeds:
  also: [nigella, black cumin seeds, kalonji seeds]
  like: nigella seeds
  portion: 0.5 g, in a serving
ginger paste:
  also: [galangal paste, lemongrass paste]
  like: fresh ginger
  portion: 2 g, in a serving
cardamom seeds:
  also: [cardamon, amomum, amomum seeds]
  like: cardamom
  portion: 0.3 g, in a serving
dill seeds:
  also: [lovage seeds, parsley seeds, ajwain seeds]
  like: caraway seeds
  portion: 0.3 g, in a serving
basil seeds:
  like: chia seeds
  portion: 3 g, in a serving
mustard bran:
  also: [mustard husk, mustard extract, mustard seed flour]
  like: mustard powder
  portion: 0.5 g, in a serving
celery powder:
  also:
    [celery extract, celery juice powder, cultured celery powder, cultured celery extract, cultured celery juice,
     celery seed extract]
  like: celery seed
  portion: 0.5 g, in a serving
curry:
  also: [curry spices, curry seasoning, masala]
  like: curry powder
  portion: 2 g, in a serving
tomato powder:
  also: [tomato solids, concentrated tomato, tomato fibre]
  like: tomato paste
  portion: 10 g, in a serving
crab apple:
  like: apple
  portion: 20 g, in a serving
whole kernel corn:
  like: canned sweetcorn
  portion: 50 g, in a serving
crab extract:
  also: [white crab meat, brown crab meat, crab claw meat]
  like: crab
  portion: 30 g, in a serving
lobster meat:
  like: lobster
  portion: 30 g, in a serving
prawn meat:
  also: [mantis shrimp, shrimp meat, scampi, ebi]
  like: prawns
  portion: 30 g, in a serving
clam meat:
  also: [clam juice, clam broth]
  like: clams
  portion: 30 g, in a serving
mussel meat:
  like: mussels
  portion: 30 g, in a serving
oyster extract:
  also: [oyster meat, oyster extractives, oyster juice]
  like: oysters
  portion: 2 g, in a serving
tuna fish:
  also:
    [tuna meat, light meat tuna, white meat tuna, yellowfin, Katsuwonus pelamis, Thunnus albacares, Thunnus alalunga,
     Thunnus]
  like: tuna
  portion: 50 g, in a serving
cod fish:
  also:
    [cod steak, haddock steak, halibut steak, Gadus morhua, Gadus macrocephalus, Gadus chalcogrammus,
     Theragra chalcogramma, Melanogrammus aeglefinus, Pollachius virens, Merluccius, wolffish, tilefish, grenadier,
     bream, bass, mullet, butterfish, capelin, smelt]
  like: cod
  portion: 50 g, in a serving
Salmo salar:
  also: [Oncorhynchus, Oncorhynchus nerka, Oncorhynchus gorbuscha, Oncorhynchus keta, Oncorhynchus mykiss, sockeye]
  like: salmon
  portion: 50 g, in a serving
Scomber scombrus:
  also: [Scomber japonicus, Scomber colias, Clupea harengus, Sardina pilchardus, Sprattus sprattus]
  like: mackerel
  portion: 50 g, in a serving
anchovy paste:
  also:
    [anchovy extract, Engraulis encrasicolus, Engraulis ringens, Engraulis, Encrasicholina, Encrasicholina heteroloba,
     Stolephorus]
  like: anchovies
  portion: 2 g, in a serving
Penaeus vannamei:
  also:
    [Litopenaeus vannamei, Penaeus monodon, Pandalus borealis, Pandalus jordani, Penaeus, Litopenaeus, Metapenaeus,
     Pandalus, Nephrops norvegicus]
  like: prawns
  portion: 50 g, in a serving
Mytilus edulis:
  also: [Mytilus chilensis, Mytilus]
  like: mussels
  portion: 50 g, in a serving
wafer:
  like: ice cream cone
  portion: 5 g, in a serving
vine fruits:
  like: raisins
  portion: 20 g, in a serving
royal jelly:
  also: [propolis, bee pollen, pollen]
  portion: 0.3 g, in a serving
  is: honey
  family: botanical extracts
  estimates:
    salicylate: 2 Bee products are gathered from plants, and are rated like honey as high in salicylate.
pretzel:
  also: [pretzel pieces]
  like: pretzel sticks
  portion: 15 g, in a serving
