import { useCallback } from "react";
import { listUnsuggestedNotes } from "../../database/organize/tagReviewRepository";
import { createExcerpt } from "../../domain/ai/aiText";
import { createTagSuggestion, SOURCE } from "../../domain/organize/sources";
import { useAiRequest } from "../../hooks/ai/useAiRequest";
import { useQuery } from "../../hooks/data/useQuery";
import { useServices } from "../../hooks/useServices";
import { storeSuggestions } from "../../workflows/organize/suggestTags";
import AiRequestStatus from "../ai/AiRequestStatus";
import QueryErrorBanner from "../feedback/QueryErrorBanner";

const NOTE_COUNT = 15;
const NOTE_TOKEN_COUNT = 150;
const NO_TABLES = [];
const listNotes = (transaction) =>
  listUnsuggestedNotes(transaction, NOTE_COUNT);

function ModelRequest({ notes, onCancel }) {
  const { aiEngine, database } = useServices();
  const request = useAiRequest(
    useCallback(
      () =>
        aiEngine.suggestTags(
          notes.map(({ id, body }) => ({
            id,
            body: createExcerpt(body, NOTE_TOKEN_COUNT),
          })),
        ),
      [aiEngine, notes],
    ),
    useCallback(
      (labels) => {
        const suggestions = labels.map(({ noteId, tag }) => ({
          ...createTagSuggestion(SOURCE.ai, tag),
          targetNoteId: noteId,
        }));
        return database.write((transaction) =>
          storeSuggestions(transaction, suggestions),
        );
      },
      [database],
    ),
  );
  if (request.status === "done") return null;
  return (
    <AiRequestStatus
      request={request}
      waitingMessage="Asking AI for more…"
      onCancel={onCancel}
    />
  );
}

/** Asks the model to tag the notes for which the other sources had nothing, if any exist. */
export default function AiTagRequest({ onCancel }) {
  const query = useQuery(listNotes, NO_TABLES);
  if (!query.data?.length) return <QueryErrorBanner queries={[query]} />;
  return <ModelRequest notes={query.data} onCancel={onCancel} />;
}
