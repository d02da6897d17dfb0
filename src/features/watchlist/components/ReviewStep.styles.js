export const createStyles = ({ spacing }) => ({
  content: { padding: spacing.lg },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  heading: { marginTop: spacing.sm, marginBottom: spacing.sm },
  notice: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
