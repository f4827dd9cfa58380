import { registerRootComponent } from "expo";
import * as Calendar from "expo-calendar";
import * as LegacyCalendar from "expo-calendar/legacy";
import { getLocales } from "expo-localization";
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import * as SQLite from "expo-sqlite";
import { Platform, TurboModuleRegistry } from "react-native";
import App from "./App";
import { createAiEngine } from "./src/services/createAiEngine";
import { createCalendar } from "./src/services/createCalendar";
import { createSpeechRecognizer } from "./src/services/createSpeechRecognizer";
import DateTimePicker from "./src/services/DateTimePicker";
import { createDatabaseOpener } from "./src/services/openDatabase";

const services = {
  openDatabase: createDatabaseOpener(SQLite),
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
  DateTimePicker,
};

registerRootComponent(() => <App services={services} />);
