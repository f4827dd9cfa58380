export const createStyles = ({ space }) => ({
  question: { gap: space.sm },
});
