chicken:
  id: 14001
  also: [chicken meat, whole chicken, plain cooked chicken, poussin, Cornish hen, capon, chook]
  portion: 150 g, 1 serving, weighed raw
  wiki: Chicken as food
  roles: poultry
  is: poultry
  family: fresh poultry
  rows: { bls: V413000, frida: 795, oxalate: chicken-roasted-meat-2023 = 3 oz }
  tips:
    histamine: Cook it on the day you buy it, or freeze it. Freeze leftovers too, as amines keep forming in the fridge.
    fodmap: Plain meat holds no FODMAPs, but marinades and stuffings usually bring onion or garlic.

chicken breast:
  id: 14002
  also: [chicken fillet, chicken mini fillets, chicken tenderloin]
  portion: 150 g, 1 breast, weighed raw
  wiki: Chicken as food
  roles: poultry
  is: poultry
  family: fresh poultry
  rows: { bls: V416100, frida: 907, nickel: chicken-breast-oven-roasted-skin-removed }
  tips:
    histamine: Freeze breasts singly on the day you buy them, so that each one thaws quickly.

chicken thigh:
  id: 14003
  also: [chicken leg, chicken drumstick, chicken Maryland]
  portion: 150 g, 2 small thighs, weighed raw
  wiki: Chicken as food
  roles: poultry
  is: poultry
  family: fresh poultry
  rows: { bls: V4A5100, frida: 882, nickel: chicken-thigh-oven-roasted-skin-removed }

chicken wings:
  id: 14004
  also: [drumettes, wingettes]
  portion: 150 g, 5 wings, without the bone
  wiki: Chicken as food
  roles: poultry
  is: poultry
  family: fresh poultry
  rows: { bls: V417100, frida: 990 }
  tips:
    gluten: This is for plain wings. Takeaway wings are often floured or glazed with soy sauce.

turkey:
  id: 14005
  also: [turkey breast, turkey leg, turkey thigh, turkey crown, turkey steak, roast turkey]
  portion: 150 g, 1 serving, weighed raw
  wiki: Turkey meat
  roles: poultry
  is: poultry
  family: fresh poultry
  rows: { bls: V481000, frida: 732, nickel: turkey-breast-oven-roasted, oxalate: turkey-meat-roasted-2023 = 3 oz }
  tips:
    histamine: Freeze leftovers from a roast on the same day.
    dairy: Self-basting birds and joints can have butter or milk protein added.

duck:
  id: 14006
  also: [duck breast, duck leg, duck meat, magret]
  portion: 150 g, 1 serving, weighed raw
  wiki: Duck as food
  roles: poultry
  is: poultry
  family: fresh poultry
  rows: { bls: V464100 }
  tips:
    soy wheat: This is for plain duck. Chinese roast duck is usually glazed with soy or hoisin sauce.

goose:
  id: 14007
  also: [goose breast, goose meat]
  portion: 150 g, 1 serving, weighed raw
  wiki: Goose as food
  roles: poultry
  is: poultry
  family: fresh poultry
  rows: { bls: V474100 }

guinea fowl:
  id: 14008
  portion: 150 g, 1 serving, weighed raw
  wiki: Guineafowl
  roles: poultry
  is: poultry
  family: fresh poultry
  rows: { bls: V454100 }

quail:
  id: 14009
  also: [quail meat]
  portion: 110 g, 1 bird
  wiki: Quail as food
  roles: poultry
  is: poultry
  family: fresh poultry
  rows: { bls: V354100 }

ostrich:
  id: 14010
  also: [ostrich steak, emu]
  portion: 150 g, 1 serving, weighed raw
  wiki: Ostrich meat
  roles: red meat
  is: poultry
  family: fresh poultry

beef:
  id: 14011
  also: [stewing beef, braising steak, chuck, topside, fresh silverside, beef shin, beef joint, diced beef, beef cheek, gravy beef]
  portion: 150 g, 1 serving, weighed raw
  roles: red meat
  is: beef
  family: fresh red meat
  rows: { bls: U201000, frida: 909, oxalate: beef-top-market-cuts-0-1-8-fat-trim-2023 = 5 oz }
  tips:
    histamine: Most beef is matured before sale. Ask for the freshest, and pass over packs that boast of their days of ageing.

