import { configure } from "@testing-library/react-native";

import "react-native-gesture-handler/jestSetup";
import { setUpTests } from "react-native-reanimated";
import "./native/mockNativeModules";

setUpTests();

// A sheet's closing animation takes most of the default timeout of 1 second.
configure({ asyncUtilTimeout: 5000 });

// Only the sync stores may use the network, and their tests run in Node.
// test/setup.js fails a test that logs an error, even if the exception is caught.
beforeEach(() => {
  for (const name of ["fetch", "XMLHttpRequest", "WebSocket"]) {
    global[name] = function refuseNetworkCall() {
      console.error(`Unexpected network call through ${name}`);
      throw new Error(`${name} is not available in tests`);
    };
  }
});

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// FlashList renders only the rows that fit its measured viewport. Its own
// jestSetup replaces FlashList with an export that version 2.0.2 lacks.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 60 }),
  };
});

// A bottom sheet opens and closes only after it is measured, and Jest emits no
// layout events. This supplies the measurements; the sheet itself is real.
jest.mock("@gorhom/bottom-sheet/src/hooks/useAnimatedLayout", () => {
  const { useState } = require("react");
  const { useAnimatedLayout } = jest.requireActual(
    "@gorhom/bottom-sheet/src/hooks/useAnimatedLayout",
  );
  return {
    useAnimatedLayout(...parameters) {
      const layout = useAnimatedLayout(...parameters);
      // Set during the first render, so that an immediate dismissal works.
      useState(() => {
        layout.set({
          ...layout.get(),
          containerHeight: 844,
          handleHeight: 24,
          contentHeight: 400,
        });
      });
      return layout;
    },
  };
});

// The test renderer has no native view tags, which a sheet's scroll view needs.
jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({
  findNodeHandle: () => 1,
}));

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

jest.mock("expo-crypto", () => ({
  randomUUID: require("./seededIds").createSeededId,
}));

jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  isLoaded: () => true,
  loadAsync: async () => {},
  useFonts: () => [true, null],
}));

jest.mock("expo-localization", () => {
  const locales = [
    {
      languageTag: "en-GB",
      languageCode: "en",
      regionCode: "GB",
      textDirection: "ltr",
    },
  ];
  const calendars = [
    {
      calendar: "gregory",
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      uses24hourClock: true,
      firstWeekday: 2,
    },
  ];
  return {
    getLocales: jest.fn(() => locales),
    useLocales: jest.fn(() => locales),
    getCalendars: jest.fn(() => calendars),
    useCalendars: jest.fn(() => calendars),
  };
});
