export const createStyles = ({ colors, radii, spacing }) => ({
  frame: {
    padding: 2,
    borderRadius: radii.input + 3,
    borderWidth: 1,
    borderColor: colors.brandFill,
    backgroundColor: colors.brandSubtle,
  },
  label: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
