import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useMemo } from "react";
import BackgroundTasks from "./src/components/BackgroundTasks";
import ErrorBoundary from "./src/components/feedback/ErrorBoundary";
import SystemBars from "./src/components/screen/SystemBars";
import { useStartup } from "./src/hooks/startup/useStartup";
import { ServicesContext } from "./src/hooks/useServices";
import AppShell from "./src/navigation/AppShell";
import RootNavigator from "./src/navigation/RootNavigator";
import DatabaseErrorScreen from "./src/screens/DatabaseErrorScreen";
import RepairScreen from "./src/screens/RepairScreen";
// Evaluated at launch, so that the stored flags have loaded before a screen reads one.
import "./src/stores/flagStore";
import { FONT_ASSETS } from "./src/theme/fonts";
import ThemeProvider from "./src/theme/ThemeProvider";

SplashScreen.preventAutoHideAsync();

export default function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const startup = useStartup(services);
  const { database, status } = startup;
  const contextValue = useMemo(
    () => ({ ...services, database }),
    [services, database],
  );

  // The splash screen stays until the first frame can use the stored settings.
  const isReady = Boolean(
    (areFontsLoaded || fontError) && status !== "loading",
  );
  useEffect(() => {
    if (isReady) SplashScreen.hideAsync();
  }, [isReady]);

  return (
    <AppShell>
      {isReady && (
        <ThemeProvider>
          <SystemBars />
          {status === "ready" && (
            <ServicesContext value={contextValue}>
              <ErrorBoundary>
                <RootNavigator />
                <BackgroundTasks />
              </ErrorBoundary>
            </ServicesContext>
          )}
          {status === "repair" && (
            <RepairScreen key={startup.retryCount} startup={startup} />
          )}
          {status === "failed" && (
            <DatabaseErrorScreen
              error={startup.error}
              hasRetryFailed={startup.retryCount > 0}
              onRetry={() => startup.reload()}
            />
          )}
        </ThemeProvider>
      )}
    </AppShell>
  );
}
