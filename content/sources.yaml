# Shown in About. The keys of the national tables are their folder names and the figures' source ids.
bls-4.0:
  name: BLS 4.0
  credit: "Max Rubner-Institut (2025): Bundeslebensmittelschlüssel, Version 4.0. DOI 10.25826/Data20251217-134202-0"
  licence: CC BY 4.0, as reported by third parties
frida-5.4:
  name: Frida 5.4
  credit: Food data (frida.fooddata.dk), version 5.4, May 2025. National Food Institute, Technical University of Denmark
  licence: Free of charge with a clear source; no formal licence named
ciqual-2025:
  name: Ciqual 2025
  credit: Anses. 2025. Table de composition nutritionnelle des aliments Ciqual. DOI 10.57745/RDMHWY
  licence: Licence Ouverte 2.0, as reported by third parties
usda-sr-legacy:
  name: USDA
  credit: U.S. Department of Agriculture, Agricultural Research Service. FoodData Central SR Legacy (2018), and FNDDS 2021-2023 for serving weights
  licence: Public domain, as reported by third parties
cofid-2021:
  name: CoFID 2021
  credit: McCance and Widdowson's The Composition of Foods Integrated Dataset 2021. Public Health England, Crown copyright
  licence: Open Government Licence v3.0, as reported by third parties
fodmaps:
  name: Fructans and galactans
  credit: Compiled by JP Sheehan for Gut Logic, mainly from Monash University publications, and a compilation citing Muir 2007 and FSANZ tables. Limits after Varney et al. 2017, doi:10.1111/jgh.13698
  licence: MIT for Gut Logic; otherwise no licence seen
amines:
  name: Histamine and other amines
  credit: Frida, and the study named beside each figure. Liberator and DAO flags follow published advice lists
  licence: No licence seen
oxalate:
  name: Oxalate
  credit: Harvard T.H. Chan School of Public Health (2023, 2008); Zarembski and Hodgkinson 1962; Food Composition Table for Bangladesh; and the study named beside each figure
  licence: No licence seen
nickel:
  name: Nickel
  credit: Frida; US FDA Total Diet Study 2018-2020, as extracted by the Institute of Contaminant Standards; BfR MEAL study
  licence: US government work, and CC BY 4.0 for the extract; no licence seen for BfR
salicylate:
  name: Salicylate
  credit: Bands from the Manual of Clinical Nutrition Management (Compass Group, 2013); Swain, Dutton and Truswell 1985
  licence: No licence seen
