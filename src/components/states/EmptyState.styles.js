export const createStyles = ({ radii, spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.xl,
  },
  ring: {
    padding: spacing.sm,
    marginBottom: spacing.sm,
    borderWidth: 1.5,
    borderRadius: radii.pill,
  },
  circle: {
    width: 70,
    height: 70,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
