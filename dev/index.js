import { registerRootComponent } from "expo";
import * as SQLite from "expo-sqlite";
import { useState } from "react";
import { Platform } from "react-native";
import App from "../App";
import DateTimePicker from "../src/services/DateTimePicker";
import { createDatabaseOpener } from "../src/services/openDatabase";
import BrowserDateTimePicker from "./BrowserDateTimePicker";
import { createDevDatabaseOpener } from "./createDevDatabaseOpener";
import DevMenu from "./DevMenu";
import { createFakeCalendar, createSampleCalendarEvents } from "./fakeCalendar";
import { createFakeAiEngine } from "./fakeAiEngine";
import { createFakeSpeechRecognizer } from "./fakeSpeechRecognizer";
import { openWasmDatabase } from "./sqlite/openWasmDatabase";

const isBrowser = Platform.OS === "web";
const isAutomated = isBrowser && navigator.webdriver;

const services = {
  openDatabase: createDevDatabaseOpener(
    isBrowser ? openWasmDatabase : createDatabaseOpener(SQLite),
  ),
  calendar: createFakeCalendar(createSampleCalendarEvents(Date.now())),
  speechRecognizer: createFakeSpeechRecognizer(),
  aiEngine: createFakeAiEngine(),
  DateTimePicker: isBrowser ? BrowserDateTimePicker : DateTimePicker,
};

function DevRoot() {
  const [restartCount, setRestartCount] = useState(0);

  return (
    <>
      <App key={restartCount} services={services} />
      {!isAutomated && (
        <DevMenu onRestart={() => setRestartCount(restartCount + 1)} />
      )}
    </>
  );
}

registerRootComponent(DevRoot);
