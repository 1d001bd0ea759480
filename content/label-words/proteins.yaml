hydrolysed vegetable protein:
  also:
    [HVP, hydrolysed plant protein, vegetable protein hydrolysate, hydrolysed protein, protein hydrolysate,
     vegetable protein extract]
  portion: 1 g, in a serving
  is: plant
  family: savoury hydrolysates
  risks:
    soy corn wheat gluten: It is usually made from soya, maize or wheat.
hydrolysed soya protein:
  also: [soya protein hydrolysate, hydrolysed soya, hydrolysed soybean protein]
  portion: 1 g, in a serving
  is: soy
  family: savoury hydrolysates
hydrolysed maize protein:
  also: [hydrolysed corn protein, hydrolysed corn gluten, hydrolysed corn, hydrolysed maize, hydrolysed corn gluten protein]
  portion: 1 g, in a serving
  is: corn
  family: savoury hydrolysates
hydrolysed wheat protein:
  also: [hydrolysed wheat gluten, hydrolysed wheat, wheat protein hydrolysate, hydrolysed wheat gluten protein]
  portion: 1 g, in a serving
  is: wheat
  family: savoury hydrolysates
corn protein:
  also: [maize protein, corn gluten, maize gluten, zein, corn gluten meal]
  like: rice protein
  portion: 2 g, in a serving
  is: corn
wheat protein isolate:
  also: [textured wheat protein, gliadin, vital gluten]
  like: wheat gluten
  portion: 5 g, in a serving
soya protein concentrate:
  also:
    [isolated soya protein, soya isolate, soya concentrate, soybean protein, soya crisps, soya protein crisps,
     soya nuggets]
  like: soya protein
  portion: 10 g, in a serving
faba bean protein:
  also:
    [fava bean protein, broad bean protein, bean protein, mung bean protein, lentil protein, chickpea protein,
     faba protein, fava protein]
  like: pea protein
  portion: 10 g, in a serving
textured pea protein:
  also: [pea protein concentrate, pea crisps, pea protein crisps]
  like: pea protein
  portion: 15 g, in a serving
potato protein:
  like: rice protein
  portion: 2 g, in a serving
  is: nightshade
oat protein:
  like: oat bran
  portion: 5 g, in a serving
rapeseed protein:
  also: [canola protein]
  like: hemp protein
  portion: 3 g, in a serving
  risks:
    mustard: Rapeseed is a close relative of mustard, and their proteins can cross-react.
ovalbumin:
  also: [ovomucoid, ovoglobulin, ovotransferrin, egg albumin, albumin, egg white solids]
  like: egg white
  portion: 2 g, in a serving
egg lecithin:
  also: [egg yolk lecithin, egg yolk solids, egg phospholipids, vitellin, livetin]
  like: egg yolk
  portion: 1 g, in a serving
pork gelatine:
  also: [porcine gelatine, pork collagen, porcine collagen, pigskin gelatine]
  like: gelatine
  portion: 2 g, in a serving
  is: pork
  risks: {}
beef gelatine:
  also: [bovine gelatine, beef collagen, bovine collagen, bovine collagen peptides, bovine hide collagen]
  like: gelatine
  portion: 2 g, in a serving
  is: beef
  risks: {}
fish gelatine:
  also: [fish collagen, marine collagen, isinglass, marine collagen peptides]
  like: gelatine
  portion: 2 g, in a serving
  is: fish
  risks: {}
sausage casing:
  also: [casing, natural casing, collagen casing, sausage skin, edible casing, intestine]
  portion: 1 g, in a serving
  is: meat
  family: purified baking aids
  risks:
    pork beef: Casings are usually made from pig gut or cattle collagen.
pork casing:
  also: [hog casing, pig casing, pork intestine, pork collagen casing, pork sausage casing]
  portion: 1 g, in a serving
  is: pork
  family: purified baking aids
