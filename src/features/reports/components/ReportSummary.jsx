import { useTranslation } from 'react-i18next';

import { DetailCard } from '../../../components';
import { useFormatters } from '../../../utils';
import { CardParagraph } from './CardParagraph';

export function ReportSummary({ snapshot: { summary, generatedAt } }) {
  const { t } = useTranslation('reports');
  const { formatDateTime, getLabel } = useFormatters();
  return (
    <DetailCard
      title={t('summary.title')}
      caption={formatDateTime(generatedAt)}
    >
      <CardParagraph text={getLabel(summary)} />
    </DetailCard>
  );
}
