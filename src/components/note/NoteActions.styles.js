export function createStyles({ space, shouldStack }) {
  return {
    container: { gap: space.sm, paddingTop: shouldStack ? space.lg : space.xs },
    deleteButton: { alignSelf: "center", paddingHorizontal: space.xl },
  };
}
