import { useEffect, useRef, useState } from "react";
import { AccessibilityInfo } from "react-native";
import { hasChanges } from "../../domain/import/importSummary";
import { describeBackupError } from "../../presentation/backupText";
import { showErrorToast, showToast } from "../../presentation/toast";
import { logError } from "../../stores/errorLogStore";
import {
  importBackup,
  previewImport,
} from "../../workflows/import/importBackup";
import { readImport } from "../../workflows/import/readImport";
import { keepScreenAwake } from "../backup/keepScreenAwake";
import { useServices } from "../useServices";
import { useSingleFlight } from "../useSingleFlight";

const FINISHED_MESSAGE = "Import finished";
const CANCELLED_NOTICE = {
  message:
    "Import stopped. What came in so far stays. Choose the same file again to bring the rest.",
  tone: "neutral",
  icon: "info",
};

const discardFiles = (files) => files.forEach((file) => file.discard());

/** Reads `files` in the first half of the progress, and previews them in the second. */
async function previewFiles(database, files, { signal, onProgress }) {
  const source = await readImport(files, {
    now: await database.read((transaction) => transaction.now),
    signal,
    onProgress: (fraction) => onProgress(fraction / 2),
  });
  const summary = await previewImport(database, source, {
    signal,
    onProgress: (fraction) => onProgress((1 + fraction) / 2),
  });
  return { source, summary };
}

/**
 * The import flow. `state.step` is "start", "working", "preview" or "result".
 * Leaving the screen cancels a preview, but not an import.
 */
export function useImport() {
  const { database, fileTransfer } = useServices();
  const [state, setState] = useState({ step: "start" });
  const [percent, setPercent] = useState(0);
  const controllers = useRef({ preview: null, import: null });
  const isMounted = useRef(false);
  // The picked files while they wait for confirmation. A running operation owns them otherwise.
  const previewedFiles = useRef([]);

  function cancelPreview() {
    controllers.current.preview?.abort();
    discardFiles(previewedFiles.current);
    previewedFiles.current = [];
  }

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      cancelPreview();
    };
  }, []);

  function startOperation(operation) {
    const controller = new AbortController();
    controllers.current[operation] = controller;
    setPercent(0);
    setState({ step: "working", operation });
    return {
      signal: controller.signal,
      onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
    };
  }

  function showStart(notice) {
    setState({ step: "start", notice });
    if (notice) AccessibilityInfo.announceForAccessibility(notice.message);
  }

  function cancelImport() {
    cancelPreview();
    controllers.current.import?.abort();
    showStart(state.operation === "import" ? CANCELLED_NOTICE : null);
  }

  const pickFiles = useSingleFlight(async () => {
    let files = [];
    let options;
    try {
      files = await fileTransfer.pickFiles();
      if (files.length === 0 || !isMounted.current) return;
      options = startOperation("preview");
      const preview = await keepScreenAwake(() =>
        previewFiles(database, files, options),
      );
      if (options.signal.aborted) return;
      const needsConfirmation = hasChanges(preview.summary);
      if (needsConfirmation) previewedFiles.current = files;
      setState({ step: needsConfirmation ? "preview" : "result", ...preview });
    } catch (error) {
      if (options?.signal.aborted) return;
      logError("import.preview", error);
      showStart({ message: describeBackupError("preview", error) });
    } finally {
      if (previewedFiles.current !== files) discardFiles(files);
    }
  });

  const confirmImport = useSingleFlight(async () => {
    const { source } = state;
    const files = previewedFiles.current;
    previewedFiles.current = [];
    const options = startOperation("import");
    try {
      const summary = await keepScreenAwake(() =>
        importBackup(database, source, options),
      );
      setState({ step: "result", source, summary });
      if (isMounted.current)
        AccessibilityInfo.announceForAccessibility(FINISHED_MESSAGE);
      else showToast(FINISHED_MESSAGE);
    } catch (error) {
      if (options.signal.aborted) return;
      logError("import", error);
      const errorMessage = describeBackupError("import", error);
      setState({ ...state, errorMessage });
      if (isMounted.current) {
        previewedFiles.current = files;
        AccessibilityInfo.announceForAccessibility(errorMessage);
      } else showErrorToast(errorMessage);
    } finally {
      if (previewedFiles.current !== files) discardFiles(files);
    }
  });

  return { state, percent, pickFiles, confirmImport, cancelImport };
}
