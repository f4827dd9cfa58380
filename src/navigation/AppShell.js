import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
// Evaluated while the database opens, instead of after it.
import "./RootNavigator";

/** The providers that need no database, so they can mount behind the splash screen. */
export default function AppShell({ children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        {/* Preloading focuses a hidden field, which competes with Capture's autoFocus. */}
        <KeyboardProvider preload={false}>{children}</KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
