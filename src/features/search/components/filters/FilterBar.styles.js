export const createStyles = ({ spacing }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    marginTop: -spacing.xs,
    paddingBottom: spacing.xs,
  },
});
