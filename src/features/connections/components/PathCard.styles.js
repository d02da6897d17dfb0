import { TILE_SIZE } from './PartySummary.styles';

export const createStyles = ({ colors, radii, spacing, tones }) => ({
  title: { marginBottom: spacing.sm },
  link: { flexDirection: 'row', gap: spacing.md, minHeight: 48 },
  rail: { width: TILE_SIZE, alignItems: 'center' },
  line: {
    flex: 1,
    width: 1.5,
    marginVertical: 2,
    backgroundColor: colors.borderControl,
  },
  upperEnd: { position: 'absolute', top: -5 },
  lowerEnd: { position: 'absolute', bottom: -5 },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  role: {
    overflow: 'hidden',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.input,
    backgroundColor: tones.info.fill,
  },
});
