export const RADIUS = 60;
export const INNER_RADIUS = 43;

export const createStyles = () => ({
  donut: { alignItems: 'center', justifyContent: 'center' },
  chart: { pointerEvents: 'none' },
  center: {
    position: 'absolute',
    alignItems: 'center',
    width: INNER_RADIUS * 2 - 4,
  },
});
