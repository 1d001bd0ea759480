purified nutrients:
  fructose: 0 It is a purified substance with no fructose in it.
  lactose: 0 So little is used that it brings next to no lactose.
  sorbitol mannitol: 0 It is a purified substance with no sorbitol or mannitol in it.
  fructans galactans: 0 It is a purified substance with no fructans or galactans in it.
  histamine: 0 It is a purified substance with no histamine in it.
  salicylate: 0 It is a purified substance with no salicylate in it.
  oxalate: 0 It is a purified substance with no oxalate in it.
  nickel: 0 The amount added to food brings no more than a trace of nickel.
food cultures:
  fructose: 0 A culture adds no fructose.
  lactose: 0 So little is used that it brings next to no lactose.
  sorbitol mannitol: 0 The culture itself brings next to no sorbitol or mannitol.
  fructans galactans: 0 The culture itself brings next to no fructans or galactans.
  histamine: 1 Some strains form histamine as they grow.
  salicylate: 0 A culture adds next to no salicylate.
  oxalate: 0 So little is used that it brings next to no oxalate.
  nickel: 0 So little is used that it brings next to no nickel.
food enzymes:
  fructose: 0 An enzyme is a protein used in traces, and brings no fructose.
  lactose: 0 An enzyme is a protein used in traces, and brings no lactose.
  sorbitol mannitol: 0 An enzyme is a protein used in traces, and brings next to no sorbitol or mannitol.
  fructans galactans: 0 An enzyme is a protein used in traces, and brings no fructans or galactans.
  histamine: 0 So little is used that it brings next to no histamine.
  salicylate: 0 An enzyme is a protein used in traces, and brings no salicylate.
  oxalate: 0 An enzyme is a protein used in traces, and brings no oxalate.
  nickel: 0 So little is used that it brings next to no nickel.
purified plant fibres:
  fructose: 0 Refining washes out nearly all the fructose.
  sorbitol mannitol: 0 Refining washes out nearly all the sorbitol and mannitol.
  fructans galactans: 0 Its chains are not the fructans or galactans that count as FODMAPs.
  histamine: 0 It has next to no protein from which histamine could form.
  salicylate: 0 It is refined, and keeps little salicylate.
  oxalate: 0 The amount in a serving brings little oxalate.
  nickel: 0 The amount in a serving brings little nickel.
savoury hydrolysates:
  fructose: 0 It is made from protein, and brings next to no fructose.
  sorbitol mannitol: 0 It is made from protein, and brings next to no sorbitol or mannitol.
  fructans galactans: 0 So little is used that it brings few fructans or galactans.
  histamine: 2 Broken-down protein can hold histamine and other amines.
  salicylate: 1 Patient lists for salicylate are wary of concentrated savoury extracts.
  oxalate: 0 So little is used that it brings little oxalate.
  nickel: 0 So little is used that it brings little nickel.
botanical extracts:
  fructose: 0 So little is used that it brings next to no fructose.
  sorbitol mannitol: 0 So little is used that it brings next to no sorbitol or mannitol.
  fructans galactans: 0 So little is used that it brings few fructans or galactans.
  histamine: 1 Its effect on histamine is little studied, so try a small amount first.
  salicylate: 2 Herbs, flowers and their extracts are usually high in salicylate.
  oxalate: 0 So little is used that it brings little oxalate.
  nickel: 0 So little is used that it brings little nickel.
plain protein ingredients:
  fructose: 0 It is rich in protein and holds next to no fructose.
  sorbitol mannitol: 0 It is rich in protein and holds next to no sorbitol or mannitol.
  salicylate: 0 Plain protein foods hold little salicylate.
meat broths:
  fructose: 0 Broth holds next to no fructose.
  sorbitol mannitol: 0 Broth holds next to no sorbitol or mannitol.
  fructans: 1 Broth is often simmered with onion, whose fructans pass into the water.
  galactans: 0 Broth holds next to no galactans.
  histamine: 2 Long simmering and storage let histamine build up.
  salicylate: 1 Broth is often simmered with herbs, which bring some salicylate.
  oxalate: 0 Broth holds next to no oxalate.
  nickel: 0 The amount in a serving brings little nickel.
