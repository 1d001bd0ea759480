chicken curry:
  id: 29001
  also: [Indian curry, chicken masala, murgh masala, chicken bhuna, chicken dopiaza]
  portion: 300 g, 1 bowl
  roles: curry
  made: { chicken: 45, onion: 20, tomato: 15, vegetable oil: 5, garlic: 1.5, fresh ginger: 1, ground coriander: 0.7, salt: 0.7, garam masala: 0.5, chilli powder: 0.4, turmeric: 0.3, water: 10 }
  often: { yoghurt: 5, ghee: 3, cashews: 2, mustard seeds: 0.2 }
  rows: { cofid: 19-322 }
  ignore:
    cofid fructose: The excess over glucose is no larger than the table's rounding, and the usual ingredients hold more glucose than fructose.
  risks:
    peanuts: Some takeaways use ground peanuts in place of other nuts.
  tips:
    fructans: Restaurants start most curries from one onion base, so the onion cannot be left out. At home, use garlic-infused oil and spring onion greens.
chicken tikka masala:
  id: 29002
  also: [tikka masala]
  portion: 350 g, 1 takeaway tub
  roles: curry
  made: { chicken: 40, canned tomato: 20, onion: 14, cream: 9, yoghurt: 7, vegetable oil: 4, sugar: 1, garlic: 1, fresh ginger: 1, garam masala: 0.7, salt: 0.7, paprika: 0.5, chilli powder: 0.3 }
  often: { cashews: 3, ground almonds: 2, ghee: 2, cornflour: 1, mustard oil: 0.5 }
  rows: { cofid: 19-296 }
  ignore:
    cofid fructose: The table shows more fructose than glucose, but the usual ingredients could not supply that excess.
  risks:
    peanuts: Some takeaways use ground peanuts in place of almonds.
  tips:
    treeNuts: Cashew paste or ground almonds often thicken the sauce. Ask even if the menu names no nuts.
butter chicken:
  id: 29003
  also: [murgh makhani, chicken makhani]
  portion: 300 g, 1 bowl
  roles: curry
  made: { chicken: 40, tomato: 32, cream: 10, yoghurt: 6, butter: 6, garlic: 1.2, fresh ginger: 1, sugar: 1, salt: 0.7, garam masala: 0.6, chilli powder: 0.5, dried fenugreek leaves: 0.2 }
  often: { onion: 8, cashews: 4, honey: 1, mustard oil: 1 }
  risks:
    peanuts: Some takeaways use ground peanuts in place of other nuts.
  tips:
    treeNuts: The smooth sauce often owes its body to blended cashews.
chicken korma:
  id: 29004
  also: [korma, murgh korma, chicken pasanda]
  portion: 300 g, 1 bowl
  wiki: Korma
  roles: curry
  made: { chicken: 42, onion: 16, yoghurt: 14, cream: 10, ground almonds: 4, ghee: 3, cashews: 2, garlic: 1, fresh ginger: 1, salt: 0.7, garam masala: 0.5, cardamom: 0.2, water: 6 }
  often: { creamed coconut: 4, sugar: 2, sultanas: 1.5, green chilli: 0.5 }
  rows: { cofid: 19-565 }
  risks:
    peanuts: Some takeaways use ground peanuts in place of almonds.
    mustard: Bought pastes and sauces for this dish often include mustard.
  tips:
    peanuts: Ask what the nut powder is made of, as almond powder is sometimes mixed with peanut.
vegetable korma:
  id: 29005
  also: [navratan korma, vegetable kurma]
  portion: 300 g, 1 bowl
  wiki: Korma
  roles: curry
  made: { onion: 15, peeled potato: 14, carrot: 10, cauliflower: 10, cream: 9, yoghurt: 8, peas: 7, green beans: 6, cashews: 4, vegetable oil: 3, garlic: 1, fresh ginger: 1, salt: 0.7, garam masala: 0.5, green chilli: 0.5, water: 10 }
  often: { coconut: 4, paneer: 4, ground almonds: 2, ghee: 2, sultanas: 1.5 }
  risks:
    peanuts: Some takeaways use ground peanuts in place of almonds.
    mustard: Bought pastes and sauces for this dish often include mustard.
chicken jalfrezi:
  id: 29006
  also: [jalfrezi]
  portion: 350 g, 1 takeaway tub
  wiki: Jalfrezi
  roles: curry
  made: { chicken: 38, onion: 20, tomato: 18, green pepper: 12, vegetable oil: 5, green chilli: 2, garlic: 1.2, fresh ginger: 1, salt: 0.7, cumin: 0.5, garam masala: 0.5, turmeric: 0.3 }
  often: { yoghurt: 3, ghee: 2, curry powder: 0.5 }
  tips:
    dairy: It has no cream, but ask whether the chicken was marinated in yoghurt.
chicken madras:
  id: 29007
  also: [madras, madras curry]
  portion: 350 g, 1 takeaway tub
  wiki: Madras curry
  roles: curry
  made: { chicken: 40, onion: 20, canned tomato: 20, vegetable oil: 5, garlic: 1.2, curry powder: 1.2, fresh ginger: 1, chilli powder: 1, lemon juice: 1, salt: 0.7, water: 9 }
  often: { yoghurt: 3, ghee: 2, Worcestershire sauce: 0.5, mustard seeds: 0.3 }
  tips:
    fish: Some British curry houses add Worcestershire sauce, which holds anchovy.
