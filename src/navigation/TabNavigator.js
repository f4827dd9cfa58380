import { useIsFocused } from "@react-navigation/native";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import CaptureScreen from "../screens/CaptureScreen";
import { useReloadBlocker } from "../stores/reloadStore";
import TabBar from "./TabBar";

const Tab = createBottomTabNavigator();

// A component of its own, so that opening a screen does not render the tabs again.
function CoveredTabsReloadBlocker() {
  useReloadBlocker(!useIsFocused());
  return null;
}

export default function TabNavigator() {
  return (
    <>
      <CoveredTabsReloadBlocker />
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
          getComponent={() => require("../screens/PlannerScreen").default}
          options={{ iconName: "sun" }}
        />
        <Tab.Screen
          name="Library"
          getComponent={() => require("../screens/LibraryScreen").default}
          options={{ iconName: "book-open" }}
        />
        <Tab.Screen
          name="Canvas"
          getComponent={() => require("../screens/CanvasListScreen").default}
          options={{ iconName: "map" }}
        />
      </Tab.Navigator>
    </>
  );
}