beef casing:
  also: [beef collagen casing, bovine collagen casing, beef protein casing]
  portion: 1 g, in a serving
  is: beef
  family: purified baking aids
sheep casing:
  also: [lamb casing, sheep intestine]
  portion: 1 g, in a serving
  is: meat
  family: purified baking aids
alginate casing:
  also: [calcium alginate casing, sodium alginate casing, vegetable casing, cellulose casing, seaweed casing]
  portion: 1 g, in a serving
  is: alga
  family: kitchen gums and gels
pork protein:
  also:
    [pig, pork rind powder, pork rind, pork skin, pork trimmings, pork heart, pork tongue, pork jowl, pork extract,
     porcine, pork connective tissue]
  like: pork
  portion: 50 g, in a serving
beef meat:
  also: [boeuf, calf, beef protein, beef trimmings, bovine, ox, veal meat, beef bones]
  like: beef
  portion: 50 g, in a serving
beef extract:
  also: [beef powder, beef meat extract, beef juices]
  portion: 1 g, in a serving
  is: beef
  family: savoury hydrolysates
chicken breast meat:
  also:
    [chicken thigh meat, chicken leg meat, white meat chicken, dark meat chicken, chicken white meat, chicken dark meat,
     chicken skin, chicken protein, chicken bones, chicken breast with rib meat, chicken breast meat with rib meat,
     chicken collagen, chicken juices]
  like: chicken
  portion: 50 g, in a serving
poultry:
  also: [poultry meat, fowl]
  like: chicken
  portion: 50 g, in a serving
turkey meat:
  also: [turkey breast meat, turkey thigh meat, white turkey meat, turkey white meat]
  like: turkey
  portion: 50 g, in a serving
duck leg meat:
  also: [duck breast meat]
  like: duck
  portion: 50 g, in a serving
lamb meat:
  also: [mutton meat, lamb lungs, lamb heart]
  like: lamb
  portion: 50 g, in a serving
offal:
  also: [liver, kidney, lungs, tongue]
  like: pork liver
  portion: 20 g, in a serving
  is: meat
  risks:
    pork beef: Offal that is not named is often from pigs or cattle.
blood:
  also: [dried blood, blood plasma, blood protein, haemoglobin, hemoglobin]
  like: offal
  portion: 10 g, in a serving
pork blood:
  also: [pig's blood, pork plasma, pork haemoglobin]
  like: pork liver
  portion: 10 g, in a serving
cricket flour:
  also: [cricket powder, cricket protein, crickets, Acheta domesticus, mealworms, mealworm powder, insect protein]
  portion: 5 g, in a serving
  is: other animal
  family: plain protein ingredients
  risks:
    crustaceans molluscs: Insects share allergens with shellfish.
  estimates:
    histamine: 1 Dried insects can hold histamine.
    fructans galactans: 0 Insects do not store fructans or galactans.
    oxalate: 0 Animal foods hold little oxalate.
    nickel: 1 Insects take up some nickel from their feed.
inactive yeast:
  also: [deactivated yeast, torula yeast, torula, inactivated yeast, yeast powder, yeast protein, yeast autolysate]
  like: nutritional yeast
  portion: 1 g, in a serving
Saccharomyces cerevisiae:
  also: [Saccharomyces, Saccharomyces boulardii, wine yeast, champagne yeast]
  like: yeast
  portion: 1 g, in a serving
chicken broth:
  also: [turkey broth, chicken extract, chicken bone broth, poultry broth]
  portion: 30 g, in a serving
  is: poultry
  family: meat broths
  risks:
    celery: Broth is often simmered with celery.
beef broth:
  also: [beef bone broth]
  portion: 30 g, in a serving
  is: beef
  family: meat broths
  risks:
    celery: Broth is often simmered with celery.
pork broth:
  also: [ham broth]
  portion: 30 g, in a serving
  is: pork
  family: meat broths
  risks:
    celery: Broth is often simmered with celery.
