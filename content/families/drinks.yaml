plain waters:
  fructose: 0 Water holds no fructose or any other sugar.
  sorbitol mannitol: 0 Water holds no sugar alcohols.
  fructans galactans: 0 Water holds no fructans or galactans.
  histamine: 0 Water holds no histamine.
  salicylate: 0 Water holds no salicylate.
  oxalate: 0 Water holds no oxalate.
  nickel: 0 Drinking water holds only traces of nickel.
brewed coffees:
  fructose: 0 Roasting leaves next to no fructose in coffee beans.
  sorbitol mannitol: 0 Black coffee holds next to no sugar alcohols.
  fructans galactans: 0 A cup of black coffee is low in fructans and galactans.
  histamine: 1 Coffee holds little histamine, but some advice lists suggest limiting it for its caffeine.
  salicylate: 2 Patient lists put ordinary coffee in the high salicylate group.
  oxalate: 0 Little oxalate passes into brewed coffee.
  nickel: 0 Little of the nickel in coffee beans passes into one cup.
tea leaf infusions:
  fructose: 0 Unsweetened tea holds no fructose to speak of.
  sorbitol mannitol: 0 Brewed tea holds only traces of sugar alcohols.
  fructans: 0 A lightly brewed cup of this tea is low in fructans.
  galactans: 0 Tea leaves give off next to no galactans.
  histamine: 1 Tea holds little histamine, but advice lists suggest limiting drinks made from the tea plant.
  salicylate: 3 Patient lists put tea between high and very high for salicylate.
  oxalate: 1 Tea leaves are rich in oxalate, and some passes into the cup.
  nickel: 1 Tea leaves gather nickel, and some passes into the cup.
mild herbal infusions:
  fructose: 0 An unsweetened infusion holds only traces of fructose.
  sorbitol mannitol: 0 This infusion holds only traces of sugar alcohols.
  fructans: 0 The plant behind this infusion is not known to give off many fructans.
  galactans: 0 An infusion draws out next to no galactans.
  histamine: 0 This infusion is not known as a source of histamine.
  salicylate: 2 Patient lists put most herbal teas in the high salicylate group.
  oxalate: 0 Herbal infusions generally hold far less oxalate than black tea.
  nickel: 0 The little dried plant in one cup gives off little nickel.
roasted grain and root brews:
  fructose: 0 A thin, unsweetened brew holds very little fructose.
  sorbitol mannitol: 0 Roasted grains and roots give off only traces of sugar alcohols.
  galactans: 0 Roasted grains and roots give off few galactans.
  histamine: 0 This brew is not fermented and is not known as a source of histamine.
  salicylate: 0 Brews of roasted grain or root are generally low in salicylate.
  oxalate: 0 A thin brew of roasted grain or root holds little oxalate.
  nickel: 0 The spoonful that makes one cup gives off little nickel.
citrus juices:
  sorbitol mannitol: 0 Citrus fruit does not store sugar alcohols.
  fructans: 0 The juice of sweet citrus fruit is low in fructans.
  galactans: 0 Citrus juice holds next to no galactans.
  salicylate: 2 Patient lists put citrus juice between moderate and high for salicylate.
  oxalate: 0 Most of the oxalate in citrus fruit stays in the peel and pulp.
  nickel: 0 Citrus juice holds little nickel.
orchard fruit juices:
  sorbitol: 3 Orchard fruits store sorbitol, and it passes into their juice.
  mannitol: 0 Orchard fruits store sorbitol, and little mannitol.
  fructans: 0 The juice of this fruit is not known as a source of fructans.
  galactans: 0 Orchard fruits hold next to no galactans.
  histamine: 0 Unfermented juice of this fruit holds next to no histamine.
  salicylate: 2 Patient lists put most fruit juices in the high salicylate group.
  oxalate: 0 The juice of fresh orchard fruit holds little oxalate.
  nickel: 1 A glass holds a lot of fruit, so its modest nickel can add up.
berry and grape juices:
  sorbitol: 0 This fruit stores little sorbitol.
  mannitol: 0 Berries and grapes store next to no mannitol.
  fructans: 1 A glass holds several portions of fruit, so small amounts of fructans can add up.
  galactans: 0 Berries and grapes hold next to no galactans.
  histamine: 0 Unfermented juice of this fruit holds next to no histamine.
  salicylate: 3 Patient lists put most berries in the very high salicylate group.
  oxalate: 1 Some of the oxalate in dark berries passes into their juice.
  nickel: 1 A glass holds a lot of fruit, so its modest nickel can add up.
tropical fruit juices:
  sorbitol mannitol: 0 This fruit stores little in the way of sugar alcohols.
  fructans: 1 Small amounts of fructans in the fruit can add up over a glass.
  galactans: 0 Tropical fruit juice holds next to no galactans.
  histamine: 1 This fruit holds little histamine, but advice lists disagree on how well it is tolerated.
  salicylate: 2 Patient lists put most fruit juices in the high salicylate group.
  oxalate: 0 Little oxalate passes into the juice of this fruit.
  nickel: 1 The fruit's modest nickel can add up over a glass.
pressed vegetable juices:
  fructose: 0 This vegetable holds about as much glucose as fructose.
  sorbitol mannitol: 0 This vegetable stores little in the way of sugar alcohols.
  fructans galactans: 0 This vegetable is low in fructans and galactans.
  histamine: 0 Fresh juice of this vegetable holds next to no histamine.
  salicylate: 2 Patient lists put vegetable juices in the high salicylate group.
  nickel: 1 A glass holds several portions of vegetables, so their nickel can add up.
flavoured soft drinks:
  fructose: 2 A serving brings a lot of sugar, and some brands use syrups with more fructose than glucose.
  sorbitol mannitol: 0 Drinks of this kind are not usually sweetened with sorbitol or mannitol.
  fructans galactans: 0 Sweetened, flavoured water holds next to no fructans or galactans.
  histamine: 1 It holds no histamine to speak of, but advice lists are wary of its flavourings, colours and preservatives.
  salicylate: 2 Patient lists put drinks with fruit, herb or spice flavours in the high salicylate group.
  oxalate: 0 Flavoured soft drinks hold next to no oxalate.
  nickel: 0 Flavoured soft drinks hold little nickel.
live fermented soft drinks:
  fructose: 1 The culture uses glucose first, which can leave spare fructose.
  sorbitol: 0 This kind of fermentation forms little sorbitol.
  mannitol: 1 Some souring bacteria turn fructose into mannitol.
  fructans: 0 Its base is sugar water, which holds no fructans.
  galactans: 0 Its ingredients bring few galactans.
  salicylate: 1 It is often flavoured with fruit, which brings some salicylate.
  oxalate: 0 This thin, strained drink holds little oxalate.
  nickel: 0 This thin, strained drink holds little nickel.
