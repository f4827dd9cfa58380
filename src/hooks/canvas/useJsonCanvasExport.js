import { describeBackupError } from "../../presentation/backupText";
import { showErrorToast } from "../../presentation/toast";
import { logError } from "../../stores/errorLogStore";
import { exportJsonCanvas } from "../../workflows/backup/exportJsonCanvas";
import { useServices } from "../useServices";
import { useSingleFlight } from "../useSingleFlight";

/** Returns `shareJsonCanvas(title, content)`, where `content` is a result of `getCanvasContent`. */
export function useJsonCanvasExport() {
  const { fileTransfer } = useServices();
  return useSingleFlight(async (title, content) => {
    try {
      await exportJsonCanvas(fileTransfer, title, content);
    } catch (error) {
      logError("canvas.export", error);
      showErrorToast(describeBackupError("export", error));
    }
  });
}
