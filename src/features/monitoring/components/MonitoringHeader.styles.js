export const createStyles = ({ colors, spacing }) => ({
  header: {
    backgroundColor: colors.backgroundCard,
    borderBottomWidth: 1,
    borderBottomColor: colors.borderDefault,
  },
  status: { marginTop: -spacing.sm, paddingHorizontal: spacing.lg },
});
