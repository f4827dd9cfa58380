import { useEffect, useRef } from "react";
import { saveDraft } from "../../database/notes/draftRepository";
import { isBlank } from "../../domain/text";
import { useDraftStore } from "../../stores/draftStore";
import { createSerialRunner } from "../../utils/createSerialRunner";
import { useServices } from "../useServices";

function appendLine(body, text) {
  return body === "" || body.endsWith("\n") ? body + text : `${body}\n${text}`;
}

/**
 * Returns `appendText(text, onPersisted)`, which adds `text` to the draft on a
 * new line. A failed write is retried, and `onPersisted` waits for its success.
 */
export function useDraftAppender() {
  const { database } = useServices();
  const pendingCallbacks = useRef([]);
  const runnerRef = useRef(null);

  useEffect(() => {
    const runner = createSerialRunner(async () => {
      const callbackCount = pendingCallbacks.current.length;
      await database.write((transaction) =>
        saveDraft(transaction, useDraftStore.getState()),
      );
      for (const onPersisted of pendingCallbacks.current.splice(
        0,
        callbackCount,
      ))
        onPersisted();
    });
    runnerRef.current = runner;
    return runner.stopRunner;
  }, [database]);

  return function appendText(text, onPersisted) {
    if (!isBlank(text))
      useDraftStore.setState(({ body }) => ({ body: appendLine(body, text) }));
    if (onPersisted) pendingCallbacks.current.push(onPersisted);
    runnerRef.current.requestRun();
  };
}
