import { registerRootComponent } from "expo";
import * as SQLite from "expo-sqlite";
import App from "./App";
import DateTimePicker from "./src/services/DateTimePicker";
import { createDatabaseOpener } from "./src/services/openDatabase";

const services = {
  openDatabase: createDatabaseOpener(SQLite),
  DateTimePicker,
};

registerRootComponent(() => <App services={services} />);
