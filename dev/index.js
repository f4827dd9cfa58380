import { registerRootComponent } from "expo";
import * as FileSystem from "expo-file-system";
import * as SQLite from "expo-sqlite";
import { useState } from "react";
import { Platform } from "react-native";
import App from "../App";
import { startDatabase } from "../src/hooks/startup/useStartup";
import { createDatabaseFiles } from "../src/services/createDatabaseFiles";
import { createDatabaseOpener } from "../src/services/createDatabaseOpener";
import DateTimePicker from "../src/services/DateTimePicker";
import { useRepairStore, useStartupStore } from "../src/stores/startupStore";
import { useSyncStatusStore } from "../src/stores/syncStatusStore";
import { useTagEditStore } from "../src/stores/tagEditStore";
import BrowserDateTimePicker from "./BrowserDateTimePicker";
import { createBrowserFileTransfer } from "./browserFileTransfer";
import { createDevStorage } from "./createDevStorage";
import { createFakeServices } from "./createFakeServices";
import DevMenu from "./DevMenu";
import { editAsSecondDevice } from "./editAsSecondDevice";
import { createSampleCalendarEvents } from "./fakeCalendar";
import { setFakeState } from "./fakeStates";
import { createFakeCloud } from "./fakeSyncStore";
import { createWasmStorage } from "./sqlite/createWasmStorage";

const isBrowser = Platform.OS === "web";
const isAutomated = isBrowser && navigator.webdriver;
const cloud = createFakeCloud();

const platformServices = isBrowser
  ? {
      ...createDevStorage(createWasmStorage()),
      DateTimePicker: BrowserDateTimePicker,
      fileTransfer: createBrowserFileTransfer(),
    }
  : {
      ...createDevStorage({
        openDatabase: createDatabaseOpener(SQLite),
        databaseFiles: createDatabaseFiles({
          fileSystem: FileSystem,
          directoryPath: SQLite.defaultDatabaseDirectory,
        }),
      }),
      DateTimePicker,
    };

const services = {
  ...createFakeServices({
    cloud,
    calendarEvents: createSampleCalendarEvents(Date.now()),
  }),
  ...platformServices,
};

// Browser tests have no dev menu.
if (isAutomated)
  window.devControls = {
    setFakeState,
    editAsSecondDevice: () => editAsSecondDevice(cloud),
    // A real edit ends before a screenshot is taken.
    showTagEditProgress: (remainingCount) =>
      useTagEditStore.setState({ remainingCount }),
  };

const launchLink =
  isBrowser && new URLSearchParams(window.location.search).get("link");
if (launchLink) services.incomingShares.emitLink(launchLink);

function DevRoot() {
  const [restartCount, setRestartCount] = useState(0);
  const actions = {
    "Restart app"() {
      useStartupStore.setState(useStartupStore.getInitialState());
      useRepairStore.setState(useRepairStore.getInitialState());
      setRestartCount(restartCount + 1);
    },
    "Edit on a second device"() {
      editAsSecondDevice(cloud);
      useSyncStatusStore.getState().requestSync();
    },
    "Share a link": () =>
      services.incomingShares.emitShare("https://example.com/tide-tables"),
    "Quick action: Dictate": () =>
      services.incomingShares.emitQuickAction("dictate"),
  };

  return (
    <>
      <App key={restartCount} services={services} />
      {!isAutomated && <DevMenu actions={actions} />}
    </>
  );
}

startDatabase(services);
registerRootComponent(DevRoot);
