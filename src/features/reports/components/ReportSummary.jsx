import { useTranslation } from 'react-i18next';

import { AppText, Card, SectionTitle } from '../../../components';
import { useFormatters } from '../../../utils';

export function ReportSummary({ snapshot }) {
  const { t } = useTranslation('reports');
  const { getLabel } = useFormatters();
  return (
    <Card>
      <SectionTitle title={t('summary.title')} />
      <AppText selectable variant="bodySmall">
        {getLabel(snapshot.summary)}
      </AppText>
    </Card>
  );
}
