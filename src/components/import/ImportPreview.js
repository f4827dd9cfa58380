import { toDateKey } from "../../domain/dates";
import { listSummaryRows } from "../../presentation/backupText";
import {
  describeImportScope,
  describeOverview,
  getImportLabel,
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
  const importLabel = overview ? getImportLabel(summary) : "Import";
  const stepProps = {
    notice: errorMessage && { message: errorMessage },
    actions: (
      <>
        <Button
          label={errorMessage ? "Try again" : importLabel}
          onPress={onConfirm}
        />
        <Button label="Cancel" variant="subtleLink" onPress={onCancel} />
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
  return (
    <ImportStep
      {...stepProps}
      title={describeOverview(overview)}
      message={describeImportScope(overview, formatInstant)}
    >
      <InfoSection rows={listIncludedRows(overview)} />
      <InfoSection
        title="Not imported"
        rows={listExcludedRows(overview, summary)}
      />
    </ImportStep>
  );
}
