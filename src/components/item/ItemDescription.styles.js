export function createStyles() {
  return {
    details: { flexDirection: "row", gap: 6 },
    description: { flex: 1 },
  };
}
