export const createStyles = ({ sizes, spacing }) => ({
  // The negative margin keeps the full touch target in a row as high as a tag.
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
  },
  code: { flexShrink: 1 },
});
