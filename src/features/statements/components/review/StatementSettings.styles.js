export const createStyles = ({ colors, spacing, tones }) => ({
  // The gaps show the background as dividers, also when a cell wraps.
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    backgroundColor: colors.borderDefault,
  },
  setting: {
    flexGrow: 1,
    gap: 2,
    backgroundColor: colors.backgroundCard,
    paddingVertical: 10,
    paddingHorizontal: 10,
  },
  missing: { backgroundColor: tones.medium.fill },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
