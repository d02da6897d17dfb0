export const createStyles = ({ colors, radii, spacing }) => ({
  content: {
    gap: 2,
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 24,
  },
  label: { width: '39%' },
  graphic: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  track: {
    alignSelf: 'stretch',
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.backgroundInset,
  },
  bar: { height: '100%', borderRadius: radii.pill },
  formula: { minWidth: 46, fontVariant: ['tabular-nums'] },
  points: { minWidth: 28, fontVariant: ['tabular-nums'] },
  divider: { marginVertical: 6 },
});
