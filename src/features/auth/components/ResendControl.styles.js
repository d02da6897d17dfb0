export const createStyles = ({ sizes }) => ({
  countdown: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
  },
  time: { fontVariant: ['tabular-nums'] },
});
