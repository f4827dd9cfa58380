import * as Calendar from "expo-calendar";
import * as LegacyCalendar from "expo-calendar/legacy";
import * as DocumentPicker from "expo-document-picker";
import * as FileSystem from "expo-file-system";
import * as IntentLauncher from "expo-intent-launcher";
import * as Linking from "expo-linking";
import { getLocales } from "expo-localization";
import * as Network from "expo-network";
import * as Notifications from "expo-notifications";
import * as QuickActions from "expo-quick-actions";
import * as Sharing from "expo-sharing";
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import * as SQLite from "expo-sqlite";
import { AppState, Platform, TurboModuleRegistry } from "react-native";
import appConfig from "../../app.json";
import { createAiEngine } from "./createAiEngine";
import { createCalendar } from "./createCalendar";
import { createDatabaseFiles } from "./createDatabaseFiles";
import { createDatabaseOpener } from "./createDatabaseOpener";
import { createFileTransfer } from "./createFileTransfer";
import { createIncomingShares } from "./createIncomingShares";
import { createNetworkMonitor } from "./createNetworkMonitor";
import { createNotificationScheduler } from "./createNotificationScheduler";
import { createSpeechRecognizer } from "./createSpeechRecognizer";
import DateTimePicker from "./DateTimePicker";
import { createDeviceSyncStore } from "./sync/createDeviceSyncStore";

/** Connects each adapter to its native module. Call it once per JS runtime. */
export function createDeviceServices() {
  return {
    openDatabase: createDatabaseOpener(SQLite),
    databaseFiles: createDatabaseFiles({
      fileSystem: FileSystem,
      directoryPath: SQLite.defaultDatabaseDirectory,
    }),
    calendar: createCalendar({
      api: Calendar,
      legacyApi: LegacyCalendar,
      platform: Platform.OS,
    }),
    speechRecognizer: createSpeechRecognizer({
      speechModule: ExpoSpeechRecognitionModule,
      platform: Platform,
      getLocale: () => getLocales()[0].languageTag,
    }),
    // The package's own entry point throws on Android and bundles an unused SDK.
    aiEngine: createAiEngine(TurboModuleRegistry.get("NativeAppleLLM")),
    syncStore: createDeviceSyncStore(),
    networkMonitor: createNetworkMonitor(Network),
    fileTransfer: createFileTransfer({
      fileSystem: FileSystem,
      sharing: Sharing,
      platform: Platform.OS,
      documentPicker: DocumentPicker,
    }),
    notificationScheduler: createNotificationScheduler({
      api: Notifications,
      // The condition keeps the module out of the iOS bundle.
      intentLauncher: Platform.OS === "android" ? IntentLauncher : null,
      packageName: appConfig.expo.android.package,
      platform: Platform,
    }),
    incomingShares: createIncomingShares({
      sharing: Sharing,
      quickActions: QuickActions,
      linking: Linking,
      appState: AppState,
    }),
    DateTimePicker,
  };
}
