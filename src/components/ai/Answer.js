import { useCallback, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { findAnswerSources } from "../../database/search/noteRetrieval";
import { parseAnswer } from "../../domain/ai/aiText";
import { useAiRequest } from "../../hooks/ai/useAiRequest";
import { useServices } from "../../hooks/useServices";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import EmptyState from "../feedback/EmptyState";
import NoteSection from "../note/NoteSection";
import AiRequestStatus from "./AiRequestStatus";
import { createStyles } from "./Answer.styles";

/** Answers `question` from the user's notes. It only reads. */
export default function Answer({ question, onCancel }) {
  const styles = useStyles(createStyles);
  const { aiEngine, database } = useServices();
  const request = useAiRequest(
    useCallback(async () => {
      const sources = await database.read((transaction) =>
        findAnswerSources(transaction, question),
      );
      if (sources.length === 0) return { text: null };
      return {
        sources,
        text: parseAnswer(await aiEngine.answerQuestion(question, sources)),
      };
    }, [aiEngine, database, question]),
  );
  const text = request.result?.text;
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  if (request.status !== "done")
    return (
      <AiRequestStatus
        request={request}
        waitingMessage="Reading your notes…"
        onCancel={onCancel}
      />
    );
  if (text === null)
    return (
      <EmptyState
        title="No note about that."
        message="Try asking with words that the note itself might use. For what’s coming up, look in Planner."
      />
    );
  return (
    <View>
      <View style={styles.card}>
        <AppText selectable>{text}</AppText>
        <AppText variant="caption" color="textSubtle">
          Written by AI on this phone, so check it against your notes.
        </AppText>
      </View>
      <NoteSection
        title="From these notes"
        notes={request.result.sources.map((source) => source.card)}
      />
    </View>
  );
}
