import { useEffect, useRef, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { readBackup } from "../../domain/backup/backupFile";
import { hasChanges } from "../../domain/import/importSummary";
import { describeBackupError } from "../../presentation/backupText";
import { showErrorToast, showToast } from "../../presentation/toast";
import { useDraftStore } from "../../stores/draftStore";
import {
  exportBackup,
  exportMarkdown,
} from "../../workflows/backup/exportBackup";
import {
  importBackup,
  previewImport,
} from "../../workflows/import/importBackup";
import { useServices } from "../useServices";
import { useSingleFlight } from "../useSingleFlight";

const MENU_STATE = { step: "menu", notice: null };

/**
 * The export and import flow. `state.step` is "menu", "working", "preview" or
 * "result". Leaving the screen cancels an export or a preview, but not an import.
 */
export function useBackup() {
  const { database, fileTransfer } = useServices();
  const [state, setState] = useState(MENU_STATE);
  const [percent, setPercent] = useState(0);
  const abortController = useRef(null);

  useEffect(() => () => abortController.current?.abort(), []);

  function startOperation(operation) {
    abortController.current = new AbortController();
    setPercent(0);
    setState({ step: "working", operation });
    return {
      signal: abortController.current.signal,
      onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
    };
  }

  function showMenu() {
    abortController.current?.abort();
    setState(MENU_STATE);
  }

  function showNotice(notice) {
    setState({ step: "menu", notice });
    AccessibilityInfo.announceForAccessibility(notice.message);
  }

  const shareExport = useSingleFlight(async (exportFile, messages) => {
    const options = startOperation("export");
    try {
      const file = await exportFile(database, {
        ...options,
        draft: useDraftStore.getState(),
      });
      if (options.signal.aborted) return;
      if (!file) {
        showNotice({ message: messages.empty, tone: "neutral", icon: "info" });
        return;
      }
      if (await fileTransfer.shareFile(file)) showToast(messages.shared);
      setState(MENU_STATE);
    } catch (error) {
      if (options.signal.aborted) return;
      showNotice({ message: describeBackupError("export", error) });
    }
  });

  const pickBackup = useSingleFlight(async () => {
    let options;
    try {
      const file = await fileTransfer.pickFile();
      if (!file) return;
      options = startOperation("preview");
      const backup = await readBackup(file);
      const summary = await previewImport(database, backup, options);
      if (options.signal.aborted) return;
      setState(
        hasChanges(summary)
          ? { step: "preview", backup, summary }
          : { step: "result", summary },
      );
    } catch (error) {
      if (options?.signal.aborted) return;
      showNotice({ message: describeBackupError("preview", error) });
    }
  });

  const confirmImport = useSingleFlight(async () => {
    // Here `signal` only reports that the user has left the screen.
    const { signal, onProgress } = startOperation("import");
    try {
      const summary = await importBackup(database, state.backup, {
        onProgress,
      });
      setState({ step: "result", summary });
      if (signal.aborted) showToast("Backup imported");
      else AccessibilityInfo.announceForAccessibility("Backup imported");
    } catch (error) {
      const errorMessage = describeBackupError("import", error);
      setState({ ...state, errorMessage });
      if (signal.aborted) showErrorToast(errorMessage);
      else AccessibilityInfo.announceForAccessibility(errorMessage);
    }
  });

  return {
    state,
    percent,
    shareBackup: () =>
      shareExport(exportBackup, {
        shared: "Backup exported",
        empty: "There’s nothing to back up yet. Save a note first.",
      }),
    shareMarkdown: () =>
      shareExport(exportMarkdown, {
        shared: "Notes exported",
        empty: "There are no notes to export yet. Save one first.",
      }),
    pickBackup,
    confirmImport,
    showMenu,
  };
}
