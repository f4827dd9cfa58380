import { registerRootComponent } from "expo";
import * as Calendar from "expo-calendar";
import * as LegacyCalendar from "expo-calendar/legacy";
import * as DocumentPicker from "expo-document-picker";
import * as FileSystem from "expo-file-system";
import * as Linking from "expo-linking";
import { getLocales } from "expo-localization";
import * as Network from "expo-network";
import * as Notifications from "expo-notifications";
import * as QuickActions from "expo-quick-actions";
import * as Sharing from "expo-sharing";
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import * as SQLite from "expo-sqlite";
import { AppState, Platform, TurboModuleRegistry } from "react-native";
import Share from "react-native-share";
import App from "./App";
import { createAiEngine } from "./src/services/createAiEngine";
import { createCalendar } from "./src/services/createCalendar";
import { createDatabaseFiles } from "./src/services/createDatabaseFiles";
import { createDatabaseOpener } from "./src/services/createDatabaseOpener";
import { createFileTransfer } from "./src/services/createFileTransfer";
import { createIncomingShares } from "./src/services/createIncomingShares";
import { createNetworkMonitor } from "./src/services/createNetworkMonitor";
import { createNotificationScheduler } from "./src/services/createNotificationScheduler";
import { createSpeechRecognizer } from "./src/services/createSpeechRecognizer";
import DateTimePicker from "./src/services/DateTimePicker";
import { createDeviceSyncStore } from "./src/services/sync/createDeviceSyncStore";

const services = {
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
    share: Share,
    documentPicker: DocumentPicker,
  }),
  notificationScheduler: createNotificationScheduler({
    api: Notifications,
    platform: Platform.OS,
  }),
  incomingShares: createIncomingShares({
    sharing: Sharing,
    quickActions: QuickActions,
    linking: Linking,
    appState: AppState,
  }),
  DateTimePicker,
};

registerRootComponent(() => <App services={services} />);
