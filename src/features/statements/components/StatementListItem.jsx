import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Loader from 'lucide-react-native/icons/loader';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { CompanyHeading, SwipeableCard, Tag } from '../../../components';
import { useFormatters } from '../../../utils';
import { describePeriod } from '../utils/periods';

const STATE_TAG_PROPS = {
  uploaded: { tone: 'neutral', icon: Clock },
  recognising: { tone: 'neutral', icon: Loader },
  review: { tone: 'medium', icon: Pencil },
  analysed: { tone: 'info', icon: ChartColumn },
  failed: { tone: 'high', icon: CircleX },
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
        <Tag label={state} {...STATE_TAG_PROPS[statement.state]} />
      </CompanyHeading>
    </SwipeableCard>
  );
}
