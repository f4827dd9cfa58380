import { useCallback, useEffect, useState } from "react";
import {
  readJournal,
  saveJournalDraft,
  saveJournalNote,
} from "../../database/repair/repairJournal";
import { useDraftStore } from "../../stores/draftStore";
import { logError } from "../../stores/errorLogStore";
import { useRepairStore } from "../../stores/startupStore";
import { openJournal } from "../../workflows/repair/journalFile";
import { repairDatabase } from "../../workflows/repair/repairDatabase";
import { removeSavedText } from "../capture/draftText";
import { useSingleFlight } from "../useSingleFlight";

/** Opens the journal, and puts a draft from an earlier launch back in the field. */
async function openCaptureJournal(storage, replacesMainDraft) {
  const journal = await openJournal(storage);
  const { draft } = await journal.read(readJournal);
  const { body } = useDraftStore.getState();
  if (draft?.body && !body.startsWith(draft.body))
    useDraftStore.setState({
      body: body ? `${draft.body}\n\n${body}` : draft.body,
    });
  const saveDraft = () =>
    journal.write((transaction) =>
      saveJournalDraft(transaction, {
        ...useDraftStore.getState(),
        replacesMainDraft,
      }),
    );
  return { journal, saveDraft };
}

/** Repair, and Capture into the journal meanwhile. `startup` is the result of `useStartup`. */
export function useRepair({ storage, database, report: storedReport, reload }) {
  const repairState = useRepairStore();
  const { isRepairing, isOpeningApp, isJournalClosed, repairError } =
    repairState;
  const report = repairState.report ?? storedReport;
  const [captureError, setCaptureError] = useState(null);
  const [isNoteSaved, setIsNoteSaved] = useState(false);

  // A failed open, as on a full disk, is tried again by the next call.
  const getSession = useCallback(() => {
    const session =
      useRepairStore.getState().session ??
      openCaptureJournal(storage, Boolean(database)).catch((error) => {
        useRepairStore.setState({ session: null });
        throw error;
      });
    useRepairStore.setState({ session });
    return session;
  }, [storage, database]);

  /** Resolves to whether the field is stored. */
  const persistDraft = useCallback(
    () =>
      getSession()
        .then(({ saveDraft }) => saveDraft())
        .then(
          () => null,
          (error) => error,
        )
        .then((error) => {
          setCaptureError(error);
          return error === null;
        }),
    [getSession],
  );

  useEffect(() => {
    if (isJournalClosed) return undefined;
    persistDraft();
    return useDraftStore.subscribe(({ body }) => {
      if (body) setIsNoteSaved(false);
      if (!useRepairStore.getState().isJournalClosed) persistDraft();
    });
  }, [persistDraft, isJournalClosed]);

  const saveNote = useSingleFlight(async () => {
    const draft = useDraftStore.getState();
    try {
      const { journal } = await getSession();
      await journal.write((transaction) => saveJournalNote(transaction, draft));
      removeSavedText(draft.body);
      setIsNoteSaved(true);
    } catch (error) {
      setCaptureError(error);
    }
  });

  const startRepair = useSingleFlight(async () => {
    useRepairStore.setState({ isRepairing: true, repairError: null });
    try {
      const { journal } = await getSession();
      await database?.close();
      useRepairStore.setState({
        report: await repairDatabase(storage, journal),
      });
    } catch (error) {
      logError("repair", error);
      useRepairStore.setState({ repairError: error });
    }
    useRepairStore.setState({ isRepairing: false });
  });

  async function reloadDatabase() {
    const { session } = useRepairStore.getState();
    useRepairStore.setState({ isJournalClosed: true, session: null });
    await (await session)?.journal.close();
    await database?.close();
    await reload({ isReportSeen: Boolean(report) });
    useRepairStore.setState(useRepairStore.getInitialState());
  }

  /** Opens the main database again, unless the field has text that is stored nowhere. */
  const openApp = useSingleFlight(async () => {
    useRepairStore.setState({ isOpeningApp: true });
    const isDraftSaved = await persistDraft();
    if (isDraftSaved || !useDraftStore.getState().body) await reloadDatabase();
    useRepairStore.setState({ isOpeningApp: false });
  });

  return {
    report,
    isRepairing,
    isOpeningApp,
    repairError,
    captureError,
    isNoteSaved,
    saveNote,
    startRepair,
    openApp,
  };
}