steak:
  id: 14012
  also: [beef steak, sirloin, ribeye, rump steak, fillet steak, beef fillet, beef tenderloin, filet mignon, T-bone, flank steak, skirt steak, porterhouse, Scotch fillet, rib of beef, prime rib, New York strip, eye fillet]
  portion: 225 g, 1 steak, weighed raw
  wiki: Beefsteak
  roles: red meat
  is: beef
  family: fresh red meat
  rows: { bls: U131100, frida: 831, nickel: beef-steak-loin-sirloin-oven-roasted, oxalate: beef-top-market-cuts-0-1-8-fat-trim-2023 = 5 oz }
  estimates:
    histamine: 1 Steak is usually matured for a few weeks, which lets some histamine and other amines form.
  tips:
    dairy: Restaurants often baste steak in butter, so ask for oil.

beef brisket:
  id: 14013
  also: [brisket]
  portion: 150 g, 1 serving, weighed raw
  wiki: Brisket
  roles: red meat
  is: beef
  family: fresh red meat
  rows: { bls: U255100, frida: 1237 }
  tips:
    histamine: Freeze what you will not eat that day, in portions, as soon as it has cooled.

beef ribs:
  id: 14014
  also: [short ribs, beef short ribs]
  portion: 150 g, 1 serving, weighed raw
  wiki: Short ribs
  roles: red meat
  is: beef
  family: fresh red meat
  rows: { bls: U235100, frida: 1251 }

oxtail:
  id: 14015
  portion: 150 g, 1 serving, weighed raw
  roles: red meat
  is: beef
  family: fresh red meat
  rows: { bls: U109100 }

dry-aged beef:
  id: 14016
  also: [dry-aged steak, aged beef, aged steak]
  portion: 225 g, 1 steak, weighed raw
  wiki: Beef aging
  roles: red meat
  is: beef
  family: fresh red meat
  traits: [aged]
  tips:
    histamine: Veal is hardly aged at all, so it is the better choice on a steakhouse menu.

veal:
  id: 14017
  also: [veal escalope, veal chop, veal shank, rose veal]
  portion: 150 g, 1 serving, weighed raw
  roles: red meat
  is: beef
  family: fresh red meat
  rows: { bls: U401000, frida: 798 }

bison:
  id: 14018
  also: [buffalo meat, bison steak]
  portion: 150 g, 1 serving, weighed raw
  wiki: American bison
  roles: red meat
  is: beef
  family: fresh red meat
  rows: { oxalate: buffalo-2008 = 3 oz }

pork:
  id: 14019
  also: [pork shoulder, pork leg, pork loin, pork butt, pork collar, diced pork, pork joint, pork knuckle, pork meat]
  portion: 150 g, 1 serving, weighed raw
  roles: red meat
  is: pork
  family: fresh red meat
  rows: { bls: U601000, frida: 988, oxalate: pork-2008 = 5 oz }
  tips:
    histamine mastocytosis: Fresh pork holds little histamine, unlike ham or salami. Some advice lists suspect it of releasing histamine, so start with a small portion.

pork chop:
  id: 14020
  also: [pork steak, pork loin chop]
  portion: 150 g, 1 chop, weighed raw
  roles: red meat
  is: pork
  family: fresh red meat
  rows: { bls: U522100, frida: 1117, nickel: pork-chop-pan-cooked-with-oil, oxalate: pork-loin-chops-broiled-bone-in-meat-fat-2023 = 5 oz }

pork tenderloin:
  id: 14021
  also: [pork fillet, pork medallions]
  portion: 150 g, 1 serving, weighed raw
  roles: red meat
  is: pork
  family: fresh red meat
  rows: { bls: U611100, frida: 771 }

pork belly:
  id: 14022
  also: [belly pork, side pork]
  portion: 150 g, 1 serving, weighed raw
  roles: red meat
  is: pork
  family: fresh red meat
  rows: { bls: U642100, frida: 1249 }

pork ribs:
  id: 14023
  also: [spare ribs, baby back ribs]
  portion: 150 g, 4 ribs, without the bone
  roles: red meat
  is: pork
  family: fresh red meat
  rows: { bls: U651100 }
  tips:
    fodmap: This is for plain ribs. Most rubs and glazes hold onion, garlic or honey.

lamb:
  id: 14024
  also: [leg of lamb, lamb shoulder, lamb shank, lamb neck, diced lamb, lamb breast]
  portion: 150 g, 1 serving, weighed raw
  wiki: Lamb and mutton
  roles: red meat
  is: meat
  family: fresh red meat
  rows: { bls: U807000, frida: 1234 }
  tips:
    histamine: Lamb that was frozen soon after slaughter is a good choice. Thaw it in the fridge and cook it at once.