chicken balti:
  id: 29008
  also: [balti, balti curry]
  portion: 350 g, 1 balti bowl
  wiki: Balti (food)
  roles: curry
  made: { chicken: 40, onion: 20, tomato: 18, green pepper: 7, vegetable oil: 5, garlic: 1.2, fresh ginger: 1, fresh coriander: 1, garam masala: 0.7, salt: 0.7, chilli powder: 0.4, turmeric: 0.3, water: 5 }
  often: { yoghurt: 4, Indian curry paste: 3, ghee: 2 }
  rows: { cofid: 19-449 }
chicken karahi:
  id: 29009
  also: [karahi, kadai chicken, chicken korai]
  portion: 300 g, 1 bowl
  roles: curry
  made: { chicken: 55, tomato: 32, vegetable oil: 6, fresh ginger: 2, green chilli: 2, garlic: 1.5, salt: 0.7, ground coriander: 0.6, cumin: 0.4, black pepper: 0.3 }
  often: { onion: 10, yoghurt: 6, ghee: 3 }
chicken vindaloo:
  id: 29010
  portion: 350 g, 1 takeaway tub
  wiki: Vindaloo
  roles: curry
  made: { chicken: 42, onion: 20, tomato: 10, vegetable oil: 5, vinegar: 3, garlic: 2, chilli powder: 1.5, fresh ginger: 1, salt: 0.7, cumin: 0.5, mustard seeds: 0.4, turmeric: 0.3, water: 14 }
  often: { peeled potato: 10, ghee: 2 }
  rows: { cofid: 19-567 }
pork vindaloo:
  id: 29011
  also: [vindaloo, Goan vindaloo]
  portion: 300 g, 1 bowl
  wiki: Vindaloo
  roles: curry
  made: { pork: 55, onion: 18, vinegar: 5, vegetable oil: 4, garlic: 2.5, dried chilli: 1.5, fresh ginger: 1, salt: 0.7, cumin: 0.5, cinnamon: 0.2, cloves: 0.1, water: 12 }
  often: { tomato: 8, ghee: 2, mustard seeds: 0.4 }
chicken dhansak:
  id: 29012
  also: [dhansak]
  portion: 350 g, 1 takeaway tub
  wiki: Dhansak
  roles: curry
  made: { chicken: 32, red lentils: 25, onion: 15, tomato: 10, vegetable oil: 4, garlic: 1, fresh ginger: 1, sugar: 1, lemon juice: 1, salt: 0.7, garam masala: 0.6, chilli powder: 0.4, turmeric: 0.3, water: 8 }
  often: { pineapple: 5, ghee: 2, curry powder: 0.5 }
chicken saag:
  id: 29013
  also: [saag chicken, palak chicken, chicken saagwala]
  portion: 300 g, 1 bowl
  wiki: Saag
  roles: curry
  made: { chicken: 40, spinach: 30, onion: 14, tomato: 8, vegetable oil: 4, garlic: 1.2, fresh ginger: 1, green chilli: 0.7, salt: 0.7, garam masala: 0.5 }
  often: { mustard greens: 5, cream: 4, yoghurt: 4, ghee: 2 }
lamb rogan josh:
  id: 29014
  also: [rogan josh]
  portion: 300 g, 1 bowl
  wiki: Rogan josh
  roles: curry
  made: { lamb: 45, onion: 16, tomato: 12, yoghurt: 10, vegetable oil: 4, garlic: 1.2, fresh ginger: 1, chilli powder: 0.8, salt: 0.7, garam masala: 0.6, fennel seeds: 0.3, water: 8 }
  often: { ghee: 3, mustard oil: 2, ground almonds: 1.5, asafoetida: 0.05 }
  rows: { cofid: 19-595 }
  risks:
    peanuts: Some takeaways use ground peanuts in place of other nuts.
  tips:
    dairy: Yoghurt is cooked into the sauce, even though it does not look creamy.
lamb curry:
  id: 29015
  also: [mutton curry, lamb bhuna, bhuna gosht, lamb madras, lamb karahi]
  portion: 300 g, 1 bowl
  wiki: Mutton curry
  roles: curry
  made: { lamb: 45, onion: 22, tomato: 14, vegetable oil: 5, garlic: 1.5, fresh ginger: 1, ground coriander: 0.7, salt: 0.7, garam masala: 0.5, chilli powder: 0.5, turmeric: 0.3, water: 9 }
  often: { yoghurt: 6, ghee: 3, mustard oil: 2, curry powder: 0.5 }
  rows: { bls: Y446123 }
beef curry:
  id: 29016
  also: [beef madras, beef bhuna]
  portion: 300 g, 1 bowl
  wiki: Curry
  roles: curry
  made: { beef: 45, onion: 20, canned tomato: 15, vegetable oil: 4, curry powder: 1.5, garlic: 1.2, fresh ginger: 1, salt: 0.7, chilli powder: 0.4, water: 11 }
  often: { beef stock: 10, yoghurt: 5, ghee: 2, wheat flour: 1 }
  rows: { cofid: 19-488 }
  ignore:
    cofid fructose: The excess over glucose is no larger than the table's rounding, and the usual ingredients hold more glucose than fructose.
