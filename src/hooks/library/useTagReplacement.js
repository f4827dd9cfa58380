import { replaceTag } from "../../database/tags/tagReplacement";
import { describeWriteError } from "../../presentation/describeWriteError";
import { showErrorToast, showUndoToast } from "../../presentation/toast";
import { trackTagEdit } from "../../stores/tagEditStore";
import { useServices } from "../useServices";

const showWriteError = (error) => showErrorToast(describeWriteError(error));

/**
 * Returns a function that starts `replaceTag`, and shows `message` with Undo when that
 * ends. It resolves to `isSaved` after the first batch, while the others continue.
 */
export function useTagReplacement() {
  const { database } = useServices();

  async function runReplacement({ tag, replacement, message }, onBatchSaved) {
    try {
      const undo = await trackTagEdit((onProgress) =>
        replaceTag(database, tag, replacement, (remainingCount) => {
          onProgress(remainingCount);
          onBatchSaved();
        }),
      );
      showUndoToast(message, () => trackTagEdit(undo).catch(showWriteError));
      return true;
    } catch (error) {
      showWriteError(error);
      return false;
    }
  }

  return (edit) =>
    new Promise((resolve) => {
      runReplacement(edit, () => resolve(true)).then(resolve);
    });
}
