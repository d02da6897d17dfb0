export const createStyles = ({ spacing }) => ({
  back: {
    alignSelf: 'flex-start',
    marginTop: -spacing.md,
    paddingHorizontal: 0,
  },
  actions: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  secondaryAction: { flex: 2 },
  mainAction: { flex: 3 },
});
