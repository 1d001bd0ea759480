onion family:
  fructose: 0 Onions and their relatives hold little or no fructose beyond their glucose.
  sorbitol: 0 Onions and their relatives hold little sorbitol.
  mannitol: 0 Onions and their relatives hold little mannitol.
  fructans: 3 The bulbs of the onion family store their energy as fructans.
  galactans: 0 The onion family stores fructans, and little in the way of galactans.
  histamine: 0 Onions and their relatives hold next to no histamine when fresh.
  salicylate: 0 Patient lists put leek, spring onion and garlic in the low group for salicylate.
  oxalate: 0 Onions and their relatives hold little oxalate.
  nickel: 0 Onions and their relatives bring little nickel in a usual portion.
onion family leaves:
  fructose: 0 The green tops of the onion family hold little or no fructose beyond their glucose.
  sorbitol: 0 The green tops of the onion family hold little sorbitol.
  mannitol: 0 The green tops of the onion family hold little mannitol.
  fructans: 0 The onion family keeps most of its fructans in the bulb, and few in the green leaves.
  galactans: 0 The green tops of the onion family hold no more than small amounts of galactans.
  histamine: 0 The green tops of the onion family hold next to no histamine when fresh.
  salicylate: 0 Patient lists put leek, spring onion and chives in the low group for salicylate.
  oxalate: 0 The green tops of the onion family hold little oxalate.
  nickel: 0 The green tops of the onion family bring little nickel in a usual portion.
headed cabbages:
  fructose: 0 Cabbages hold little or no fructose beyond their glucose.
  sorbitol: 0 Cabbages hold little sorbitol.
  mannitol: 0 Cabbages hold little mannitol.
  fructans: 0 Cabbages hold some fructans, but a small side portion usually stays under the limit.
  galactans: 0 Cabbages hold no more than small amounts of galactans.
  histamine: 0 Cabbages hold next to no histamine when fresh.
  salicylate: 0 Patient lists put cabbages in the lowest groups for salicylate.
  oxalate: 0 Cabbages hold little oxalate.
  nickel: 0 Cabbages bring little nickel in a usual portion.
flowering brassicas:
  fructose: 0 The leafier relatives of broccoli hold little or no fructose beyond their glucose.
  sorbitol: 0 The leafier relatives of broccoli are likely to hold too little sorbitol to count in a side portion.
  mannitol: 0 Unlike cauliflower, broccoli and its leafier relatives hold little mannitol.
  fructans: 0 Flowering brassicas hold some fructans, but a small side portion usually stays under the limit.
  galactans: 0 Broccoli, cauliflower and their close relatives hold no more than small amounts of galactans.
  histamine: 0 Broccoli, cauliflower and their close relatives hold next to no histamine when fresh.
  salicylate: 2 It is a close relative of broccoli, which patient lists put in the high group for salicylate.
  oxalate: 1 Broccoli and its close relatives hold a modest amount of oxalate.
  nickel: 0 Broccoli, cauliflower and their close relatives bring little nickel in a usual portion.
leafy brassicas:
  fructose: 0 The leafy greens of the cabbage family hold little or no fructose beyond their glucose.
  sorbitol: 0 The leafy greens of the cabbage family hold little sorbitol.
  mannitol: 0 The leafy greens of the cabbage family hold little mannitol.
  fructans: 0 The leafy greens of the cabbage family store little in the way of fructans.
  galactans: 0 The leafy greens of the cabbage family hold no more than small amounts of galactans.
  histamine: 0 The leafy greens of the cabbage family hold next to no histamine when fresh.
  salicylate: 1 Its relatives range from cabbage, low in salicylate, to broccoli, which is high, so a middling level is likely.
  oxalate: 0 The leafy greens of the cabbage family hold little oxalate.
  nickel: 0 The leafy greens of the cabbage family bring little nickel in a usual portion.
peppery brassica leaves:
  fructose: 0 Peppery leaves of the cabbage family hold little or no fructose beyond their glucose.
  sorbitol: 0 Peppery leaves of the cabbage family hold little sorbitol.
  mannitol: 0 Peppery leaves of the cabbage family hold little mannitol.
  fructans: 0 Peppery leaves of the cabbage family store little in the way of fructans.
  galactans: 0 Peppery leaves of the cabbage family hold no more than small amounts of galactans.
  histamine: 0 Peppery leaves of the cabbage family hold next to no histamine when fresh.
  salicylate: 2 Peppery leaves are judged by watercress, which patient lists put in the high group for salicylate.
  oxalate: 0 Peppery leaves of the cabbage family hold little oxalate.
  nickel: 0 Peppery leaves of the cabbage family bring little nickel in a usual portion.
