import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useMemo } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import BackgroundTasks from "./src/components/BackgroundTasks";
import ErrorBoundary from "./src/components/feedback/ErrorBoundary";
import SystemBars from "./src/components/screen/SystemBars";
import { useStartup } from "./src/hooks/startup/useStartup";
import { ServicesContext } from "./src/hooks/useServices";
import RootNavigator from "./src/navigation/RootNavigator";
import DatabaseErrorScreen from "./src/screens/DatabaseErrorScreen";
import { FONT_ASSETS } from "./src/theme/fonts";
import ThemeProvider from "./src/theme/ThemeProvider";

SplashScreen.preventAutoHideAsync();

export default function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { database, error, retry } = useStartup(services.openDatabase);
  const contextValue = useMemo(
    () => ({ ...services, database }),
    [services, database],
  );

  // The splash screen stays until the first frame can use the stored settings.
  const isReady = Boolean((areFontsLoaded || fontError) && (database || error));
  useEffect(() => {
    if (isReady) SplashScreen.hideAsync();
  }, [isReady]);
  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider>
            <SystemBars />
            {database ? (
              <ServicesContext value={contextValue}>
                <ErrorBoundary>
                  <RootNavigator />
                  <BackgroundTasks />
                </ErrorBoundary>
              </ServicesContext>
            ) : (
              <DatabaseErrorScreen error={error} onRetry={retry} />
            )}
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
