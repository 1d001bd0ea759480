pecan butter:
  also: [pecan paste, pecan flour, pecan meal, pecan milk, pecan nut butter]
  like: pecans
  portion: 15 g, in a serving
walnut butter:
  also: [walnut paste, walnut flour, walnut milk]
  like: walnuts
  portion: 15 g, in a serving
pistachio butter:
  also: [pistachio flour, pistachio milk, pistachio nut paste, pistachio nut butter]
  like: pistachios
  portion: 15 g, in a serving
macadamia butter:
  also: [macadamia paste, macadamia nut butter, macadamia flour, macadamia nut milk, macadamia nut oil]
  like: macadamia nuts
  portion: 15 g, in a serving
Brazil nut butter:
  also: [Brazil nut paste, Brazil nut milk]
  like: Brazil nuts
  portion: 15 g, in a serving
cashew cream:
  also: [cashew nut oil, cashew nut butter, cashew nut paste, cashew flour, cashew nut milk]
  like: cashews
  portion: 15 g, in a serving
almond protein:
  also: [almond nuts, almond nut butter, roasted almond paste, sweet almonds]
  like: almonds
  portion: 10 g, in a serving
apricot kernels:
  also: [apricot kernel paste, apricot kernel butter, persipan, peach kernels]
  like: almonds
  portion: 5 g, in a serving
  is: plant
  risks:
    treeNuts: Apricot kernels are close relatives of almonds and share some of their allergens.
praline:
  also: [praline paste, hazelnut praline, gianduja]
  like: hazelnuts
  portion: 10 g, in a serving
  risks:
    dairy: Praline is often blended with milk or milk chocolate.
  estimates:
    lactose: 1 Praline is often blended with milk, which brings some lactose.
chestnut paste:
  also: [chestnut cream, chestnut butter]
  like: chestnuts
  portion: 20 g, in a serving
peanut protein:
  also: [peanut milk, groundnut butter, groundnut flour, arachis]
  like: peanut flour
  portion: 10 g, in a serving
hemp butter:
  also: [hemp seed butter, hemp, hemp flour, hemp seed flour, hemp seed protein, hemp seed milk, hemp cream]
  like: hemp seeds
  portion: 15 g, in a serving
sunflower protein:
  also: [sunflower seed protein, sunflower flour, sunflower seed flour, sunflower seed paste, sunflower milk]
  like: sunflower seeds
  portion: 10 g, in a serving
pumpkin seed protein:
  also: [pumpkin protein, pumpkin seed flour, pumpkin seed paste, pumpkin seed milk]
  like: pumpkin seeds
  portion: 10 g, in a serving
linseed butter:
  also:
    [flaxseed butter, flax butter, flax milk, flaxseed milk, linseed flour, flaxseed flour, flax flour, flax fibre,
     linseed fibre, flaxseed fibre, flax protein]
  like: linseed
  portion: 10 g, in a serving
chia flour:
  also: [chia seed flour, chia protein, chia butter, salvia hispanica]
  like: chia seeds
  portion: 5 g, in a serving
sesame flour:
  also: [sesame seed paste, sesame seed butter, sesame protein, sesame milk, tahini paste, sesame seed flour]
  like: sesame seeds
  portion: 5 g, in a serving
melon seed butter:
  also: [watermelon seed butter, watermelon seed protein]
  like: melon seeds
  portion: 15 g, in a serving
poppy seed paste:
  also: [poppy seed butter, poppy]
  like: poppy seeds
  portion: 10 g, in a serving
soya nut butter:
  also: [soya butter, soybean butter]
  like: roasted soya beans
  portion: 15 g, in a serving
coconut milk powder:
  also:
    [coconut cream powder, dried coconut milk, cream of coconut, coconut milk solids, coconut extract, coconut paste,
     evaporated coconut milk]
  like: coconut milk
  portion: 10 g, in a serving
soya milk powder:
  also: [soya base, soybean milk, soya drink powder]
  like: soya milk
  portion: 10 g, in a serving
oat base:
  also: [oat milk powder, oat drink powder, oat syrup, oat extract]
  like: oat milk
  portion: 100 g, in a serving
rice milk powder:
  also: [rice drink powder, rice cream, cream of rice, rice base]
  like: rice flour
  portion: 10 g, in a serving
quinoa milk:
  also: [quinoa drink]
  like: quinoa
  portion: 100 g, in a serving
tiger nut milk:
  also: [tiger nut butter, tiger nut drink]
  like: tiger nuts
  portion: 100 g, in a serving
  estimates:
    salicylate: 1 Tiger nuts are little tested for salicylate, and many tubers hold some.
potato milk:
  also: [potato drink]
  like: potato
  portion: 100 g, in a serving
barley milk:
  also: [barley drink]
  like: barley
  portion: 100 g, in a serving
millet milk:
  also: [millet drink]
  like: millet
  portion: 100 g, in a serving
mango butter:
  also: [mango kernel butter, mango kernel fat, mango kernel oil, mango seed butter, mango kernel]
  like: shea butter
  portion: 3 g, in a serving
illipe butter:
  also: [illipe, illipe fat, sal butter, sal fat, sal, kokum butter, kokum gurgi, kokum fat, cupuaçu butter]
  like: shea butter
  portion: 3 g, in a serving
shea nut butter:
  also: [shea nut oil, shea nut, shea stearin, shea olein, shea kernel oil]
  like: shea butter
  portion: 3 g, in a serving
pear butter:
  also: [fruit butter]
  like: apple butter
  portion: 20 g, in a serving
pumpkin butter:
  also: [pumpkin flour]
  like: pumpkin
  portion: 20 g, in a serving
peach butter:
  like: dried peach
  portion: 20 g, in a serving
apricot butter:
  also: [apricot paste]
  like: dried apricot
  portion: 20 g, in a serving
fig paste:
  also: [fig butter]
  like: dried fig
  portion: 20 g, in a serving
date butter:
  also: [date sugar]
  like: date
  portion: 20 g, in a serving
prune paste:
  also: [prune butter]
  like: prune
  portion: 20 g, in a serving
peanut butter chips:
  also: [peanut butter drops]
  like: peanut butter
  portion: 10 g, in a serving
  risks:
    dairy soy: Peanut butter chips are often made with milk powder and soya lecithin.
  estimates:
    lactose: 1 They are often made with milk powder, which brings some lactose.
