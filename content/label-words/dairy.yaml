cheese:
  also: [cheese powder, dried cheese, cheese solids, cheese blend, enzyme-modified cheese]
  like: Cheddar
  portion: 20 g, in a serving
  estimates:
    lactose: 1 The kind is not named, and young cheeses and cheese powders keep some lactose.
cheese curd:
  also: [curd, milk curd, dairy curd]
  like: cottage cheese
  portion: 30 g, in a serving
milk fat:
  also:
    [dairy fat, concentrated butter, butter concentrate, anhydrous butter, anhydrous butterfat, butter extract,
     butter esters, butter acids, lipolysed butter, lipolysed butter oil, cream fat]
  like: ghee
  portion: 5 g, in a serving
butter powder:
  also: [butter solids, dried butter, buttered, brown butter, browned butter, whey butter]
  like: butter
  portion: 5 g, in a serving
dry milk:
  also:
    [dry whole milk, whole milk solids, milk concentrate, concentrated milk, milk crumb, skimmed milk concentrate,
     concentrated skimmed milk, condensed skimmed milk, condensed skim milk, skimmed milk solids, skim milk solids,
     milk solids non-fat, milk solids not fat, nonfat dried milk]
  like: milk powder
  portion: 10 g, in a serving
milk permeate:
  also:
    [permeate, dairy permeate, whey product, whey derivatives, modified whey, whey concentrate, reduced-lactose whey,
     delactosed whey, reduced minerals whey, deproteinised whey, dairy whey, milk whey, cheese whey, lactoserum]
  like: whey powder
  portion: 5 g, in a serving
ultrafiltered milk:
  also: [ultrafiltered skim milk, ultrafiltered nonfat milk, part-skim milk, partially skimmed milk]
  like: milk
  portion: 100 g, in a serving
lactalbumin:
  also: [alpha-lactalbumin, lactoglobulin, beta-lactoglobulin, lactoferrin, milk albumin, lactoperoxidase, glycomacropeptide]
  like: whey protein isolate
  portion: 2 g, in a serving
  risks: {}
  often: {}
hydrolysed milk protein:
  also:
    [milk protein hydrolysate, hydrolysed whey protein, whey protein hydrolysate, hydrolysed casein, casein hydrolysate,
     milk peptides, colostrum]
  like: milk protein
  portion: 3 g, in a serving
rennet casein:
  also:
    [acid casein, potassium caseinate, magnesium caseinate, ammonium caseinate, milk protein isolate,
     casein phosphopeptide, Recaldent]
  like: casein
  portion: 3 g, in a serving
whey protein:
  like: whey protein concentrate
  portion: 5 g, in a serving
  risks: {}
  often: {}
milk minerals:
  also: [milk calcium, milk mineral complex, milk mineral concentrate, whey minerals, dairy minerals, milk salts]
  portion: 0.5 g, in a serving
  is: milk
  family: purified nutrients
  estimates:
    lactose: 0 So little is used that it brings next to no lactose.
yoghurt powder:
  also:
    [dried yoghurt, yoghurt solids, skimmed milk yoghurt powder, nonfat yoghurt powder, cultured nonfat milk,
     cultured skim milk, yogourt]
  like: milk powder
  portion: 5 g, in a serving
  traits: cultured
sour cream powder:
  also: [soured cream powder, dried sour cream, sour cream solids]
  like: sour cream
  portion: 3 g, in a serving
sweet cream:
  also: [cream solids, milk cream, reduced-fat cream]
  like: cream
  portion: 15 g, in a serving