turnips and radishes:
  fructose: 0 Turnips, radishes and their relatives hold little or no fructose beyond their glucose.
  sorbitol: 0 Turnips, radishes and their relatives hold little sorbitol.
  mannitol: 0 Turnips, radishes and their relatives hold little mannitol.
  fructans: 0 Turnips, radishes and their relatives store little in the way of fructans.
  galactans: 0 Turnips, radishes and their relatives hold no more than small amounts of galactans.
  histamine: 0 Turnips, radishes and their relatives hold next to no histamine when fresh.
  salicylate: 2 Patient lists put radishes high for salicylate, and this is a close relative.
  oxalate: 0 Turnips, radishes and their relatives hold little oxalate.
  nickel: 0 Turnips, radishes and their relatives bring little nickel in a usual portion.
lettuces:
  fructose: 0 Lettuces and similar mild leaves hold little or no fructose beyond their glucose.
  sorbitol: 0 Lettuces and similar mild leaves hold little sorbitol.
  mannitol: 0 Lettuces and similar mild leaves hold little mannitol.
  fructans: 0 Lettuces and similar mild leaves store little in the way of fructans.
  galactans: 0 Lettuces and similar mild leaves hold no more than small amounts of galactans.
  histamine: 0 Lettuces and similar mild leaves hold next to no histamine when fresh.
  salicylate: 1 Patient lists put soft salad leaves, such as lettuces other than iceberg, in the medium group for salicylate.
  oxalate: 0 Lettuces and similar mild leaves hold little oxalate.
  nickel: 0 Lettuces and similar mild leaves bring little nickel in a usual portion.
leaf chicories:
  fructose: 0 The leaves of chicory and its relatives hold little or no fructose beyond their glucose.
  sorbitol: 0 The leaves of chicory and its relatives hold little sorbitol.
  mannitol: 0 The leaves of chicory and its relatives hold little mannitol.
  fructans: 0 Chicories store their fructans in the root, and the leaves hold few.
  galactans: 0 The leaves of chicory and its relatives hold no more than small amounts of galactans.
  histamine: 0 The leaves of chicory and its relatives hold next to no histamine when fresh.
  salicylate: 3 Patient lists put chicory and endive in the very high group for salicylate, and this is of the same tribe.
  oxalate: 0 The leaves of chicory and its relatives hold little oxalate.
  nickel: 0 The leaves of chicory and its relatives bring little nickel in a usual portion.
spinach and amaranth leaves:
  fructose: 0 Spinach, beet and amaranth leaves hold little or no fructose beyond their glucose.
  sorbitol: 0 Spinach, beet and amaranth leaves hold little sorbitol.
  mannitol: 0 Spinach, beet and amaranth leaves hold little mannitol.
  fructans: 0 Spinach, beet and amaranth leaves store little in the way of fructans.
  galactans: 0 Spinach, beet and amaranth leaves hold no more than small amounts of galactans.
  histamine: 1 It is related to spinach, which holds histamine, though it has been tested far less.
  salicylate: 2 It is related to spinach, which patient lists put in the high group for salicylate.
  oxalate: 3 The leaves of the spinach and amaranth family are among the richest sources of oxalate.
  nickel: 0 Spinach, beet and amaranth leaves bring little nickel in a usual portion.
tropical cooking leaves:
  fructose: 0 Dark tropical leaves hold little or no fructose beyond their glucose.
  sorbitol: 0 Dark tropical leaves hold little sorbitol.
  mannitol: 0 Dark tropical leaves hold little mannitol.
  fructans: 1 Dark tropical leaves have had little testing for fructans. Similar greens hold a little, so start with a small portion.
  galactans: 0 Dark tropical leaves hold no more than small amounts of galactans.
  histamine: 0 Dark tropical leaves hold next to no histamine when fresh.
  salicylate: 2 Dark leaves such as spinach and watercress are listed as high in salicylate, and these are likely to be similar.
  oxalate: 3 Dark tropical cooking leaves are usually rich in oxalate.
  nickel: 1 Dark leaves take up nickel from the soil, so a cooked portion can bring a moderate amount.
