/** The log as text for a bug report. `device` names the app's version and the system. */
export function formatErrorLog(entries, device) {
  const lines = entries.map(
    ({ occurredAt, step, codes, count }) =>
      `${new Date(occurredAt).toISOString()} ${step}: ${codes} (${count}×)`,
  );
  return [device, ...lines].join("\n");
}
