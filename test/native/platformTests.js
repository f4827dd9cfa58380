import { Platform } from "react-native";

/** Defines a suite that only the Android project runs. */
export function describeOnAndroid(name, defineTests) {
  if (Platform.OS === "android") describe(name, defineTests);
}

/** Defines a test that only the iOS project runs. */
export function testOnIos(name, runTest) {
  if (Platform.OS === "ios") test(name, runTest);
}
