import { toDateKey } from "../../domain/dates";
import { listSummaryRows } from "../../presentation/backupText";
import { formatCount } from "../../presentation/formatCount";
import {
  describeOverview,
  listExcludedRows,
  listIncludedRows,
} from "../../presentation/importText";
import { useDateFormat, useToday } from "../../stores/clockStore";
import Button from "../common/Button";
import ImportStep from "./ImportStep";
import InfoSection from "./InfoSection";

/** `source` is a result of `readImport`. `errorMessage` is set after an import that stopped partway. */
export default function ImportPreview({
  source: { exportedAt, overview },
  summary,
  errorMessage,
  onConfirm,
  onCancel,
}) {
  const { formatDate } = useDateFormat();
  const today = useToday();
  const formatInstant = (instant) => formatDate(toDateKey(instant), today);
  const importLabel = overview
    ? `Import ${formatCount(summary.add.note, "note")}`
    : "Import";
  const stepProps = {
    notice: errorMessage && { message: errorMessage },
    actions: (
      <>
        <Button
          label={errorMessage ? "Try again" : importLabel}
          onPress={onConfirm}
        />
        <Button label="Cancel" variant="secondary" onPress={onCancel} />
      </>
    ),
  };

  if (!overview) {
    return (
      <ImportStep
        {...stepProps}
        title={`Backup from ${formatInstant(exportedAt)}`}
        message="It will join what is already here."
      >
        <InfoSection rows={listSummaryRows(summary, false)} />
      </ImportStep>
    );
  }
  const dates = new Set(
    [overview.firstCreatedAt, overview.lastCreatedAt].map(formatInstant),
  );
  return (
    <ImportStep
      {...stepProps}
      title={describeOverview(overview)}
      message={`From ${[...dates].join(" to ")}. Your own notes stay as they are.`}
    >
      <InfoSection rows={listIncludedRows(overview)} />
      <InfoSection
        title="Not imported"
        rows={listExcludedRows(overview, summary)}
      />
    </ImportStep>
  );
}