keema:
  id: 29017
  also: [keema matar, kheema, qeema, keema curry]
  portion: 250 g, 1 bowl
  wiki: Keema matar
  roles: curry
  made: { lamb mince: 55, onion: 18, tomato: 14, peas: 10, vegetable oil: 3, garlic: 1.2, fresh ginger: 1, green chilli: 0.7, salt: 0.7, garam masala: 0.6, turmeric: 0.2 }
  often: { beef mince: 20, yoghurt: 4, ghee: 2 }
  rows: { cofid: 19-480 }
nihari:
  id: 29018
  also: [beef nihari, nalli nihari]
  portion: 350 g, 1 bowl
  roles: stew
  made: { beef: 38, onion: 8, ghee: 5, bone marrow: 3, wheat flour: 3, fresh ginger: 1.5, garlic: 1, garam masala: 0.7, salt: 0.7, chilli powder: 0.5, fennel seeds: 0.3, water: 38 }
  often: { yoghurt: 3 }
  estimates:
    histamine: 1 Meat that is simmered and kept warm for hours can gather histamine.
  tips:
    gluten: The gravy is thickened with wheat flour, unlike most curries.
haleem:
  id: 29019
  also: [daleem, khichra]
  portion: 300 g, 1 bowl
  roles: stew
  made: { mutton: 25, chana dal: 10, wheat: 8, red lentils: 8, onion: 8, ghee: 5, garlic: 1, fresh ginger: 1, green chilli: 0.7, salt: 0.7, garam masala: 0.6, water: 32 }
  often: { beef: 20, pearl barley: 6, yoghurt: 4, cashews: 1 }
prawn curry:
  id: 29020
  also: [shrimp curry, prawn masala, prawn bhuna, king prawn curry]
  portion: 300 g, 1 bowl
  wiki: Curry
  roles: curry
  made: { prawns: 35, onion: 22, tomato: 18, vegetable oil: 6, garlic: 1.2, fresh ginger: 1, salt: 0.7, ground coriander: 0.6, chilli powder: 0.5, turmeric: 0.3, water: 15 }
  often: { coconut milk: 12, ghee: 2, mustard seeds: 0.3 }
  rows: { cofid: 16-333 }
  ignore:
    cofid fructose: The excess over glucose is no larger than the table's rounding, and the usual ingredients hold more glucose than fructose.
fish curry:
  id: 29021
  also: [Goan fish curry, Kerala fish curry, meen curry, machher jhol]
  portion: 300 g, 1 bowl
  wiki: Malabar matthi curry
  roles: [curry, fish dish]
  made: { white fish: 42, onion: 14, tomato: 12, vegetable oil: 4, garlic: 1, fresh ginger: 1, chilli powder: 0.7, salt: 0.7, ground coriander: 0.6, turmeric: 0.3, water: 24 }
  often: { king mackerel: 20, coconut milk: 18, mustard oil: 2, ghee: 2, tamarind paste: 1.5, mustard seeds: 0.3 }
  rows: { cofid: 16-364 }
  ignore:
    cofid fructose: The table shows more fructose than glucose, but the usual ingredients could not supply that excess.
  tips:
    histamine: Ask which fish is used. Kingfish, mackerel and sardines form histamine much faster than white fish.
egg curry:
  id: 29022
  also: [anda curry, egg masala]
  portion: 280 g, 1 bowl, with 2 eggs
  wiki: Curry
  roles: curry
  made: { egg: 36, onion: 22, tomato: 20, vegetable oil: 5, garlic: 1, fresh ginger: 1, salt: 0.7, garam masala: 0.5, chilli powder: 0.4, turmeric: 0.3, water: 13 }
  often: { yoghurt: 4, ghee: 2, cashews: 1.5, mustard seeds: 0.3 }
  rows: { cofid: 15-754 }
tandoori chicken:
  id: 29023
  also: [tandoori murgh]
  portion: 200 g, 1 leg and thigh
  roles: roast or grill
  made: { chicken: 100, yoghurt: 12, lemon juice: 2, vegetable oil: 2, garlic: 1.5, fresh ginger: 1.5, salt: 0.9, chilli powder: 0.8, garam masala: 0.7 }
  often: { mustard oil: 1.5, butter: 1, chaat masala: 0.3, food colouring: 0.02 }
  rows: { cofid: 19-540 }
  tips:
    dairy: The marinade is yoghurt, even though the chicken arrives dry.
chicken tikka:
  id: 29024
  also: [murgh tikka]
  portion: 170 g, 6 pieces
  roles: roast or grill
  made: { chicken breast: 100, yoghurt: 12, lemon juice: 2, vegetable oil: 2, garlic: 1.5, fresh ginger: 1.5, salt: 0.9, chilli powder: 0.7, garam masala: 0.7 }
  often: { mustard oil: 1.5, gram flour: 1.5, butter: 1, chaat masala: 0.3 }
  tips:
    fructans: It has no onion sauce, so it is lighter in fructans than a curry. Leave the bed of onions.
seekh kebab:
  id: 29025
  also: [sheek kebab, seekh kabab]
  portion: 130 g, 2 skewers
  roles: roast or grill
  made: { lamb mince: 95, onion: 12, fresh coriander: 2, garlic: 1.5, fresh ginger: 1.5, green chilli: 1.2, garam masala: 1, salt: 1 }
  often: { beef mince: 30, egg: 3, gram flour: 2, ghee: 2, breadcrumbs: 2 }
  tips:
    egg: Ask what binds the mince, as egg and breadcrumbs are both common.
