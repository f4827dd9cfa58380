import { useCallback, useEffect, useState } from "react";
import { AccessibilityInfo, View } from "react-native";
import { parseAnswer } from "../../domain/ai/aiText";
import { useAiRequest } from "../../hooks/ai/useAiRequest";
import { useServices } from "../../hooks/useServices";
import { useStyles } from "../../theme/useStyles";
import AppText from "../common/AppText";
import EmptyState from "../feedback/EmptyState";
import NoteSection from "../note/NoteSection";
import AiRequestStatus from "./AiRequestStatus";
import { createStyles } from "./GeneratedAnswer.styles";

export const WAITING_MESSAGE = "Reading your notes…";

/** The model's answer from the `sources` at mount. Their cards stay current. */
export default function GeneratedAnswer({ question, sources, onCancel }) {
  const styles = useStyles(createStyles);
  const { aiEngine } = useServices();
  const [promptSources] = useState(sources);
  const request = useAiRequest(
    useCallback(async () => {
      if (promptSources.length === 0) return { text: null };
      return {
        text: parseAnswer(
          await aiEngine.answerQuestion(question, promptSources),
        ),
      };
    }, [aiEngine, question, promptSources]),
  );
  const text = request.result?.text;
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  if (request.status !== "done")
    return (
      <AiRequestStatus
        request={request}
        waitingMessage={WAITING_MESSAGE}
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
        notes={sources.map((source) => source.card)}
      />
    </View>
  );
}