lamb chop:
  id: 14025
  also: [lamb cutlet, rack of lamb, lamb steak]
  portion: 140 g, 2 chops, without the bone
  wiki: Meat chop
  roles: red meat
  is: meat
  family: fresh red meat
  rows: { bls: U727100, frida: 1268, nickel: lamb-chop-pan-cooked-with-oil }

mutton:
  id: 14026
  also: [hogget, sheep meat]
  portion: 150 g, 1 serving, weighed raw
  wiki: Lamb and mutton
  roles: red meat
  is: meat
  family: fresh red meat
  rows: { bls: U806000, frida: 832 }

goat:
  id: 14027
  also: [goat meat, kid goat, chevon, cabrito]
  portion: 150 g, 1 serving, weighed raw
  wiki: Goat meat
  roles: red meat
  is: meat
  family: fresh red meat
  rows: { bls: V122100 }

rabbit:
  id: 14028
  also: [rabbit meat]
  portion: 150 g, 1 serving, weighed raw
  wiki: Rabbit meat
  roles: [poultry, red meat]
  is: meat
  family: fresh red meat
  rows: { bls: V132100, frida: 807 }

horse meat:
  id: 14029
  portion: 150 g, 1 serving, weighed raw
  roles: red meat
  is: meat
  family: fresh red meat
  rows: { bls: V112100, frida: 923 }

venison:
  id: 14030
  also: [deer meat, venison steak, elk, moose, reindeer]
  portion: 150 g, 1 serving, weighed raw
  roles: red meat
  is: meat
  family: game meat
  rows: { bls: V212100, oxalate: venison-2008 = 3 oz }
  tips:
    histamine: Farmed venison is usually chilled sooner and hung for less time than wild.

wild boar:
  id: 14031
  also: [boar]
  portion: 150 g, 1 serving, weighed raw
  roles: red meat
  is: pork
  family: game meat
  rows: { bls: V250100 }

hare:
  id: 14032
  portion: 150 g, 1 serving, weighed raw
  roles: red meat
  is: meat
  family: game meat
  rows: { bls: V232100, frida: 773 }

kangaroo:
  id: 14033
  also: [kangaroo steak]
  portion: 150 g, 1 serving, weighed raw
  wiki: Kangaroo meat
  roles: red meat
  is: meat
  family: game meat

pheasant:
  id: 14034
  portion: 150 g, 1 serving, weighed raw
  wiki: Common pheasant
  roles: poultry
  is: poultry
  family: game meat
  rows: { bls: V311100 }

partridge:
  id: 14035
  portion: 150 g, 1 serving, weighed raw
  roles: poultry
  is: poultry
  family: game meat
  rows: { bls: V320100 }

pigeon:
  id: 14036
  also: [wood pigeon, squab]
  portion: 150 g, 1 serving, weighed raw
  wiki: Squab
  roles: poultry
  is: poultry
  family: game meat
  rows: { bls: V494100 }

grouse:
  id: 14037
  portion: 150 g, 1 serving, weighed raw
  roles: poultry
  is: poultry
  family: game meat

beef mince:
  id: 14038
  also: [minced beef, ground beef, mince, minced meat, hamburger meat, steak mince]
  portion: 125 g, 1 serving, weighed raw
  wiki: Ground beef
  roles: mince
  is: beef
  family: fresh red meat
  traits: [spoilsQuickly]
  rows: { bls: U010100, frida: 942, nickel: beef-ground-pan-cooked, oxalate: beef-patty-broiled-85-lean-meat-ground-2023 = 3 oz }
  tips:
    histamine: Mincing spreads bacteria through the meat. Have it minced fresh and cook it that day, or buy it frozen.

pork mince:
  id: 14039
  also: [minced pork, ground pork]
  portion: 125 g, 1 serving, weighed raw
  wiki: Ground meat
  roles: mince
  is: pork
  family: fresh red meat
  traits: [spoilsQuickly]
  rows: { bls: U020100, frida: 945 }
  tips:
    gluten fructans: Plain mince is only meat. Sausage meat looks alike but usually holds rusk and seasoning.
    histamine: Cook it on the day you buy it, or choose frozen mince.

lamb mince:
  id: 14040
  also: [minced lamb, ground lamb]
  portion: 125 g, 1 serving, weighed raw
  wiki: Ground meat
  roles: mince
  is: meat
  family: fresh red meat
  traits: [spoilsQuickly]
  rows: { cofid: 18-481 }
  tips:
    histamine: Cook it on the day you buy it, or choose frozen mince.

