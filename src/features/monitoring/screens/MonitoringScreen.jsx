import Radar from 'lucide-react-native/icons/radar';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScreenHeader } from '../../../components';
import { openSearch } from '../../../navigation/actions';

export function MonitoringScreen({ navigation }) {
  const { t } = useTranslation('monitoring');
  return (
    <Screen header={<ScreenHeader title={t('title')} variant="plain" large />}>
      <EmptyState
        icon={Radar}
        title={t('empty.title')}
        message={t('empty.message')}
        actionLabel={t('empty.action')}
        onAction={() => openSearch(navigation)}
      />
    </Screen>
  );
}
