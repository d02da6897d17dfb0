export const createStyles = ({ spacing }) => ({
  content: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
    gap: spacing.lg,
  },
  heading: { gap: spacing.sm, marginBottom: spacing.sm },
  logo: { marginRight: spacing.md },
});
