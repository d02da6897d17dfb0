export const createStyles = ({ radii, spacing }) => ({
  figure: { gap: spacing.sm, marginVertical: spacing.sm },
  image: { width: '100%', borderRadius: radii.input },
});
