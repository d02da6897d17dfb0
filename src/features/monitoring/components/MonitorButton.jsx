import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useStyles } from '../../../theme';
import { useWatchActions } from '../hooks/useWatchActions';
import { useWatchList } from '../hooks/useWatchList';
import { createStyles } from './MonitorButton.styles';

/** Offers Monitor when the watch list failed to load: watching is idempotent. */
export function MonitorButton({ creditCode }) {
  const { t } = useTranslation('monitoring');
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const { data, isLoading } = useWatchList();
  const { watchCompany, unwatchCompany, isPending } = useWatchActions();
  const isWatched = data?.items.some(watch => watch.companyCode === creditCode);
  const toggleWatch = isWatched ? unwatchCompany : watchCompany;
  return (
    <Button
      variant="secondary"
      label={t(isWatched ? 'unwatch.action' : 'watch.action')}
      icon={isWatched ? BellOff : Bell}
      disabled={!isOnline}
      loading={isLoading || isPending}
      onPress={() => toggleWatch(creditCode)}
      style={styles.button}
    />
  );
}
