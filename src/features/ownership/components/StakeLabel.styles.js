export const createStyles = ({ radii, tones }) => ({
  label: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.chip,
    backgroundColor: tones.info.fill,
  },
});
