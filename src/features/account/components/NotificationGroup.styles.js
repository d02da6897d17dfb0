export const createStyles = ({ colors, spacing }) => ({
  header: { flexDirection: 'row' },
  disclosure: { flex: 1 },
  separator: {
    width: 1,
    marginVertical: spacing.card,
    backgroundColor: colors.borderDefault,
  },
  switch: { justifyContent: 'center', paddingHorizontal: spacing.card },
  disabled: { opacity: 0.55 },
});