chicken biryani:
  id: 29026
  also: [biryani, biriyani, Hyderabadi biryani]
  portion: 400 g, 1 plateful
  wiki: Biryani
  roles: rice dish
  made: { basmati rice: 54, chicken: 25, onion: 10, yoghurt: 6, ghee: 3, vegetable oil: 2, garlic: 0.8, fresh ginger: 0.8, salt: 0.7, garam masala: 0.6, mint: 0.5, chilli powder: 0.3 }
  often: { tomato: 4, milk: 1.5, cashews: 1.5, sultanas: 1 }
  rows: { cofid: 19-454 }
  ignore:
    cofid fructose: The table shows more fructose than glucose, but the usual ingredients could not supply that excess.
  risks:
    mustard: Bought pastes and sauces for this dish often include mustard.
  tips:
    treeNuts: Fried cashews or almonds are often layered through the rice, so ask before it is served.
lamb biryani:
  id: 29027
  also: [mutton biryani, gosht biryani]
  portion: 400 g, 1 plateful
  wiki: Biryani
  roles: rice dish
  made: { basmati rice: 54, lamb: 25, onion: 10, yoghurt: 6, ghee: 4, garlic: 0.8, fresh ginger: 0.8, salt: 0.7, garam masala: 0.6, mint: 0.5, chilli powder: 0.3 }
  often: { tomato: 4, milk: 1.5, almonds: 1.5, sultanas: 1 }
  rows: { cofid: 19-591 }
  risks:
    mustard: Bought pastes and sauces for this dish often include mustard.
vegetable biryani:
  id: 29028
  also: [veg biryani, vegetable pulao]
  portion: 350 g, 1 plateful
  wiki: Biryani
  roles: rice dish
  made: { basmati rice: 55, onion: 10, carrot: 7, peeled potato: 7, cauliflower: 6, peas: 5, yoghurt: 5, ghee: 3, garlic: 0.8, fresh ginger: 0.8, salt: 0.7, garam masala: 0.6, chilli powder: 0.3 }
  often: { cashews: 1.5, sultanas: 1 }
  risks:
    mustard: Bought pastes and sauces for this dish often include mustard.
pilau rice:
  id: 29029
  also: [pulao, pilau, pulav]
  portion: 180 g, 1 side portion
  wiki: Pilaf
  roles: [side dish, cooked grain]
  made: { basmati rice: 89, onion: 8, vegetable oil: 2.5, salt: 0.5, cumin: 0.3, cardamom: 0.1, turmeric: 0.1, cloves: 0.05 }
  often: { ghee: 2, chicken stock: 10 }
  rows: { cofid: 11-968 }
  estimates:
    fructans: 2 The rice is cooked with fried onion, whose fructans soak into the grains.
  risks:
    treeNuts: Pulao is often scattered with fried cashews or almonds.
  tips:
    dairy: It is often fried in ghee or butter. Plain boiled rice is not.
jeera rice:
  id: 29030
  also: [cumin rice, zeera rice]
  portion: 180 g, 1 side portion
  roles: [side dish, cooked grain]
  made: { basmati rice: 96, ghee: 3, cumin: 0.7, salt: 0.5 }
  often: { green chilli: 0.5, onion: 5 }
  estimates:
    fructans: 1 Often made with a little onion, which is rich in fructans.
lemon rice:
  id: 29031
  also: [chitranna]
  portion: 220 g, 1 plateful
  wiki: Chitranna
  roles: rice dish
  made: { white rice: 87, vegetable oil: 4, peanuts: 4, lemon juice: 3, chana dal: 1, green chilli: 0.7, salt: 0.6, mustard seeds: 0.4, curry leaves: 0.2, turmeric: 0.2, asafoetida: 0.03 }
  often: { cashews: 2, sesame oil: 2, ghee: 2 }
curd rice:
  id: 29032
  also: [thayir sadam, dahi chawal]
  portion: 250 g, 1 bowl
  roles: rice dish
  made: { white rice: 52, yoghurt: 38, milk: 7, vegetable oil: 1.5, salt: 0.6, fresh ginger: 0.5, green chilli: 0.5, mustard seeds: 0.3, curry leaves: 0.2 }
  often: { cashews: 1, asafoetida: 0.03 }
khichdi:
  id: 29033
  also: [khichri, kitchari, khichuri]
  portion: 300 g, 1 bowl
  wiki: Khichdi (dish)
  roles: rice dish
  made: { white rice: 45, moong dal: 28, ghee: 3, salt: 0.6, cumin: 0.3, turmeric: 0.2, water: 23 }
  often: { onion: 5, fresh ginger: 0.5, green chilli: 0.4, asafoetida: 0.03, mustard seeds: 0.2 }
  rows: { cofid: 15-528 }
  tips:
    galactans: Make it with more rice and less dal to bring the galactans down.
