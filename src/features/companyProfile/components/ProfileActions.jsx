import { useNavigation } from '@react-navigation/native';
import FilePlus from 'lucide-react-native/icons/file-plus';
import { useTranslation } from 'react-i18next';

import { BottomActionBar, Button } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { MonitorButton } from '../../monitoring';

export function ProfileActions({ creditCode, isCached }) {
  const { t } = useTranslation('companies');
  const navigation = useNavigation();
  const noteKey = useIsOnline()
    ? 'profile.generateUnavailable'
    : 'profile.generateOffline';
  return (
    <BottomActionBar note={isCached ? t(noteKey) : undefined}>
      <MonitorButton creditCode={creditCode} />
      <Button
        label={t('profile.generateReport')}
        icon={FilePlus}
        disabled={isCached}
        onPress={() => navigation.navigate('ReportBuilder', { creditCode })}
      />
    </BottomActionBar>
  );
}
