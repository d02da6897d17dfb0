import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScreenHeader } from '../../../components';

export function LearningScreen() {
  const { t } = useTranslation('learning');
  return (
    <Screen header={<ScreenHeader title={t('title')} variant="plain" large />}>
      <EmptyState
        icon={GraduationCap}
        title={t('empty.title')}
        message={t('empty.message')}
      />
    </Screen>
  );
}
