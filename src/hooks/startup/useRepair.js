import { useCallback, useEffect, useRef, useState } from "react";
import {
  readJournal,
  saveJournalDraft,
  saveJournalNote,
} from "../../database/repair/repairJournal";
import { useDraftStore } from "../../stores/draftStore";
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
  const [report, setReport] = useState(storedReport);
  const [isRepairing, setIsRepairing] = useState(false);
  const [repairError, setRepairError] = useState(null);
  const [captureError, setCaptureError] = useState(null);
  const [isNoteSaved, setIsNoteSaved] = useState(false);
  const [isOpeningApp, setIsOpeningApp] = useState(false);
  const session = useRef(null);
  const isJournalClosed = useRef(false);

  // A failed open, as on a full disk, is tried again by the next call.
  const getSession = useCallback(() => {
    session.current ??= openCaptureJournal(storage, Boolean(database)).catch(
      (error) => {
        session.current = null;
        throw error;
      },
    );
    return session.current;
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
    persistDraft();
    return useDraftStore.subscribe(({ body }) => {
      if (body) setIsNoteSaved(false);
      if (!isJournalClosed.current) persistDraft();
    });
  }, [persistDraft]);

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
    setIsRepairing(true);
    setRepairError(null);
    try {
      const { journal } = await getSession();
      await database?.close();
      setReport(await repairDatabase(storage, journal));
    } catch (error) {
      setRepairError(error);
    }
    setIsRepairing(false);
  });

  async function reloadDatabase() {
    isJournalClosed.current = true;
    await (await session.current)?.journal.close();
    session.current = null;
    await database?.close();
    await reload({ isReportSeen: Boolean(report) });
    isJournalClosed.current = false;
  }

  /** Opens the main database again, unless the field has text that is stored nowhere. */
  const openApp = useSingleFlight(async () => {
    setIsOpeningApp(true);
    const isDraftSaved = await persistDraft();
    if (isDraftSaved || !useDraftStore.getState().body) await reloadDatabase();
    setIsOpeningApp(false);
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
