import {
  describeImportResult,
  listSummaryRows,
} from "../../presentation/backupText";
import { listExcludedRows } from "../../presentation/importText";
import Button from "../common/Button";
import EmptyState from "../feedback/EmptyState";
import ImportStep from "./ImportStep";
import InfoSection from "./InfoSection";

/** A finished import, or a file that would change nothing. */
export default function ImportResult({ source, summary, onDone }) {
  return (
    <ImportStep actions={<Button label="Done" onPress={onDone} />}>
      <EmptyState {...describeImportResult(summary, source)} />
      <InfoSection rows={listSummaryRows(summary, true)} />
      {source.overview && (
        <InfoSection
          title="Not imported"
          rows={listExcludedRows(source.overview, null)}
        />
      )}
    </ImportStep>
  );
}
