export const createStyles = ({ spacing }) => ({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titleAndTags: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
  title: { width: '100%' },
});