sour and succulent leaves:
  fructose: 0 Sour and succulent greens hold little or no fructose beyond their glucose.
  sorbitol: 0 Sour and succulent greens hold little sorbitol.
  mannitol: 0 Sour and succulent greens hold little mannitol.
  fructans: 0 Sour and succulent greens store little in the way of fructans.
  galactans: 0 Sour and succulent greens hold no more than small amounts of galactans.
  histamine: 0 Sour and succulent greens hold next to no histamine when fresh.
  salicylate: 2 Strongly flavoured greens tend to be listed as high in salicylate, and this is likely to be similar.
  oxalate: 3 Sour and succulent greens build up a lot of oxalate.
  nickel: 0 Sour and succulent greens bring little nickel in a usual portion.
carrot family vegetables:
  fructose: 0 Vegetables of the carrot family hold little or no fructose beyond their glucose.
  sorbitol: 0 Vegetables of the carrot family hold little sorbitol.
  mannitol: 0 Unlike celery, carrots and parsnips hold little mannitol, and this is likely to match them.
  fructans: 0 Vegetables of the carrot family store little in the way of fructans.
  galactans: 0 Vegetables of the carrot family hold no more than small amounts of galactans.
  histamine: 0 Vegetables of the carrot family hold next to no histamine when fresh.
  salicylate: 1 Patient lists put carrot and parsnip in the medium group for salicylate, and their relatives are likely to be similar.
  oxalate: 2 Roots and stalks of the carrot family hold a fair amount of oxalate.
  nickel: 0 Vegetables of the carrot family bring little nickel in a usual portion.
inulin roots:
  fructose: 1 Its inulin breaks down to free fructose in storage.
  sorbitol: 0 Roots of the daisy family hold little sorbitol.
  mannitol: 0 Roots of the daisy family hold little mannitol.
  fructans: 3 Roots of the daisy family store their energy as inulin and other fructans.
  galactans: 0 Roots of the daisy family hold no more than small amounts of galactans.
  histamine: 0 Roots of the daisy family hold next to no histamine when fresh.
  salicylate: 1 Most root vegetables are listed as medium for salicylate, and this is likely to be similar.
  oxalate: 1 Roots of the daisy family hold a modest amount of oxalate.
  nickel: 1 Roots of the daisy family can take up a moderate amount of nickel.
edible thistles:
  fructose: 0 Artichokes hold little or no fructose beyond their glucose.
  sorbitol: 0 Artichokes hold little sorbitol.
  mannitol: 0 Artichokes hold little mannitol.
  fructans: 3 Artichokes store their energy as inulin, one of the fructans.
  galactans: 0 Artichokes hold no more than small amounts of galactans.
  histamine: 0 Artichokes hold next to no histamine when fresh.
  salicylate: 2 Patient lists put artichoke in the high group for salicylate.
  oxalate: 1 Artichokes hold a modest amount of oxalate.
  nickel: 1 Artichokes can take up a moderate amount of nickel.
potato tubers:
  fructose: 0 Potatoes hold little or no fructose beyond their glucose.
  sorbitol: 0 Potatoes hold little sorbitol.
  mannitol: 0 Potatoes hold little mannitol.
  fructans: 0 Potatoes store little in the way of fructans.
  galactans: 0 Potatoes hold no more than small amounts of galactans.
  histamine: 0 Potatoes hold next to no histamine when fresh.
  salicylate: 1 Patient lists put potatoes in their skins between low and medium for salicylate.
  oxalate: 3 A full portion of potato brings a lot of oxalate, above all with the skin.
  nickel: 1 Potatoes hold little nickel by weight, but a full portion adds up.
tropical starchy roots:
  fructose: 0 Starchy tropical roots hold little or no fructose beyond their glucose.
  sorbitol: 0 Starchy tropical roots hold little sorbitol.
  mannitol: 0 Apart from sweet potato, starchy tropical roots are not known for mannitol.
  fructans: 0 These roots store their energy as starch rather than fructans.
  galactans: 0 Starchy tropical roots hold no more than small amounts of galactans.
  histamine: 0 Starchy tropical roots hold next to no histamine when fresh.
  salicylate: 1 Starchy roots range from low to high on salicylate lists, so a middling level is likely.
  oxalate: 3 Starchy tropical roots bring a lot of oxalate in a full portion.
  nickel: 1 Starchy roots hold little nickel by weight, but a full portion adds up.
