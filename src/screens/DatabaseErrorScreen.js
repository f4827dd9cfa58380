import FailureView from "../components/feedback/FailureView";
import { NewerSchemaError } from "../database/initializeDatabase";

const NEWER_SCHEMA_TEXT = {
  title: "Lowtide needs an update",
  message:
    "Your notes were saved by a newer version of Lowtide. They haven’t been touched. Update the app to open them.",
};

const OPEN_FAILURE_TEXT = {
  title: "Your notes didn’t open",
  message:
    "Nothing has been deleted or changed. Check that this phone has some free storage, or restart it, then try again. Keep Lowtide installed, because removing it removes your notes.",
};

export default function DatabaseErrorScreen({
  error,
  hasRetryFailed,
  onRetry,
}) {
  const text =
    error instanceof NewerSchemaError ? NEWER_SCHEMA_TEXT : OPEN_FAILURE_TEXT;
  return (
    <FailureView {...text} hasRetryFailed={hasRetryFailed} onRetry={onRetry} />
  );
}
