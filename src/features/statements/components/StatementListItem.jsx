import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { CompanyHeading, SwipeableCard, Tag } from '../../../components';
import { useFormatters } from '../../../utils';
import { describePeriod } from '../utils/periods';

const STATE_TONES = {
  uploaded: 'info',
  recognising: 'info',
  review: 'medium',
  analysed: 'brand',
  failed: 'high',
};

export function StatementListItem({ statement, onOpen, onDelete }) {
  const { t } = useTranslation('statements');
  const { formatRelativeDateTime } = useFormatters();
  const period = statement.period && describePeriod(statement.period, t);
  const state = t(`states.${statement.state}`);
  const caption = `${t(`origins.${statement.source}`)} · ${formatRelativeDateTime(statement.updatedAt)}`;
  return (
    <SwipeableCard
      accessibilityLabel={[statement.companyName, period, state, caption]
        .filter(Boolean)
        .join(', ')}
      action={{
        label: t('common:actions.delete'),
        icon: Trash,
        onPress: () => onDelete(statement),
      }}
      onPress={() => onOpen(statement)}
    >
      <CompanyHeading
        name={statement.companyName}
        creditCode={statement.companyCode}
        caption={caption}
      >
        {period && <Tag label={period} tone="neutral" />}
        <Tag label={state} tone={STATE_TONES[statement.state]} />
      </CompanyHeading>
    </SwipeableCard>
  );
}
