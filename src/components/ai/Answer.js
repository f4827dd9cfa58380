import { useAnswerSources } from "../../hooks/ai/useAnswerSources";
import AiRequestStatus from "./AiRequestStatus";
import GeneratedAnswer, { WAITING_MESSAGE } from "./GeneratedAnswer";

/** Differs whenever the text that the model receives differs. */
function createSourcesKey(sources) {
  return JSON.stringify(
    sources.map(({ date, plannedFor, body }) => [date, plannedFor, body]),
  );
}

/** Answers `question` from the user's notes, and again when those notes change. It only reads. */
export default function Answer({ question, onCancel }) {
  const { sources, error, retry } = useAnswerSources(question);
  if (error || !sources)
    return (
      <AiRequestStatus
        request={{ status: error ? "failed" : "waiting", retry }}
        waitingMessage={WAITING_MESSAGE}
        onCancel={onCancel}
      />
    );
  return (
    <GeneratedAnswer
      key={createSourcesKey(sources)}
      question={question}
      sources={sources}
      onCancel={onCancel}
    />
  );
}
