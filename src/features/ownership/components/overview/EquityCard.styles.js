export const createStyles = ({ spacing }) => ({
  card: { gap: spacing.sm, paddingTop: spacing.sm },
  chart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
  },
});
