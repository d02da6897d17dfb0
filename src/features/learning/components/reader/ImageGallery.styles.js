export const createStyles = ({ spacing }) => ({
  container: { flex: 1 },
  pages: { flex: 1, overflow: 'hidden' },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  status: { flex: 1, alignItems: 'center' },
});
