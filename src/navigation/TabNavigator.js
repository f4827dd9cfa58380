import { useIsFocused } from "@react-navigation/native";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import CanvasListScreen from "../screens/CanvasListScreen";
import CaptureScreen from "../screens/CaptureScreen";
import LibraryScreen from "../screens/LibraryScreen";
import PlannerScreen from "../screens/PlannerScreen";
import { useReloadBlocker } from "../stores/reloadStore";
import TabBar from "./TabBar";

const Tab = createBottomTabNavigator();

export default function TabNavigator() {
  useReloadBlocker(!useIsFocused());
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen
        name="Capture"
        component={CaptureScreen}
        options={{ iconName: "edit-3" }}
      />
      <Tab.Screen
        name="Planner"
        component={PlannerScreen}
        options={{ iconName: "sun" }}
      />
      <Tab.Screen
        name="Library"
        component={LibraryScreen}
        options={{ iconName: "book-open" }}
      />
      <Tab.Screen
        name="Canvas"
        component={CanvasListScreen}
        options={{ iconName: "map" }}
      />
    </Tab.Navigator>
  );
}