dal:
  id: 29034
  also: [dhal, daal, dahl, tarka dal, dal tadka, dal fry, lentil curry]
  portion: 250 g, 1 bowl
  roles: curry
  made: { red lentils: 35, toor dal: 20, onion: 9, tomato: 8, vegetable oil: 3, garlic: 1.2, salt: 0.7, fresh ginger: 0.6, green chilli: 0.5, cumin: 0.4, turmeric: 0.3, water: 21 }
  often: { ghee: 3, mustard seeds: 0.2, asafoetida: 0.03 }
  rows: { cofid: 15-758 }
  ignore:
    cofid fructose: The excess over glucose is no larger than the table's rounding, and the usual ingredients hold more glucose than fructose.
  tips:
    gluten: Lentils have no gluten, but the hing in the spiced oil is usually cut with wheat flour.
dal makhani:
  id: 29035
  also: [black dal, maa ki dal]
  portion: 250 g, 1 bowl
  roles: curry
  made: { urad dal: 40, tomato: 15, kidney beans: 9, onion: 8, cream: 7, butter: 5, garlic: 1, fresh ginger: 1, salt: 0.7, chilli powder: 0.4, garam masala: 0.3, water: 13 }
  often: { asafoetida: 0.03 }
  tips:
    dairy: Butter and cream simmer in the pot. Tarka dal is easier to order without dairy.
chana masala:
  id: 29036
  also: [chole, chickpea curry, channa masala, chholay]
  portion: 250 g, 1 bowl
  roles: curry
  made: { chickpeas: 52, tomato: 16, onion: 15, vegetable oil: 4, garlic: 1, fresh ginger: 1, salt: 0.7, garam masala: 0.6, cumin: 0.4, chilli powder: 0.4, amchur: 0.3, water: 9 }
  often: { ghee: 2, asafoetida: 0.03 }
  rows: { cofid: 15-108 }
  risks:
    mustard: North Indian and Bengali cooks often use mustard oil.
  tips:
    galactans: Rinsed canned chickpeas hold fewer galactans than those boiled from dry.
rajma:
  id: 29037
  also: [rajma masala, kidney bean curry]
  portion: 250 g, 1 bowl
  roles: curry
  made: { kidney beans: 48, tomato: 18, onion: 14, vegetable oil: 3, garlic: 1, fresh ginger: 1, salt: 0.7, garam masala: 0.5, cumin: 0.4, chilli powder: 0.4, water: 13 }
  often: { ghee: 2, asafoetida: 0.03 }
  rows: { cofid: 15-146 }
  risks:
    mustard: North Indian and Bengali cooks often use mustard oil.
sambar:
  id: 29038
  also: [sambhar, sambaar]
  portion: 200 g, 1 small bowl
  wiki: Sambar (dish)
  roles: [curry, soup]
  made: { toor dal: 25, tomato: 9, onion: 8, carrot: 6, aubergine: 5, moringa pods: 4, vegetable oil: 2, tamarind paste: 1.5, sambar powder: 1.3, salt: 0.7, mustard seeds: 0.3, curry leaves: 0.2, asafoetida: 0.04, water: 37 }
  often: { ghee: 1, sesame oil: 1 }
  rows: { cofid: 12-467 }
  estimates:
    fructans: 2 Onion or shallot simmers in the broth, and its fructans dissolve into it.
rasam:
  id: 29039
  also: [saaru, chaaru]
  portion: 200 g, 1 small bowl
  wiki: Rasam (dish)
  roles: soup
  made: { tomato: 20, toor dal: 6, tamarind paste: 2, vegetable oil: 1.5, garlic: 1, salt: 0.7, cumin: 0.5, black pepper: 0.4, mustard seeds: 0.3, dried chilli: 0.3, curry leaves: 0.2, asafoetida: 0.04, water: 67 }
  often: { ghee: 1 }
kadhi:
  id: 29040
  also: [kadhi pakora, karhi]
  portion: 250 g, 1 bowl
  roles: curry
  made: { yoghurt: 35, gram flour: 7, vegetable oil: 3, salt: 0.7, fresh ginger: 0.6, green chilli: 0.5, cumin: 0.3, mustard seeds: 0.2, turmeric: 0.2, asafoetida: 0.03, water: 52 }
  often: { onion: 8, ghee: 2, garlic: 0.7 }
  rows: { cofid: 15-809 }
saag paneer:
  id: 29041
  also: [palak paneer]
  portion: 250 g, 1 bowl
  wiki: Palak paneer
  roles: curry
  made: { spinach: 48, paneer: 26, onion: 11, tomato: 7, vegetable oil: 4, garlic: 1.2, fresh ginger: 1, salt: 0.7, green chilli: 0.6, garam masala: 0.4 }
  often: { mustard greens: 8, cream: 4, ghee: 2, cashews: 1.5, asafoetida: 0.03 }
  tips:
    oxalate: The spinach cooks down, so one bowl holds a great deal. Kale makes a version with far less oxalate.
matar paneer:
  id: 29042
  also: [mutter paneer, mattar paneer]
  portion: 250 g, 1 bowl
  wiki: Mattar paneer
  roles: curry
  made: { paneer: 25, peas: 22, tomato: 20, onion: 15, vegetable oil: 4, garlic: 1, fresh ginger: 1, salt: 0.7, garam masala: 0.5, chilli powder: 0.4, turmeric: 0.2, water: 10 }
  often: { cream: 4, cashews: 3, asafoetida: 0.03 }
  risks:
    peanuts: Some takeaways use ground peanuts in place of other nuts.
