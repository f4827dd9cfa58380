import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useLayoutEffect, useMemo, useState } from "react";
import SheetHost from "../components/sheet/SheetHost";
import { hideToast } from "../presentation/toast";
import { useTheme } from "../theme/useTheme";
import ExternalRequestRouter from "./ExternalRequestRouter";
import TabNavigator from "./TabNavigator";

const Stack = createNativeStackNavigator();

// iOS's swipe back from anywhere on the screen would compete with panning.
const BOARD_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

const getRouteId = (recordId, { sourceCanvasId = "" }) =>
  `${recordId}/${sourceCanvasId}`;

// `getComponent` evaluates a screen's modules when it first opens, not at launch.
export default function RootNavigator() {
  const { colors, isDark, isMotionReduced } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  // The action of a toast from before this mount refers to unmounted screens.
  useLayoutEffect(hideToast, []);

  return (
    <NavigationContainer
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <SheetHost>
        <Stack.Navigator
          screenOptions={{
            headerShown: false,
            animation: isMotionReduced ? "none" : "default",
          }}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="Note"
            getComponent={() => require("../screens/NoteScreen").default}
            getId={({ params }) => getRouteId(params.noteId, params)}
          />
          <Stack.Screen
            name="Item"
            getComponent={() => require("../screens/ItemScreen").default}
            getId={({ params }) => getRouteId(params.itemId, params)}
          />
          <Stack.Screen
            name="CanvasEditor"
            getComponent={() =>
              require("../screens/CanvasEditorScreen").default
            }
            getId={({ params }) => params.canvasId}
            options={BOARD_SCREEN_OPTIONS}
          />
          <Stack.Screen
            name="Focus"
            getComponent={() => require("../screens/FocusScreen").default}
          />
          <Stack.Screen
            name="Ask"
            getComponent={() => require("../screens/AskScreen").default}
          />
          <Stack.Screen
            name="Organize"
            getComponent={() => require("../screens/OrganizeScreen").default}
          />
          <Stack.Screen
            name="Settings"
            getComponent={() => require("../screens/SettingsScreen").default}
          />
          <Stack.Screen
            name="DeletedNotes"
            getComponent={() =>
              require("../screens/DeletedNotesScreen").default
            }
          />
          <Stack.Screen
            name="Backup"
            getComponent={() => require("../screens/BackupScreen").default}
          />
          <Stack.Screen
            name="Import"
            getComponent={() => require("../screens/ImportScreen").default}
          />
          <Stack.Screen
            name="About"
            getComponent={() => require("../screens/AboutScreen").default}
          />
          <Stack.Screen
            name="Privacy"
            getComponent={() => require("../screens/PrivacyScreen").default}
          />
          <Stack.Screen
            name="ErrorLog"
            getComponent={() => require("../screens/ErrorLogScreen").default}
          />
        </Stack.Navigator>
      </SheetHost>
      {isReady && <ExternalRequestRouter />}
    </NavigationContainer>
  );
}
