import Play from 'lucide-react-native/icons/play';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button, Card, Divider, Tag } from '../../../../components';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useStyles } from '../../../../theme';
import { useFormatters } from '../../../../utils';
import { createStyles } from './LiveSessionCard.styles';
import { ReminderSwitch } from './ReminderSwitch';

function SessionAction({ session, onWatch }) {
  const { t } = useTranslation('learning');
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const isLive = session.state === 'live';

  if (session.watchUrl) {
    return (
      <Button
        compact
        variant={isLive ? 'primary' : 'secondary'}
        icon={Play}
        label={t(isLive ? 'live.watch' : 'live.watchReplay')}
        disabled={!isOnline}
        onPress={onWatch}
        style={styles.action}
      />
    );
  }
  return (
    <View style={styles.action}>
      <Divider />
      {session.acceptsReminders ? (
        <ReminderSwitch session={session} disabled={!isOnline} />
      ) : (
        <AppText
          variant="bodySmall"
          color="textSecondary"
          style={styles.action}
        >
          {t(`live.unavailable.${session.state}`)}
        </AppText>
      )}
    </View>
  );
}

export function LiveSessionCard({ session, onWatch }) {
  const { t } = useTranslation('learning');
  const styles = useStyles(createStyles);
  const { formatRelativeDateTime } = useFormatters();
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {session.state === 'live' && (
          <Tag tone="high" icon={Radio} label={t('live.onAir')} />
        )}
        <AppText
          variant="label"
          weight="semibold"
          color={session.state === 'scheduled' ? 'textBrand' : 'textSecondary'}
        >
          {formatRelativeDateTime(session.startsAt)}
        </AppText>
      </View>
      <AppText variant="heading">{session.title}</AppText>
      <AppText variant="bodySmall" color="textSecondary">
        {t('live.speaker', { name: session.speaker })}
      </AppText>
      <SessionAction session={session} onWatch={onWatch} />
    </Card>
  );
}
