import { describeRemovalFailure } from "../../presentation/syncText";
import { showErrorToast, showToast } from "../../presentation/toast";
import { logError } from "../../stores/errorLogStore";
import { useSyncStatusStore } from "../../stores/syncStatusStore";
import { removeCloudCopies } from "../../workflows/cloud/removeCloudCopies";
import { useServices } from "../useServices";

/** Returns a function that removes the cloud copies and reports the result. It outlives the screen. */
export function useCloudCopyRemoval(accountName) {
  const { database, syncStore } = useServices();
  const { serviceName } = syncStore;
  const showFailure = (reason) =>
    showErrorToast(
      describeRemovalFailure(reason, { serviceName, accountName }),
    );

  async function isOtherAccountSignedIn() {
    if (!accountName) return false;
    const { displayName } = await syncStore.getAccount(null);
    return displayName !== accountName;
  }

  return async function removeCopies() {
    useSyncStatusStore.setState({ isRemovingCopies: true });
    try {
      // With sync off, Settings has no other way to choose the Google account.
      if (
        (await syncStore.getStatus()) === "signedOut" ||
        (await isOtherAccountSignedIn())
      )
        await syncStore.connect();
      if (await removeCloudCopies(database, syncStore))
        showToast(`Copies removed from ${serviceName}`);
      else showFailure("filesRemain");
    } catch (error) {
      logError("sync.removeCopies", error);
      showFailure(error.reason);
    } finally {
      useSyncStatusStore.setState({ isRemovingCopies: false });
    }
  };
}