paneer butter masala:
  id: 29043
  also: [paneer makhani, shahi paneer, paneer tikka masala, paneer curry]
  portion: 250 g, 1 bowl
  wiki: Paneer makhani
  roles: curry
  made: { paneer: 32, tomato: 32, onion: 11, cream: 8, butter: 5, cashews: 4, garlic: 1, fresh ginger: 1, sugar: 1, salt: 0.7, garam masala: 0.5, chilli powder: 0.5, dried fenugreek leaves: 0.2, water: 3 }
  often: { yoghurt: 4 }
  risks:
    peanuts: Some takeaways use ground peanuts in place of other nuts.
paneer tikka:
  id: 29044
  also: [tandoori paneer]
  portion: 180 g, 6 pieces
  roles: roast or grill
  made: { paneer: 62, yoghurt: 12, green pepper: 11, onion: 11, vegetable oil: 2, gram flour: 1.5, garlic: 1, fresh ginger: 1, salt: 0.7, chilli powder: 0.6, garam masala: 0.5 }
  often: { mustard oil: 2, chaat masala: 0.4 }
malai kofta:
  id: 29045
  portion: 250 g, 1 bowl
  wiki: Kofta
  roles: curry
  made: { peeled potato: 20, tomato: 20, paneer: 15, onion: 14, cream: 9, vegetable oil: 7, cashews: 5, cornflour: 2, garlic: 0.8, fresh ginger: 0.8, salt: 0.7, garam masala: 0.5, chilli powder: 0.4, water: 5 }
  often: { wheat flour: 2, raisins: 1.5 }
  risks:
    peanuts: Some takeaways use ground peanuts in place of other nuts.
vegetable curry:
  id: 29046
  also: [veg curry, mixed vegetable curry, sabzi, sabji]
  portion: 300 g, 1 bowl
  wiki: Curry
  roles: curry
  made: { peeled potato: 17, onion: 16, tomato: 16, cauliflower: 14, carrot: 11, peas: 8, vegetable oil: 4, garlic: 1, fresh ginger: 1, salt: 0.7, garam masala: 0.5, chilli powder: 0.4, turmeric: 0.3, water: 10 }
  often: { yoghurt: 4, ghee: 2, cashews: 1.5, mustard seeds: 0.2, asafoetida: 0.03 }
  rows: { cofid: 15-619 }
aloo gobi:
  id: 29047
  also: [gobi aloo, potato and cauliflower curry]
  portion: 220 g, 1 bowl
  roles: [curry, side dish]
  made: { cauliflower: 42, peeled potato: 36, onion: 10, tomato: 9, vegetable oil: 5, fresh ginger: 1, garlic: 0.8, salt: 0.7, cumin: 0.4, turmeric: 0.3, chilli powder: 0.3 }
  often: { ghee: 2, mustard seeds: 0.2, asafoetida: 0.03 }
  rows: { cofid: 15-679 }
  tips:
    mannitol: The mannitol comes from the cauliflower. Bombay potatoes are a close swap without it.
saag aloo:
  id: 29048
  also: [aloo palak, sag aloo]
  portion: 200 g, 1 side portion
  wiki: Saag
  roles: [side dish, curry]
  made: { peeled potato: 46, spinach: 36, onion: 12, vegetable oil: 5, garlic: 1, fresh ginger: 0.8, salt: 0.7, green chilli: 0.6, cumin: 0.4, turmeric: 0.3 }
  often: { ghee: 2, mustard seeds: 0.3, asafoetida: 0.03 }
  rows: { cofid: 15-787 }
Bombay potatoes:
  id: 29049
  also: [Bombay aloo, potato curry, aloo sabzi]
  portion: 200 g, 1 side portion
  wiki: Curry
  roles: [side dish, potato side]
  made: { peeled potato: 68, tomato: 14, onion: 11, vegetable oil: 5, garlic: 0.7, salt: 0.7, cumin: 0.4, mustard seeds: 0.4, chilli powder: 0.4, turmeric: 0.3 }
  often: { ghee: 2, asafoetida: 0.03 }
  rows: { cofid: 15-739 }
sarson ka saag:
  id: 29050
  also: [sarson da saag, saag]
  portion: 220 g, 1 bowl
  roles: curry
  made: { mustard greens: 52, spinach: 22, onion: 9, tomato: 6, ghee: 5, maize flour: 3, garlic: 1.2, fresh ginger: 1.2, green chilli: 0.8, salt: 0.7 }
  often: { asafoetida: 0.03 }
  rows: { cofid: 15-683 }
baingan bharta:
  id: 29051
  also: [baingan ka bharta]
  portion: 200 g, 1 bowl
  roles: [curry, side dish]
  made: { aubergine: 68, onion: 17, tomato: 17, vegetable oil: 5, garlic: 1.2, green chilli: 0.8, salt: 0.7, cumin: 0.4 }
  often: { mustard oil: 2, ghee: 2, asafoetida: 0.03 }
bhindi masala:
  id: 29052
  also: [bhindi bhaji, okra curry]
  portion: 180 g, 1 side portion
  wiki: Okra
  roles: [side dish, curry]
  made: { okra: 64, onion: 19, tomato: 14, vegetable oil: 6, garlic: 0.8, salt: 0.7, ground coriander: 0.6, chilli powder: 0.4, turmeric: 0.3 }
  often: { ghee: 2, mustard seeds: 0.2, asafoetida: 0.03 }
  rows: { cofid: 15-627 }
