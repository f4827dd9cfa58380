import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useLayoutEffect, useMemo, useState } from "react";
import SheetHost from "../components/sheet/SheetHost";
import { hideToast } from "../presentation/toast";
import AboutScreen from "../screens/AboutScreen";
import AskScreen from "../screens/AskScreen";
import BackupScreen from "../screens/BackupScreen";
import CanvasEditorScreen from "../screens/CanvasEditorScreen";
import DeletedNotesScreen from "../screens/DeletedNotesScreen";
import ErrorLogScreen from "../screens/ErrorLogScreen";
import FocusScreen from "../screens/FocusScreen";
import ImportScreen from "../screens/ImportScreen";
import ItemScreen from "../screens/ItemScreen";
import NoteScreen from "../screens/NoteScreen";
import OrganizeScreen from "../screens/OrganizeScreen";
import PrivacyScreen from "../screens/PrivacyScreen";
import SettingsScreen from "../screens/SettingsScreen";
import { useTheme } from "../theme/useTheme";
import ExternalRequestRouter from "./ExternalRequestRouter";
import TabNavigator from "./TabNavigator";

const Stack = createNativeStackNavigator();

// iOS's swipe back from anywhere on the screen would compete with panning.
const BOARD_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

const getRouteId = (recordId, { sourceCanvasId = "" }) =>
  `${recordId}/${sourceCanvasId}`;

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
            component={NoteScreen}
            getId={({ params }) => getRouteId(params.noteId, params)}
          />
          <Stack.Screen
            name="Item"
            component={ItemScreen}
            getId={({ params }) => getRouteId(params.itemId, params)}
          />
          <Stack.Screen
            name="CanvasEditor"
            component={CanvasEditorScreen}
            getId={({ params }) => params.canvasId}
            options={BOARD_SCREEN_OPTIONS}
          />
          <Stack.Screen name="Focus" component={FocusScreen} />
          <Stack.Screen name="Ask" component={AskScreen} />
          <Stack.Screen name="Organize" component={OrganizeScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="DeletedNotes" component={DeletedNotesScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="ErrorLog" component={ErrorLogScreen} />
        </Stack.Navigator>
      </SheetHost>
      {isReady && <ExternalRequestRouter />}
    </NavigationContainer>
  );
}
