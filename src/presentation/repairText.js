import { isDiskFullError } from "./describeWriteError";
import { formatCount } from "./formatCount";

const REPORTED_TABLES = [
  { table: "notes", icon: "file-text", title: "Notes" },
  { table: "items", icon: "check-square", title: "Tasks and events" },
  { table: "canvases", icon: "layout", title: "Canvases" },
  { table: "canvasNodes", icon: "square", title: "Ideas on canvases" },
  { table: "canvasLinks", icon: "link", title: "Links between ideas" },
];

function describeCounts({ recoveredCount, lostCount }) {
  const recovered = `${recoveredCount.toLocaleString("en")} recovered`;
  if (lostCount === null) return `${recovered} · some may be missing`;
  if (lostCount === 0) return `${recovered} · none missing`;
  return `${recovered} · ${lostCount.toLocaleString("en")} couldn’t be read`;
}

export function listReportRows({ counts }) {
  return REPORTED_TABLES.filter(
    ({ table }) =>
      table === "notes" ||
      counts[table].recoveredCount > 0 ||
      counts[table].lostCount !== 0,
  ).map((row) => ({ ...row, detail: describeCounts(counts[row.table]) }));
}

export function describeReport({ counts, fragmentCount, areSettingsLost }) {
  const hasLoss = Object.values(counts).some(
    ({ lostCount }) => lostCount !== 0,
  );
  return [
    hasLoss
      ? "Everything that could be read is back. If you use sync, it will fetch what it has of the rest. Importing a backup can too."
      : "All your notes, tasks and canvases are back.",
    fragmentCount > 0 &&
      `The readable part of ${formatCount(fragmentCount, "damaged note")} is in your Library.`,
    areSettingsLost &&
      "Your settings couldn’t be read, so sync is off until you turn it on again.",
  ]
    .filter(Boolean)
    .join(" ");
}

export function describeRepairError(error) {
  return isDiskFullError(error)
    ? "Repair needs more free storage on this phone. Nothing has been lost. Free some space, then tap Repair again."
    : "Repair didn’t finish. Nothing has been lost. Restart this phone, then tap Repair again.";
}
