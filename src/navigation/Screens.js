import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import AdditiveScreen from "../screens/additives/AdditiveScreen.js";
import IngredientScreen from "../screens/additives/IngredientScreen.js";
import MedicineScreen from "../screens/additives/MedicineScreen.js";
import ArticleScreen from "../screens/articles/ArticleScreen.js";
import FoodScreen from "../screens/foodDetail/FoodScreen.js";
import OnboardingScreen from "../screens/onboarding/OnboardingScreen.js";
import OwnFoodScreen from "../screens/ownFood/OwnFoodScreen.js";
import AboutScreen from "../screens/settings/AboutScreen.js";
import SettingsScreen from "../screens/settings/SettingsScreen.js";
import { useApp } from "../store/StoreProvider.js";
import { navigationThemes } from "../theme/libraryThemes.js";
import { useScheme } from "../theme/ThemeProvider.js";
import guardScreen from "./guardScreen.js";
import Tabs from "./Tabs.js";

const Stack = createNativeStackNavigator();
const OPTIONS = { headerShown: false };
const FIXED_TITLE = { enabled: false };

// With Metro's inline requires, getComponent keeps a screen's code from running before its first visit.
export default function Screens() {
  const isOnboarded = useApp((state) => state.settings.onboarded);
  return (
    <NavigationContainer theme={navigationThemes[useScheme()]} documentTitle={FIXED_TITLE}>
      <Stack.Navigator screenOptions={OPTIONS} screenLayout={guardScreen}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Food" getComponent={() => FoodScreen} />
            <Stack.Screen name="OwnFood" getComponent={() => OwnFoodScreen} />
            <Stack.Screen name="Additive" getComponent={() => AdditiveScreen} />
            <Stack.Screen name="Medicine" getComponent={() => MedicineScreen} />
            <Stack.Screen name="Ingredient" getComponent={() => IngredientScreen} />
            <Stack.Screen name="Article" getComponent={() => ArticleScreen} />
            <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
            <Stack.Screen name="About" getComponent={() => AboutScreen} />
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
