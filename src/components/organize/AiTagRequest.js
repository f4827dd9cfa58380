import { useCallback } from "react";
import { listUnsuggestedNotes } from "../../database/organize/tagReviewRepository";
import { createExcerpt } from "../../domain/ai/aiText";
import { AI_REASON } from "../../domain/organize/reviewNote";
import { useAiRequest } from "../../hooks/ai/useAiRequest";
import { useServices } from "../../hooks/useServices";
import { storeProposals } from "../../workflows/organize/proposeTags";
import AiRequestStatus from "../ai/AiRequestStatus";

const NOTE_COUNT = 15;
const NOTE_TOKEN_COUNT = 150;
const AI_PROPOSAL = {
  kind: "tag",
  reason: AI_REASON,
  score: 0,
};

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
        const proposals = labels.map(({ noteId, tag }) => ({
          ...AI_PROPOSAL,
          targetNoteId: noteId,
          proposed: tag,
        }));
        return database.write((transaction) =>
          storeProposals(transaction, proposals),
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
