export function createStyles() {
  return { line: { alignSelf: "flex-start" } };
}
