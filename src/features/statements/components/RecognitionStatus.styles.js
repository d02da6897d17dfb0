export const createStyles = ({ spacing }) => ({
  // Keeps the files directly below the message.
  status: { flexGrow: 0, paddingTop: 2 * spacing.xl },
});
