import FileText from 'lucide-react-native/icons/file-text';
import Search from 'lucide-react-native/icons/search';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../../components';

const FEATURES = [
  { key: 'search', icon: Search },
  { key: 'risk', icon: ShieldAlert },
  { key: 'report', icon: FileText },
];

export function ProductSummary({ style }) {
  const { t } = useTranslation('auth');
  return (
    <ListGroup style={style}>
      {FEATURES.map(({ key, icon }) => (
        <ListRow
          key={key}
          icon={icon}
          tone="brand"
          title={t(`features.${key}.title`)}
          subtitle={t(`features.${key}.subtitle`)}
        />
      ))}
    </ListGroup>
  );
}
