import ChartColumn from 'lucide-react-native/icons/chart-column';
import Percent from 'lucide-react-native/icons/percent';
import Table from 'lucide-react-native/icons/table';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { DetailCard, ListRow } from '../../../components';

const SECTION_ICONS = {
  ratios: Percent,
  warnings: TriangleAlert,
  trend: ChartColumn,
  items: Table,
};

export function FinancialContents() {
  const { t } = useTranslation('reports');
  return (
    <DetailCard title={t('financial.contents')}>
      {Object.entries(SECTION_ICONS).map(([section, icon]) => (
        <ListRow
          key={section}
          icon={icon}
          tone="info"
          title={t(`financial.sections.${section}`)}
        />
      ))}
    </DetailCard>
  );
}
