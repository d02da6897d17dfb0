export const createStyles = ({ colors, radii, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 24,
    paddingVertical: 1,
  },
  stacked: { flex: 1, gap: 3, paddingVertical: 3 },
  inline: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  inlineLabel: { width: '54%' },
  inlineGraphic: { flex: 1 },
  graphic: { alignItems: 'flex-start', gap: spacing.xs },
  track: {
    alignSelf: 'stretch',
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.backgroundInset,
  },
  bar: { height: '100%', borderRadius: radii.pill },
  number: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
