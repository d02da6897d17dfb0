export const createStyles = ({ radii }) => ({
  hero: { overflow: 'hidden' },
  rounded: {
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  rings: { position: 'absolute', top: 0, right: 0, pointerEvents: 'none' },
});
