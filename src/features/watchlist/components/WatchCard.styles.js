export const createStyles = ({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: { alignSelf: 'flex-start' },
  details: { flex: 1, gap: spacing.xs },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
});
