vanillin:
  also: [ethyl vanillin, vanilla flavour, vanillin flavouring, vanillin flavour]
  like: vanilla extract
  portion: 0.01 g, in a serving
Bourbon vanilla:
  also:
    [Bourbon vanilla extract, Bourbon vanilla flavouring, Bourbon vanilla flavour, Bourbon vanilla beans,
     Bourbon vanilla seeds, vanilla bean seeds, vanilla bean specks, vanilla paste]
  like: vanilla pod
  portion: 0.1 g, in a serving
caffeine:
  also: [caffeine anhydrous, caffeine flavouring, theobromine]
  portion: 0.05 g, in a serving
  is: synthetic
  family: purified nutrients
  estimates:
    histamine: 1 Advice lists for histamine are wary of caffeine and its relatives, though the evidence is weak.
quinine:
  also: [quinine hydrochloride, quinine sulfate, cinchona, cinchona bark]
  portion: 0.02 g, in a serving
  is: synthetic
  family: purified nutrients
  estimates:
    histamine: 1 Advice lists for histamine are wary of quinine, though the evidence is weak.
menthol:
  also:
    [mint oil, spearmint oil, oil of peppermint, peppermint flavour, peppermint flavouring, mint flavour,
     mint flavouring, eucalyptus, eucalyptus oil, eucalyptol, thymol]
  like: peppermint extract
  portion: 0.01 g, in a serving
wintergreen:
  also: [wintergreen oil, methyl salicylate, salicylic acid, willow bark, meadowsweet]
  portion: 0.01 g, in a serving
  is: plant
  family: baking essences
  estimates:
    salicylate: 3 This is salicylate in a concentrated form.
smoke flavouring:
  also: [smoke flavour, liquid smoke, smoke, wood smoke, smoke extract, smoke condensate]
  portion: 0.1 g, in a serving
  is: plant
  family: baking essences
  estimates:
    histamine: 1 Smoke holds no histamine itself, but smoked foods often do.
    salicylate: 1 Wood smoke holds compounds related to salicylate.
diacetyl:
  also: [starter distillate]
  portion: 0.01 g, in a serving
  is: synthetic
  family: purified nutrients
  risks:
    dairy: This butter flavour is often distilled from milk cultures.
rosemary oil:
  also:
    [thyme oil, oregano oil, basil oil, sage oil, sage extract, thyme extract, oregano extract, basil extract, dill oil,
     bay oil, lavender oil, lemongrass oil]
  portion: 0.05 g, in a serving
  is: plant
  family: baking essences
clove oil:
  also:
    [cinnamon oil, cassia oil, nutmeg oil, nutmeg extract, mace extract, ginger oil, anise oil, aniseed oil,
     cardamom oil, coriander oil, coriander extract, black pepper extract, pepper extract, black pepper oil, anethole]
  portion: 0.05 g, in a serving
  is: plant
  family: baking essences
citrus oil:
  also:
    [lime oil, grapefruit oil, mandarin oil, tangerine oil, bergamot, bergamot oil, oil of bergamot, citrus extract,
     lime extract, grapefruit seed extract, citrus bioflavonoids]
  like: lemon extract
  portion: 0.05 g, in a serving
capsicum extract:
  also: [capsicum oleoresin, oleoresin capsicum, chilli extract, capsaicin]
  like: chilli powder
  portion: 0.05 g, in a serving
liquorice extract:
  also: [licorice extract, liquorice powder, licorice powder]
  like: liquorice root
  portion: 0.5 g, in a serving
alcohol:
  also:
    [spirit, neutral spirit, grain alcohol, grain spirit, neutral grain spirit, cane alcohol, cane spirit, alcoholic,
     distillate]
  like: vodka
  portion: 1 g, in a serving
grain vinegar:
  also: [alcohol vinegar, white distilled vinegar, vinegar powder, dried vinegar, vinegar solids]
  like: white vinegar
  portion: 3 g, in a serving
brine:
  also: [salt water, sea water, salt solution, saline]
  like: salt
  portion: 2 g, in a serving
gum base:
  also: [chicle, chewing gum base]
  portion: 1 g, in a serving
  is: synthetic
  family: purified baking aids
  risks:
    soy: Gum base often holds soya lecithin.
disodium succinate:
  also: [sodium succinate]
  portion: 0.05 g, in a serving
  is: synthetic
  family: purified nutrients
tonka bean:
  also: [tonka]
  portion: 0.05 g, in a serving
  is: plant
  family: baking essences
