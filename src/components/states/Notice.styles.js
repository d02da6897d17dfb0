export const createStyles = ({ radii, spacing }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.card,
    paddingVertical: 10,
    borderRadius: radii.input,
  },
  texts: { flex: 1, alignItems: 'flex-start', gap: 1 },
});
