export const createStyles = ({ colors, radii, spacing }) => ({
  content: {
    gap: 2,
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 24,
    paddingVertical: 1,
  },
  label: { width: '39%', flexShrink: 1 },
  graphic: { flex: 1, minWidth: 86, alignItems: 'flex-start', gap: spacing.xs },
  track: {
    alignSelf: 'stretch',
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.backgroundInset,
  },
  bar: { height: '100%', borderRadius: radii.pill },
  formula: { minWidth: 42, fontVariant: ['tabular-nums'] },
  points: { minWidth: 24, fontVariant: ['tabular-nums'] },
  divider: { marginVertical: 6 },
});