tomato fruits:
  fructose: 0 Tomatoes and their close relatives hold little or no fructose beyond their glucose.
  sorbitol: 0 Tomatoes and their close relatives hold little sorbitol.
  mannitol: 0 Tomatoes and their close relatives hold little mannitol.
  fructans: 0 Tomatoes and their close relatives store little in the way of fructans.
  galactans: 0 Tomatoes and their close relatives hold no more than small amounts of galactans.
  histamine: 0 Tomatoes and their close relatives hold next to no histamine when fresh.
  salicylate: 1 Patient lists put fresh tomato in the medium group for salicylate, and this is likely to be similar.
  oxalate: 1 Tomatoes and their close relatives hold a modest amount of oxalate.
  nickel: 0 Tomatoes and their close relatives bring little nickel in a usual portion.
capsicum fruits:
  fructose: 0 Peppers picked green hold little or no fructose beyond their glucose.
  sorbitol: 0 Peppers and chillies hold little sorbitol.
  mannitol: 0 Peppers and chillies hold little mannitol.
  fructans: 0 Peppers and chillies store little in the way of fructans.
  galactans: 0 Peppers and chillies hold no more than small amounts of galactans.
  histamine: 0 Peppers and chillies hold next to no histamine when fresh.
  salicylate: 3 Patient lists put peppers and chillies in the very high group for salicylate.
  oxalate: 1 Peppers hold a modest amount of oxalate.
  nickel: 0 Peppers and chillies bring little nickel in a usual portion.
hot chillies:
  fructose: 0 Chillies, in the small amounts eaten, hold little or no fructose beyond their glucose.
  sorbitol: 0 Chillies, in the small amounts eaten, hold little sorbitol.
  mannitol: 0 Chillies, in the small amounts eaten, hold little mannitol.
  fructans: 0 Chillies, in the small amounts eaten, store little in the way of fructans.
  galactans: 0 Chillies, in the small amounts eaten, hold no more than small amounts of galactans.
  histamine: 1 Hot chillies hold little histamine, but their heat can bring on flushing and advice lists urge care.
  salicylate: 3 Patient lists put hot peppers in the very high group for salicylate.
  oxalate: 0 Chillies, in the small amounts eaten, hold little oxalate.
  nickel: 0 Chillies, in the small amounts eaten, bring little nickel in a usual portion.
aubergine fruits:
  fructose: 0 Aubergines hold little or no fructose beyond their glucose.
  sorbitol: 0 Aubergines hold little sorbitol.
  mannitol: 0 Aubergines hold little mannitol.
  fructans: 0 Aubergines store little in the way of fructans.
  galactans: 0 Aubergines hold no more than small amounts of galactans.
  histamine: 2 Aubergines are among the few vegetables that hold histamine when fresh.
  salicylate: 2 Patient lists put aubergine with its skin in the high group for salicylate.
  oxalate: 2 Aubergines hold a fair amount of oxalate.
  nickel: 0 Aubergines bring little nickel in a usual portion.
winter squashes:
  fructose: 0 Pumpkins and winter squashes hold little or no fructose beyond their glucose.
  sorbitol: 0 Pumpkins and winter squashes hold little sorbitol.
  mannitol: 0 Apart from butternut, pumpkins and winter squashes are not known for mannitol.
  fructans: 1 Fructans vary between kinds of winter squash, and some pass the limit in a side portion.
  galactans: 1 Galactans vary between kinds of winter squash, and some pass the limit in a side portion.
  histamine: 0 Pumpkins and winter squashes hold next to no histamine when fresh.
  salicylate: 1 Patient lists put pumpkin in the medium group for salicylate, and other winter squashes are likely to be similar.
  oxalate: 0 Pumpkins and winter squashes hold little oxalate.
  nickel: 0 Pumpkins and winter squashes bring little nickel in a usual portion.
summer squashes:
  fructose: 0 Summer squashes and cucumbers hold little or no fructose beyond their glucose.
  sorbitol: 0 Summer squashes and cucumbers hold little sorbitol.
  mannitol: 0 Summer squashes and cucumbers hold little mannitol.
  fructans: 0 Summer squashes and cucumbers store little in the way of fructans.
  galactans: 0 Summer squashes and cucumbers hold no more than small amounts of galactans.
  histamine: 0 Summer squashes and cucumbers hold next to no histamine when fresh.
  salicylate: 2 Patient lists put most summer squashes and cucumber high for salicylate.
  oxalate: 0 Summer squashes and cucumbers hold little oxalate.
  nickel: 0 Summer squashes and cucumbers bring little nickel in a usual portion.