vegetable samosa:
  id: 29053
  also: [samosa, aloo samosa, singara]
  portion: 100 g, 2 small samosas
  wiki: Samosa
  roles: small bite
  made: { peeled potato: 42, wheat flour: 25, vegetable oil: 13, peas: 8, onion: 5, salt: 0.9, fresh ginger: 0.6, green chilli: 0.6, cumin: 0.5, garam masala: 0.5, water: 4 }
  often: { ghee: 2, cashews: 1, mustard seeds: 0.2, asafoetida: 0.03, peanuts: 1.5 }
  rows: { cofid: 15-305 }
  tips:
    galactans: The peas bring the galactans, so a plain potato filling is gentler.
meat samosa:
  id: 29054
  also: [lamb samosa, keema samosa, sambusa]
  portion: 100 g, 2 small samosas
  wiki: Samosa
  roles: small bite
  made: { lamb mince: 40, wheat flour: 26, onion: 14, vegetable oil: 13, salt: 0.9, garlic: 0.8, fresh ginger: 0.7, green chilli: 0.6, garam masala: 0.6 }
  often: { beef mince: 20, peas: 4, ghee: 2, egg: 2 }
  rows: { cofid: 19-326 }
  ignore:
    cofid fructose: The table gives next to no glucose, though the onion in this dish holds more glucose than fructose, so the excess is not real.
onion bhaji:
  id: 29055
  also: [onion pakora, kanda bhaji, bhaji]
  portion: 100 g, 2 bhajis
  wiki: Bhajji
  roles: small bite
  made: { onion: 62, gram flour: 26, vegetable oil: 14, fresh coriander: 1, salt: 0.9, chilli powder: 0.5, cumin: 0.5, turmeric: 0.3 }
  often: { wheat flour: 5, egg: 4, asafoetida: 0.03 }
  rows: { cofid: 15-828 }
  risks:
    mustard: North Indian and Bengali cooks often use mustard oil.
  tips:
    gluten: The batter is gram flour, but some kitchens add wheat flour or share the fryer with samosas.
vegetable pakora:
  id: 29056
  also: [pakora, pakoda, bhajia]
  portion: 100 g, 4 pakoras
  wiki: Pakora
  roles: small bite
  made: { gram flour: 28, peeled potato: 22, onion: 20, vegetable oil: 14, spinach: 8, cauliflower: 8, salt: 0.9, chilli powder: 0.5, ajwain: 0.3 }
  often: { wheat flour: 4, asafoetida: 0.03 }
  rows: { cofid: 15-620 }
  ignore:
    cofid fructose: The table shows more fructose than glucose, but the usual ingredients could not supply that excess.
  risks:
    mustard: North Indian and Bengali cooks often use mustard oil.
dosa:
  id: 29057
  also: [plain dosa, dosai, thosai]
  portion: 100 g, 1 large dosa
  wiki: Dosa (food)
  roles: flatbread
  made: { rice flour: 34, urad dal: 26, vegetable oil: 5, salt: 0.8, fenugreek: 0.2, water: 34 }
  often: { ghee: 3, sesame oil: 1.5 }
  traits: [fermented]
  risks:
    gluten wheat: Rava dosa is made with wheat semolina, and some kitchens add a little to plain batter.
  tips:
    gluten: Classic batter is rice and urad dal. Ask whether semolina goes in for crispness.
masala dosa:
  id: 29058
  also: [Mysore masala dosa]
  portion: 250 g, 1 filled dosa
  roles: handheld meal
  made: { dosa: 42, peeled potato: 42, onion: 11, vegetable oil: 3, green chilli: 0.6, fresh ginger: 0.5, salt: 0.4, mustard seeds: 0.3, curry leaves: 0.2, turmeric: 0.2 }
  often: { cashews: 1, asafoetida: 0.03 }
  tips:
    dairy: Ask for it cooked in oil, as the griddle is often brushed with ghee.
idli:
  id: 29059
  also: [idly]
  portion: 120 g, 3 idlis
  roles: [side dish, cooked breakfast]
  made: { rice flour: 24, urad dal: 20, salt: 0.7, water: 55 }
  often: { sesame oil: 0.5 }
  traits: [fermented]
  tips:
    gluten: Plain idli is rice and urad dal. Rava idli is a different dish, made from wheat semolina.
medu vada:
  id: 29060
  also: [vada, vadai, ulundu vadai]
  portion: 100 g, 2 vadas
  roles: small bite
  made: { urad dal: 82, vegetable oil: 13, fresh ginger: 1, green chilli: 1, salt: 0.9, curry leaves: 0.4, black pepper: 0.4 }
  often: { onion: 7, asafoetida: 0.04 }
upma:
  id: 29061
  also: [rava upma, uppittu]
  portion: 220 g, 1 bowl
  roles: cooked breakfast
  made: { semolina: 25, onion: 9, vegetable oil: 4, chana dal: 1, salt: 0.7, green chilli: 0.6, fresh ginger: 0.6, mustard seeds: 0.3, curry leaves: 0.2, water: 59 }
  often: { ghee: 2, cashews: 2, peanuts: 2, asafoetida: 0.03 }
kanda poha:
  id: 29062
  also: [aloo poha, batata poha]
  portion: 200 g, 1 plateful
  wiki: Poha (rice)
  roles: [cooked breakfast, rice dish]
  made: { rice flakes: 28, onion: 15, peeled potato: 12, peanuts: 5, vegetable oil: 4, lemon juice: 1.5, green chilli: 0.7, salt: 0.7, mustard seeds: 0.3, turmeric: 0.2, curry leaves: 0.2, water: 32 }
  often: { sev: 3, asafoetida: 0.03 }
