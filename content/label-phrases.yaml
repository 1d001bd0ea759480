# What labels say besides ingredients. Plurals, hyphens and American spellings need no entry.

# These shape the list.
heading: [ingredients, ingredient list, made from, made with]
contains: [contains, containing, allergens, allergy advice, allergen advice, allergen information, allergy information]
traces:
  [may contain, may also contain, might contain, can contain, could contain, traces, contains traces, may contain traces, trace amounts,
   made in a factory, made in a facility, produced in a factory, produced in a facility, manufactured in a facility, processed in a facility,
   packed in a facility, made on equipment, manufactured on equipment, processed on equipment, shared equipment, not suitable for]
lessThan: [less than, or less, not more than, no more than]
joiner: [and, or, nor, with, plus]
freeFrom: [free from, free of, does not contain, contains no]
without: [no, without]
free: [free]

# Words that change no rating. None may stand for an ingredient on its own.
filler: [of, the, following, each, one or more, a, an, as, to, in, for, from, organic, natural, fresh, roasted, powder, added, artificial, free range, barn-laid]

# What can stand before "free", with the profiles that such a claim clears.
claim:
  - { words: [gluten], profiles: [gluten] }
  - { words: [wheat], profiles: [wheat] }
  - { words: [milk, dairy], profiles: [dairy, lactose] }
  - { words: [lactose], profiles: [lactose] }
  - { words: [egg], profiles: [egg] }
  - { words: [soy, soybean], profiles: [soy] }
  - { words: [nut, tree nut], profiles: [treeNuts] }
  - { words: [peanut], profiles: [peanuts] }
  - { words: [sesame], profiles: [sesame] }
  - { words: [fish], profiles: [fish] }
  - { words: [crustacean], profiles: [crustaceans] }
  - { words: [mollusc], profiles: [molluscs] }
  - { words: [shellfish], profiles: [crustaceans] }
  - { words: [celery], profiles: [celery] }
  - { words: [mustard], profiles: [mustard] }
  - { words: [lupin], profiles: [lupin] }
  - { words: [sulfite], profiles: [sulfites] }
  - { words: [corn, maize], profiles: [corn] }
  - { words: [yeast], profiles: [yeast] }
  - { words: [meat], profiles: [meat, pork, beef] }
  - { words: [sugar, fat, salt, sodium, alcohol, caffeine, grain, palm oil, GMO, MSG, preservative, additive, nitrite, onion, garlic, cholesterol], profiles: [] }

# Words that raise a flag even inside a word that is not recognised. Those under four letters count only whole.
allergenWord:
  - { words: [wheat, spelt], profiles: [wheat, gluten] }
  - { words: [gluten, barley, rye, oat, oatmeal], profiles: [gluten] }
  - { words: [milk, dairy, whey, casein, cheese, butter, cream], profiles: [dairy] }
  - { words: [nut], profiles: [treeNuts, peanuts] }

# Terms that do not say what is in them, with the profiles that they can hide.
vague:
  - { words: [spices], profiles: [mustard, celery, sesame, nightshades, salicylate, histamine, mastocytosis, fodmap, fructans] }
  - { words: [flavouring, flavour], profiles: [fodmap, fructans, salicylate, histamine, mastocytosis, yeast, corn, meat, pork, beef, nightshades] }

# Additive classes. One that names no additive can hide these profiles.
class:
  - { words: [preservative], profiles: [sulfites, histamine, mastocytosis, salicylate] }
  - { words: [emulsifier], profiles: [soy, egg, meat, pork, beef] }
