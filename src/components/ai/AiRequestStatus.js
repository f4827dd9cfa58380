import { AI_FAILURE_MESSAGE } from "../../hooks/ai/useAiRequest";
import Button from "../common/Button";
import Banner from "../feedback/Banner";
import ProgressCard from "../feedback/ProgressCard";

/** The waiting and failed states of a `useAiRequest` result. */
export default function AiRequestStatus({ request, waitingMessage, onCancel }) {
  if (request.status === "failed") {
    return (
      <Banner
        message={AI_FAILURE_MESSAGE}
        action={{ label: "Try again", onPress: request.retry }}
      />
    );
  }
  return (
    <>
      <ProgressCard message={waitingMessage} detail="Stays on this phone" />
      <Button label="Cancel" variant="secondary" onPress={onCancel} />
    </>
  );
}
