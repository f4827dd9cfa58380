import { GoogleSignin } from "@react-native-google-signin/google-signin";
import { createDriveStore } from "./createDriveStore";
import { createGoogleTokenProvider } from "./createGoogleTokenProvider";

export function createDeviceSyncStore() {
  return createDriveStore({
    tokenProvider: createGoogleTokenProvider({ googleSignin: GoogleSignin }),
    fetch,
    baseUrl: "https://www.googleapis.com",
  });
}