dhokla:
  id: 29063
  also: [khaman, khaman dhokla]
  portion: 120 g, 4 pieces
  roles: small bite
  made: { gram flour: 34, vegetable oil: 5, sugar: 4, lemon juice: 2, green chilli: 1, salt: 0.8, fresh ginger: 0.6, bicarbonate of soda: 0.6, mustard seeds: 0.5, water: 52 }
  often: { yoghurt: 10, semolina: 3, sesame seeds: 0.5, asafoetida: 0.04 }
pani puri:
  id: 29064
  also: [golgappa, puchka, gol gappe]
  portion: 150 g, 6 filled shells
  roles: small bite
  made: { peeled potato: 22, semolina: 12, chickpeas: 10, tamarind chutney: 6, vegetable oil: 5, mint: 1, fresh coriander: 1, chaat masala: 0.7, green chilli: 0.6, water: 42 }
  often: { onion: 5 }
  estimates:
    fructans: 2 The shells are wheat and the filling often has raw onion, so the fructans add up over a plateful.
bhel puri:
  id: 29065
  also: [bhel]
  portion: 130 g, 1 bowl
  wiki: Bhelpuri
  roles: small bite
  made: { puffed rice: 22, peeled potato: 20, onion: 14, tomato: 12, sev: 11, tamarind chutney: 10, green chutney: 5, puri: 5, chaat masala: 0.7 }
  often: { peanuts: 5, mustard oil: 1 }
papdi chaat:
  id: 29066
  also: [chaat, papri chaat, dahi puri]
  portion: 180 g, 1 plateful
  wiki: Papri chaat
  roles: small bite
  made: { yoghurt: 33, peeled potato: 20, wheat flour: 12, chickpeas: 11, tamarind chutney: 9, vegetable oil: 5, green chutney: 5, sev: 4, chaat masala: 0.7 }
  often: { onion: 6, peanuts: 2 }
pav bhaji:
  id: 29067
  portion: 330 g, 1 plateful, with 2 rolls
  roles: curry
  made: { bread roll: 27, peeled potato: 24, tomato: 16, onion: 11, cauliflower: 6, butter: 6, peas: 5, green pepper: 5, garlic: 0.8, garam masala: 0.8, salt: 0.6, chilli powder: 0.5 }
aloo paratha:
  id: 29068
  also: [aloo parantha]
  portion: 140 g, 1 paratha
  roles: [flatbread, cooked breakfast]
  made: { peeled potato: 38, wholemeal flour: 33, ghee: 6, fresh coriander: 1, salt: 0.8, green chilli: 0.7, cumin: 0.3, garam masala: 0.3, water: 20 }
  often: { onion: 6 }
momos:
  id: 29069
  also: [momo, Nepali dumplings, Tibetan dumplings]
  portion: 180 g, 6 dumplings
  wiki: Momo (food)
  roles: small bite
  made: { dumpling wrapper: 38, chicken mince: 38, onion: 12, cabbage: 7, vegetable oil: 2, garlic: 1.2, fresh ginger: 1.2, salt: 0.7 }
  often: { pork mince: 15, beef mince: 15, soy sauce: 1.5, butter: 1, sesame seeds: 1, green chilli: 0.5 }
  risks:
    peanuts: The dipping sauce is often thickened with peanuts.
  tips:
    sesame: The tomato dipping sauce is usually ground with sesame seeds.
kottu roti:
  id: 29070
  also: [kottu, kothu parotta]
  portion: 380 g, 1 plateful
  wiki: Kottu
  roles: stir-fry
  made: { paratha: 38, chicken curry: 26, egg: 11, cabbage: 7, onion: 7, leek: 5, carrot: 5, green chilli: 1, curry powder: 0.5 }
  often: { soy sauce: 1 }
aubergine curry:
  id: 29071
  also: [eggplant curry, brinjal bhaji, brinjal curry]
  portion: 220 g, 1 bowl
  wiki: Curry
  roles: [curry, side dish]
  made: { aubergine: 56, onion: 17, tomato: 15, vegetable oil: 7, garlic: 1, fresh ginger: 0.8, salt: 0.7, ground coriander: 0.6, chilli powder: 0.4, turmeric: 0.3, water: 2 }
  often: { coconut milk: 10, yoghurt: 4, peanuts: 3, sesame seeds: 2, ghee: 2, mustard seeds: 0.3, asafoetida: 0.03 }
  tips:
    peanuts sesame: Hyderabadi and other southern versions are thickened with ground peanuts and sesame.
rava dosa:
  id: 29072
  also: [semolina dosa, sooji dosa]
  portion: 120 g, 1 large dosa
  roles: flatbread
  made: { semolina: 19, rice flour: 17, wheat flour: 8, onion: 8, vegetable oil: 7, green chilli: 1, salt: 0.8, cumin: 0.4, water: 39 }
  often: { yoghurt: 6, ghee: 3, cashews: 1.5, mustard seeds: 0.2, asafoetida: 0.03 }
  tips:
    gluten wheat: Rava is wheat semolina. Plain dosa is made from rice and urad dal.
