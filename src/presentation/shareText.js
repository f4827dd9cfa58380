import { Share } from "react-native";
import { showErrorToast } from "./toast";

export async function shareText(text) {
  try {
    await Share.share({ message: text });
  } catch {
    showErrorToast("Couldn’t open sharing. Please try again.");
  }
}
