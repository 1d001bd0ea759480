gluten:
  also:
    [cereals containing gluten, gluten-containing cereals, gluten-containing grains, grains containing gluten,
     gluten cereals, gluten sources, sources of gluten, gluten-containing ingredients, not suitable for coeliacs,
     not suitable for celiacs, unsuitable for coeliacs, not gluten-free]
  like: wheat gluten
  portion: 2 g, in a serving
  is: gluten grain
  risks:
    wheat: Gluten on a label most often comes from wheat.
  tips:
    gluten: On a label the word can equally mean wheat, rye or oats, so look for the grain in the list.
dairy:
  also:
    [dairy products, dairy ingredients, dairy derivatives, dairy solids, milk products, milk derivatives,
     milk ingredients, modified milk ingredients, modified milk, dairy product solids, dairy blend]
  like: milk powder
  portion: 10 g, in a serving
soya:
  also: [soya products, soya derivatives, soya ingredients, soybean ingredients, soybean products, soya solids]
  portion: 3 g, in a serving
  is: soy
  family: plain protein ingredients
  estimates:
    fructans galactans: 1 Soya brings fructans and galactans unless it is only the oil or lecithin.
    nickel: 3 Soya is rich in nickel unless it is only the oil or lecithin.
    oxalate: 1 Most forms of soya bring some oxalate.
    histamine: 2 Advice lists for histamine are wary of soya.
wheat ingredients:
  also: [wheat products, wheat derivatives]
  like: wheat flour
  portion: 20 g, in a serving
egg products:
  also: [egg ingredients, egg derivatives, egg solids, egg protein, whole egg solids]
  like: egg
  portion: 10 g, in a serving
nuts:
  also:
    [nut pieces, chopped nuts, nut products, nut derivatives, nut ingredients, nut paste, nut flour, nut meal, nut oil,
     nut milk, nut meats, not nut-free]
  portion: 15 g, in a serving
  is: tree nut
  family: oily tree nuts
  risks:
    peanuts: Some labels count peanuts as nuts.
  estimates:
    fructans galactans: 2 The kind is not named, and cashews and pistachios are rich in fructans and galactans.
    oxalate nickel: 3 The kind is not named, and many nuts are rich in oxalate and nickel.
    histamine: 2 The kind is not named, and advice lists for histamine are wary of several nuts.
    salicylate: 2 The kind is not named, and several nuts are high in salicylate.
tree nuts:
  also: [other nuts, other tree nuts, tree nut ingredients, tree nut products, tree nut derivatives, shell fruits]
  like: nuts
  portion: 15 g, in a serving
  risks: {}
fish:
  also:
    [fish products, fish derivatives, fish ingredients, fish protein, fish meat, fish mince, fish powder, fish extract,
     fish meal, finfish, fish bones]
  like: white fish
  portion: 30 g, in a serving
  estimates:
    histamine: 2 The kind is not named, and some fish form histamine quickly.
shellfish:
  also: [shellfish products, shellfish extract, shellfish ingredients]
  like: prawns
  portion: 30 g, in a serving
  risks:
    molluscs: Shellfish can also mean molluscs, such as mussels and oysters.
crustaceans:
  also: [crustacea, crustacean shellfish, crustacean products, crustacean derivatives, krill]
  like: prawns
  portion: 30 g, in a serving
  risks: {}
molluscs:
  also: [mollusks, molluscan shellfish, mollusc products, mollusc derivatives]
  like: mussels
  portion: 30 g, in a serving
seafood:
  also: [seafood extract, seafood products]
  like: prawns
  portion: 30 g, in a serving
  is: [fish, crustacean, mollusc]
  risks: {}
meat:
  also:
    [meat products, meat derivatives, red meat, meat protein, animal protein, meat extract, meat juices,
     mechanically separated meat, mechanically recovered meat]
  like: lamb
  portion: 50 g, in a serving
  is: meat
  risks:
    pork beef: Meat that is not named is often pork or beef.
  estimates:
    histamine: 1 Meat in a made product has had time to form some histamine.
sulfured:
  also: [sulfited, sulfurised, SO2, sulfite ingredients]
  portion: 0.01 g, in a serving
  is: sulfites
  family: purified nutrients
