export const createStyles = ({ spacing }) => ({
  field: { gap: spacing.xs },
  error: { marginTop: spacing.xs },
  timing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
