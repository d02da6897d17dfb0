export const createStyles = ({ spacing }) => ({
  card: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  action: { marginTop: spacing.sm },
});
