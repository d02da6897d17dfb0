export const createStyles = ({ spacing }) => ({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
  banner: { marginTop: spacing.md },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: 10,
  },
  notice: { marginBottom: spacing.sm },
  count: { flex: 1 },
});
