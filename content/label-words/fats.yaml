palm:
  also:
    [palm kernel, palm fruit oil, palm fruit, palm shortening, palm oil shortening, palm kernel olein,
     palm kernel stearin, modified palm oil, palm vegetable fat, palm vegetable oil]
  like: palm oil
  portion: 5 g, in a serving
sunflower:
  also: [sunflower fat, high-oleic sunflower]
  like: sunflower oil
  portion: 5 g, in a serving
safflower:
  also: [safflower seed oil]
  like: safflower oil
  portion: 5 g, in a serving
rapeseed fat:
  also: [rape oil, canola seed oil, low erucic acid rapeseed oil, turnip rape oil, rape]
  like: rapeseed oil
  portion: 5 g, in a serving
cottonseed oil:
  also: [cottonseed, cotton oil]
  like: sunflower oil
  portion: 5 g, in a serving
camelina oil:
  also: [chia oil, chia seed oil, perilla oil, borage oil, evening primrose oil, poppy seed oil, blackcurrant seed oil]
  like: linseed oil
  portion: 5 g, in a serving
argan oil:
  like: hazelnut oil
  portion: 5 g, in a serving
  is: plant
blended soya oil:
  also:
    [soya fat, soybean and palm oil, soybean and canola oil, soybean or canola oil, soybean and/or canola oil,
     soybean and cottonseed oil, soybean and/or cottonseed oil, soybean and/or palm oil, soybean and/or sunflower oil,
     soybean oil shortening]
  like: soya oil
  portion: 5 g, in a serving
medium-chain triglycerides:
  also: [MCT, MCT oil, caprylic/capric triglycerides]
  like: palm oil
  portion: 5 g, in a serving
cocoa fat:
  also: [cocoa butter equivalent, cocoa butter substitute]
  like: cocoa butter
  portion: 5 g, in a serving
algal oil:
  also: [algae oil, microalgae oil, DHA algal oil, Schizochytrium oil, Schizochytrium, Crypthecodinium cohnii oil]
  portion: 0.5 g, in a serving
  is: alga
  family: plant oils and fats
Mortierella alpina oil:
  also: [Mortierella alpina, arachidonic acid, ARA]
  portion: 0.2 g, in a serving
  is: fungus
  family: plant oils and fats
omega-3:
  also: [omega-3 fatty acids, omega-3 oil, DHA, EPA, docosahexaenoic acid, eicosapentaenoic acid]
  portion: 0.3 g, in a serving
  is: alga
  family: plant oils and fats
  risks:
    fish: Added omega-3 often comes from fish oil.
tuna oil:
  also: [salmon oil, anchovy oil, sardine oil, menhaden oil, marine oil]
  like: cod liver oil
  portion: 0.5 g, in a serving
krill oil:
  like: cod liver oil
  portion: 0.5 g, in a serving
  is: crustacean
animal fat:
  also: [animal shortening, animal oil, meat fat, rendered fat]
  portion: 5 g, in a serving
  is: meat
  family: rendered animal fats
  risks:
    pork beef: Animal fat that is not named is usually from pigs or cattle.
pork back fat:
  also: [back fat, ham fat]
  like: lard
  portion: 5 g, in a serving
lamb fat:
  also: [mutton fat, sheep fat]
  portion: 5 g, in a serving
  is: meat
  family: rendered animal fats
turkey fat:
  also: [poultry fat]
  like: chicken fat
  portion: 5 g, in a serving
rapeseed lecithin:
  also: [canola lecithin, lecithin from sunflower, lecithin from rapeseed, sunflower seed lecithin]
  like: sunflower lecithin
  portion: 0.5 g, in a serving
soybean lecithin:
  also: [lecithin from soya, soya lecithine, soya phospholipids]
  like: soya lecithin
  portion: 0.5 g, in a serving
plant sterols:
  also: [plant sterol esters, plant stanols, plant stanol esters, phytosterols, phytosterol esters]
  portion: 1 g, in a serving
  is: plant
  family: plant oils and fats
  risks:
    soy: Plant sterols are often taken from soya oil.
vegetable monoglycerides:
  also:
    [vegetable mono- and diglycerides, mono- and diglycerides of vegetable fatty acids, vegetable magnesium stearate,
     vegetable stearate, vegetable stearic acid, vegetable fatty acids]
  portion: 0.3 g, in a serving
  is: plant
  family: plant oils and fats
  risks:
    soy: The fat is sometimes soya oil.
vegetable glycerol:
  also: [vegetable glycerin]
  like: vegetable glycerine
  portion: 2 g, in a serving
  is: plant
  risks: {}
