import { HERO_OVERLAP } from '../components/HomeHero.styles';

export const createStyles = ({ spacing }) => ({
  content: { paddingTop: spacing.sm },
  overlappingStrip: { marginTop: -HERO_OVERLAP, marginHorizontal: spacing.lg },
  card: { marginTop: spacing.xs },
});