Asian gourds:
  fructose: 0 Watery gourds hold little or no fructose beyond their glucose.
  sorbitol: 0 Watery gourds hold little sorbitol.
  mannitol: 0 Watery gourds hold little mannitol.
  fructans: 1 Asian gourds have had little testing for fructans. Their relative the courgette holds some, so start with a small portion.
  galactans: 0 Watery gourds hold no more than small amounts of galactans.
  histamine: 0 Watery gourds hold next to no histamine when fresh.
  salicylate: 1 Gourds range from low to high on salicylate lists, and the similar marrow is medium.
  oxalate: 0 Watery gourds hold little oxalate.
  nickel: 0 Watery gourds bring little nickel in a usual portion.
green pods:
  fructose: 0 Most young pods hold little or no fructose beyond their glucose.
  sorbitol: 0 Young bean and pea pods hold little sorbitol.
  mannitol: 0 Apart from mangetout, young pods hold little mannitol.
  fructans: 0 Apart from mangetout, young bean and pea pods store little in the way of fructans.
  galactans: 0 Galactans build up as seeds ripen, so young pods hold few.
  histamine: 1 Young bean and pea pods hold little histamine but some other amines, and advice lists are divided.
  salicylate: 0 Patient lists put green beans low for salicylate, and similar pods are likely to match.
  oxalate: 2 Green bean pods hold a fair amount of oxalate.
  nickel: 1 Legumes gather nickel, and even their young pods bring a moderate amount.
fresh shelled legumes:
  fructose: 0 Fresh peas and beans hold little or no fructose beyond their glucose.
  sorbitol: 0 Fresh peas and beans hold little sorbitol.
  mannitol: 0 Fresh peas and beans hold little mannitol.
  fructans: 2 Shelled peas and beans hold fructans as well as galactans.
  galactans: 3 Peas and beans store galactans in their seeds, even when picked young.
  histamine: 1 Fresh peas and beans hold little histamine but some other amines, and advice lists are divided.
  salicylate: 0 Patient lists put peas and most beans low for salicylate.
  oxalate: 0 Fresh peas and beans hold little oxalate.
  nickel: 2 Peas and beans gather nickel in their seeds.
legume sprouts:
  fructose: 0 Sprouted legumes hold little or no fructose beyond their glucose.
  sorbitol: 0 Sprouted legumes hold little sorbitol.
  mannitol: 0 Sprouted legumes hold little mannitol.
  fructans: 0 Sprouted legumes store little in the way of fructans.
  galactans: 0 A seed uses up most of its galactans as it grows a long shoot.
  histamine: 1 Sprouting in warm, damp air forms amines that can add to a histamine load.
  salicylate: 0 Patient lists put bean sprouts and most pulses low for salicylate.
  oxalate: 0 Sprouted legumes hold little oxalate.
  nickel: 2 Sprouts keep the nickel of the legume seeds that they grow from.
young stems and shoots:
  fructose: 0 Apart from asparagus, young stems and shoots hold little or no fructose beyond their glucose.
  sorbitol: 0 Young stems and shoots hold little sorbitol.
  mannitol: 0 Young stems and shoots hold little mannitol.
  fructans: 0 Apart from asparagus, young stems and shoots store little in the way of fructans.
  galactans: 0 Young stems and shoots hold no more than small amounts of galactans.
  histamine: 0 Young stems and shoots hold next to no histamine when fresh.
  salicylate: 1 Stems and shoots range from low to medium on salicylate lists, so a middling level is the cautious reading.
  oxalate: 2 Many young stems and shoots hold a fair amount of oxalate.
  nickel: 1 Fast-growing shoots can take up a moderate amount of nickel.
crisp water roots:
  fructose: 0 Starchy water plants hold little or no fructose beyond their glucose.
  sorbitol: 0 Starchy water plants hold little sorbitol.
  mannitol: 0 Starchy water plants hold little mannitol.
  fructans: 0 These water plants store their energy as starch rather than fructans.
  galactans: 0 Starchy water plants hold no more than small amounts of galactans.
  histamine: 0 Starchy water plants hold next to no histamine when fresh.
  salicylate: 2 It is judged by the water chestnut, which is listed as high in salicylate.
  oxalate: 0 Starchy water plants hold little oxalate.
  nickel: 0 Starchy water plants bring little nickel in a usual portion.
