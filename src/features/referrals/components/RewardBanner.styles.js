export const createStyles = ({ radii, spacing, tones }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.input,
    backgroundColor: tones.brand.fill,
  },
  title: { flexGrow: 1 },
});
