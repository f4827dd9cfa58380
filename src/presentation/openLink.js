import { openURL } from "expo-linking";
import { showErrorToast } from "./toast";

/** Hands a `listLinks` link to the system's browser, mail or phone app. */
export async function openLink({ href, label }) {
  try {
    await openURL(href);
  } catch {
    showErrorToast(`No app on this phone could open ${label}.`);
  }
}
