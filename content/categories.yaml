# In the order of the chips. The key names the file in foods/. `portion` is the range that the build
# accepts, in grams. `produce` selects the FODMAP limits for fruit and vegetables.
fruit: { id: 1, name: Fruit, icon: apple, portion: [2, 300], produce: true }
vegetables: { id: 2, name: Vegetables, icon: carrot, portion: [2, 250], produce: true }
mushrooms-and-seaweed: { id: 3, name: Mushrooms & seaweed, icon: sprout, portion: [1, 150], produce: true }
pulses: { id: 4, name: Pulses, icon: bean, portion: [10, 250] }
nuts-and-seeds: { id: 5, name: Nuts & seeds, icon: nut, portion: [3, 100] }
grains-and-flours: { id: 6, name: Grains & flours, icon: wheat, portion: [5, 260] }
bread: { id: 7, name: Bread & crackers, icon: sandwich, portion: [10, 160] }
pasta-and-noodles: { id: 8, name: Pasta & noodles, icon: utensils, portion: [15, 300] }
cereals: { id: 9, name: Breakfast cereals, icon: sunrise, portion: [15, 300] }
dairy: { id: 10, name: Dairy, icon: milk, portion: [5, 330] }
cheese: { id: 11, name: Cheese, icon: cheese, portion: [10, 130] }
free-from: { id: 12, name: Plant-based & free-from, icon: vegan, portion: [3, 350] }
eggs: { id: 13, name: Eggs, icon: egg, portion: [5, 250] }
meat: { id: 14, name: Meat & poultry, icon: beef, portion: [20, 300] }
cured-meat: { id: 15, name: Cured meat & sausages, icon: ham, portion: [10, 200] }
fish-and-seafood: { id: 16, name: Fish & seafood, icon: fish, portion: [2, 250] }
fats-and-oils: { id: 17, name: Fats & oils, icon: droplet, portion: [1, 30] }
herbs-and-spices: { id: 18, name: Herbs & spices, icon: leaf, portion: [0.1, 20], produce: true }
sauces: { id: 19, name: Sauces & condiments, icon: droplets, portion: [2, 260] }
sweeteners: { id: 20, name: Sugars & sweet spreads, icon: hexagon, portion: [0.1, 50] }
baking: { id: 21, name: Baking & pantry, icon: chefHat, portion: [0.1, 130] }
cakes-and-desserts: { id: 22, name: Cakes & desserts, icon: cakeSlice, portion: [8, 250] }
sweets-and-snacks: { id: 23, name: Sweets & snacks, icon: candy, portion: [2, 120] }
drinks: { id: 24, name: Drinks, icon: coffee, portion: [1, 500] }
alcohol: { id: 25, name: Alcohol, icon: wine, portion: [1, 570] }
soups-and-salads: { id: 26, name: Soups & salads, icon: salad, portion: [50, 500] }
european-dishes: { id: 27, name: European dishes, icon: pizza, portion: [25, 550] }
american-dishes: { id: 28, name: American dishes, icon: hamburger, portion: [25, 550] }
south-asian-dishes: { id: 29, name: South Asian dishes, icon: cookingPot, portion: [25, 550] }
east-asian-dishes: { id: 30, name: East Asian dishes, icon: soup, portion: [25, 650] }
latin-american-dishes: { id: 31, name: Latin American dishes, icon: flame, portion: [25, 550] }
middle-eastern-dishes: { id: 32, name: Middle Eastern dishes, icon: handPlatter, portion: [25, 550] }
african-dishes: { id: 33, name: African dishes, icon: cookingPot, portion: [25, 550] }
