import { registerRootComponent } from "expo";
import * as Calendar from "expo-calendar";
import * as LegacyCalendar from "expo-calendar/legacy";
import * as SQLite from "expo-sqlite";
import { Platform } from "react-native";
import App from "./App";
import { createCalendar } from "./src/services/createCalendar";
import DateTimePicker from "./src/services/DateTimePicker";
import { createDatabaseOpener } from "./src/services/openDatabase";

const services = {
  openDatabase: createDatabaseOpener(SQLite),
  calendar: createCalendar({
    api: Calendar,
    legacyApi: LegacyCalendar,
    platform: Platform.OS,
  }),
  DateTimePicker,
};

registerRootComponent(() => <App services={services} />);