mixed mince:
  id: 14041
  also: [beef and pork mince]
  portion: 125 g, 1 serving, weighed raw
  wiki: Ground meat
  roles: mince
  is: [beef, pork]
  family: fresh red meat
  traits: [spoilsQuickly]
  rows: { bls: U050100 }

chicken mince:
  id: 14042
  also: [minced chicken, ground chicken]
  portion: 125 g, 1 serving, weighed raw
  wiki: Ground meat
  roles: mince
  is: poultry
  family: fresh poultry
  traits: [spoilsQuickly]
  tips:
    histamine: Buy it frozen, or mince a fresh breast just before cooking.

turkey mince:
  id: 14043
  also: [minced turkey, ground turkey]
  portion: 125 g, 1 serving, weighed raw
  wiki: Ground meat
  roles: mince
  is: poultry
  family: fresh poultry
  traits: [spoilsQuickly]
  rows: { nickel: turkey-ground-pan-cooked, oxalate: turkey-cooked-ground-2023 = 3 oz }
  tips:
    histamine: Buy it frozen, or mince a fresh breast just before cooking.

chicken liver:
  id: 14044
  also: [poultry liver]
  portion: 100 g, 1 serving, weighed raw
  wiki: Liver (food)
  roles: offal
  is: poultry
  family: offal
  traits: [spoilsQuickly, otherAmines]
  rows: { bls: V634100, frida: 712, oxalate: chicken-liver-simmered-2023 = 1 oz }
  tips:
    histamine: Tyramine rises quickly in stored liver, so buy it frozen or cook it on the day.

beef liver:
  id: 14045
  also: [ox liver, calf's liver, calves' liver, veal liver]
  portion: 100 g, 1 serving, weighed raw
  wiki: Liver (food)
  roles: offal
  is: beef
  family: offal
  traits: [spoilsQuickly, otherAmines]
  rows: { bls: V531100, frida: 742, oxalate: beef-liver-pan-fried-2023 = 4 oz }

