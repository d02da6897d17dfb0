export const createStyles = ({ colors, spacing, tones }) => ({
  strip: { flexDirection: 'row' },
  setting: {
    flexGrow: 1,
    flexShrink: 1,
    gap: 2,
    paddingVertical: 10,
    paddingHorizontal: spacing.card,
  },
  divided: { borderLeftWidth: 1, borderColor: colors.borderDefault },
  missing: { backgroundColor: tones.medium.fill },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
