import { Platform } from "react-native";

/** expo-sharing. iOS stores `payloads` in the App Group, and Android in memory. */
export function createSharingStub(linking) {
  const stub = {
    payloads: [],
    getSharedPayloads: () => stub.payloads,
    clearSharedPayloads() {
      stub.payloads = [];
    },
    /** Shares `payloads` from another app, whether or not this app is running. */
    receivePayloads(payloads) {
      stub.payloads = payloads;
      linking.receiveUrl("lowtide://expo-sharing");
    },
    endProcess() {
      if (Platform.OS === "android") stub.clearSharedPayloads();
    },
    shareAsync: jest.fn(async () => {}),
  };
  return stub;
}
