import { CloudStorage } from "react-native-cloud-storage";
import { createICloudStore } from "./createICloudStore";

export function createDeviceSyncStore() {
  return createICloudStore({ cloudStorage: CloudStorage });
}
