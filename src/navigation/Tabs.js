import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import AdditivesScreen from "../screens/additives/AdditivesScreen.js";
import ArticlesScreen from "../screens/articles/ArticlesScreen.js";
import FoodListScreen from "../screens/foods/FoodListScreen.js";
import LabelScreen from "../screens/label/LabelScreen.js";
import ProfilesScreen from "../screens/profiles/ProfilesScreen.js";
import guardScreen from "./guardScreen.js";
import TabBar from "./TabBar.js";

const Tab = createBottomTabNavigator();
const OPTIONS = { headerShown: false };

const renderTabBar = (props) => <TabBar {...props} />;

export default function Tabs() {
  return (
    <Tab.Navigator screenOptions={OPTIONS} screenLayout={guardScreen} tabBar={renderTabBar}>
      <Tab.Screen name="Foods" component={FoodListScreen} />
      <Tab.Screen name="Additives" getComponent={() => AdditivesScreen} />
      <Tab.Screen name="Label" getComponent={() => LabelScreen} />
      <Tab.Screen name="Articles" getComponent={() => ArticlesScreen} />
      <Tab.Screen name="Profiles" getComponent={() => ProfilesScreen} />
    </Tab.Navigator>
  );
}