lamb's liver:
  id: 14046
  also: [lamb liver, lamb's fry]
  portion: 100 g, 1 serving, weighed raw
  wiki: Liver (food)
  roles: offal
  is: meat
  family: offal
  traits: [spoilsQuickly, otherAmines]
  rows: { bls: V535100 }

pork liver:
  id: 14047
  also: [pig's liver]
  portion: 100 g, 1 serving, weighed raw
  wiki: Liver (food)
  roles: offal
  is: pork
  family: offal
  traits: [spoilsQuickly, otherAmines]
  rows: { bls: V533100, frida: 781 }

duck liver:
  id: 14048
  also: [goose liver]
  portion: 100 g, 1 serving, weighed raw
  wiki: Liver (food)
  roles: offal
  is: poultry
  family: offal
  traits: [spoilsQuickly, otherAmines]
  rows: { bls: V635100, frida: 747 }

beef kidney:
  id: 14049
  also: [ox kidney, veal kidney]
  portion: 100 g, 1 serving, weighed raw
  wiki: Kidney (food)
  roles: offal
  is: beef
  family: offal
  traits: [spoilsQuickly, otherAmines]
  rows: { bls: V571100, frida: 569 }

lamb's kidney:
  id: 14050
  also: [lamb kidney]
  portion: 100 g, 1 serving, weighed raw
  wiki: Kidney (food)
  roles: offal
  is: meat
  family: offal
  traits: [spoilsQuickly, otherAmines]
  rows: { bls: V575100 }

pork kidney:
  id: 14051
  also: [pig's kidney]
  portion: 100 g, 1 serving, weighed raw
  wiki: Kidney (food)
  roles: offal
  is: pork
  family: offal
  traits: [spoilsQuickly, otherAmines]
  rows: { bls: V573100, frida: 574 }

beef heart:
  id: 14052
  also: [ox heart]
  portion: 100 g, 1 serving, weighed raw
  wiki: Offal
  roles: offal
  is: beef
  family: offal
  traits: [spoilsQuickly]
  rows: { bls: V511100, frida: 641 }

beef tongue:
  id: 14053
  also: [ox tongue, lengua]
  portion: 100 g, 1 serving, weighed raw
  roles: offal
  is: beef
  family: offal
  traits: [spoilsQuickly]
  rows: { bls: V591100, frida: 911 }
  tips:
    histamine: This is for fresh tongue. Sliced or canned ox tongue is cured, so treat it like corned beef.

tripe:
  id: 14054
  also: [beef tripe, honeycomb tripe]
  portion: 100 g, 1 serving, weighed raw
  roles: offal
  is: beef
  family: offal
  traits: [spoilsQuickly]
  rows: { bls: V551100 }

sweetbreads:
  id: 14055
  also: [ris de veau, veal sweetbreads]
  portion: 100 g, 1 serving, weighed raw
  wiki: Sweetbread
  roles: offal
  is: beef
  family: offal
  traits: [spoilsQuickly]
  rows: { bls: V582100 }
  tips:
    gluten wheat: This is for plain sweetbreads. Restaurants usually flour or crumb them before frying.

giblets:
  id: 14056
  also: [chicken gizzards, chicken hearts]
  portion: 100 g, 1 serving, weighed raw
  roles: offal
  is: poultry
  family: offal
  traits: [spoilsQuickly]
  rows: { bls: V604100 }

bone marrow:
  id: 14057
  also: [marrowbone]
  portion: 100 g, 1 serving, weighed raw
  wiki: Bone marrow (food)
  roles: offal
  is: beef
  family: offal
  traits: [spoilsQuickly]
  rows: { bls: U205300 }

pig's trotters:
  id: 14058
  also: [pig's feet, pork trotters]
  portion: 100 g, 1 serving, weighed raw
  wiki: Pig's trotter
  roles: offal
  is: pork
  family: offal
  traits: [spoilsQuickly]

beef burger patty:
  id: 14059
  also: [burger patty, hamburger patty, beef patty, quarter pounder patty]
  portion: 113 g, 1 patty, weighed raw
  wiki: Patty
  roles: burger patty
  made: { beef mince: 99, salt: 0.8, black pepper: 0.2 }
  often: { onion: 8, breadcrumbs: 5, egg: 3 }
  rows: { cofid: 19-492 }
  risks:
    sulfites: In Britain and Ireland, fresh burgers are often preserved with sulfites.
    soy: Cheaper and frozen ones are often bulked out with soya protein.
  tips:
    gluten sulfites fructans: Plain mince and salt hold together well, so a home-made patty needs nothing else.

meatballs:
  id: 14060
  also: [plain meatballs, beef meatballs, pork meatballs]
  portion: 140 g, 5 meatballs
  wiki: Meatball
  roles: mince
  made: { beef mince: 48, pork mince: 32, onion: 12, breadcrumbs: 8, egg: 6, salt: 1, black pepper: 0.2 }
  often: { milk: 6, garlic: 1, Parmesan: 3 }
  rows: { bls: Y036122 }
  risks:
    sulfites: Chilled raw meatballs are often preserved with sulfites in Britain.
    soy: Cheaper and frozen ones are often bulked out with soya protein.

rotisserie chicken:
  id: 14061
  also: [supermarket roast chicken, spit-roast chicken]
  portion: 140 g, 1 quarter, without the bone
  roles: poultry
  made: { chicken: 125, salt: 1, sunflower oil: 1 }
  often: { paprika: 0.4, onion powder: 0.3, garlic powder: 0.3, sugar: 0.5, cornflour: 0.5, yeast extract: 0.2 }
  traits: [spoilsQuickly]
  rows: { bls: Y560312 }
  risks:
    wheat gluten soy: Some shops use a rub or stuffing made with wheat or soya.
  tips:
    histamine: It may have been kept warm for hours. Ask for one that has just come off the spit.

foie gras:
  id: 14062
  also: [duck foie gras, goose foie gras]
  portion: 50 g, 1 thick slice
  roles: [pate, offal]
  made: { duck liver: 98, salt: 1.2, sugar: 0.3, black pepper: 0.2 }
  rows: { ciqual: 8321 }
  risks:
    sulfites yeast: Often seasoned with port or sweet wine.

duck confit:
  id: 14063
  also: [confit de canard, confit duck leg]
  portion: 130 g, 1 leg, without the bone
  roles: poultry
  made: { duck: 120, salt: 1.5 }
  often: { garlic: 1, thyme: 0.2 }
  traits: [cured]
  rows: { ciqual: 8110 }

leftover chicken:
  id: 14064
  also: [cold chicken, reheated chicken]
  portion: 100 g, 1 serving, cooked
  wiki: Leftovers
  roles: poultry
  is: poultry
  family: fresh poultry
  rows: { oxalate: chicken-roasted-meat-2023 = 3 oz }
  estimates:
    histamine: 2 Amines can build up in cooked meat during days in the fridge, and reheating does not remove them.
  tips:
    histamine: Freeze spare portions as soon as they have cooled, and thaw them quickly.
