export const createStyles = ({ colors }) => ({
  preview: { gap: 6, paddingHorizontal: 10 },
  coverage: { paddingHorizontal: 4, paddingTop: 2, paddingBottom: 10 },
  viewAll: {
    justifyContent: 'center',
    marginTop: -6,
    borderTopWidth: 1,
    borderTopColor: colors.borderDefault,
  },
});
