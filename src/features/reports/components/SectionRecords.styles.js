import { createStyles as createCardRowStyles } from '../../companies/components/dimensions/DimensionList.styles';

export const createStyles = theme => ({
  ...createCardRowStyles(theme),
  content: { padding: theme.spacing.lg },
  header: { gap: theme.spacing.sm, paddingBottom: theme.spacing.sm },
  record: { paddingHorizontal: 10, paddingBottom: 6 },
  footer: {
    gap: theme.spacing.xs,
    paddingHorizontal: theme.spacing.card,
    paddingTop: 2,
    paddingBottom: 10,
  },
});
