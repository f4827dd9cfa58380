import { useCallback } from "react";
import { listUnsuggestedNotes } from "../../database/organize/tagReviewRepository";
import { createExcerpt } from "../../domain/ai/aiText";
import { createTagSuggestion, SOURCE } from "../../domain/organize/sources";
import { useAiRequest } from "../../hooks/ai/useAiRequest";
import { useServices } from "../../hooks/useServices";
import { storeSuggestions } from "../../workflows/organize/suggestTags";
import AiRequestStatus from "../ai/AiRequestStatus";

const NOTE_COUNT = 15;
const NOTE_TOKEN_COUNT = 150;

/** Asks the model to tag the notes for which the other sources had nothing. */
export default function AiTagRequest({ onCancel }) {
  const { aiEngine, database } = useServices();
  const request = useAiRequest(
    useCallback(async () => {
      const notes = await database.read((transaction) =>
        listUnsuggestedNotes(transaction, NOTE_COUNT),
      );
      if (notes.length === 0) return [];
      return aiEngine.suggestTags(
        notes.map(({ id, body }) => ({
          id,
          body: createExcerpt(body, NOTE_TOKEN_COUNT),
        })),
      );
    }, [aiEngine, database]),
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
