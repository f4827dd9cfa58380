import { listSummaryRows } from "../../presentation/backupText";
import Group from "../common/Group";
import InfoRow from "../settings/InfoRow";

/** What an import will do, or has done when `isFinished`. */
export default function ImportSummary({ summary, isFinished = false }) {
  return (
    <Group>
      {listSummaryRows(summary, isFinished).map(({ action, ...row }) => (
        <InfoRow key={action} {...row} />
      ))}
    </Group>
  );
}
