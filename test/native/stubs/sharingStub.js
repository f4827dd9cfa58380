import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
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
    sharedFiles: [],
    // It takes only file:// URIs, and resolves to null even after a cancellation.
    shareAsync: jest.fn(async (uri, { mimeType }) => {
      const filePath = fileURLToPath(uri);
      const text = fs.readFileSync(filePath, "utf8");
      stub.sharedFiles.push({ name: path.basename(filePath), mimeType, text });
      return null;
    }),
  };
  return stub;
}
