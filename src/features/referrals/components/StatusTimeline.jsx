import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Card } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { useFormatters } from '../../../utils';
import { getUpcomingStatuses, STATUS_TONES } from '../utils/statuses';
import { createStyles } from './StatusTimeline.styles';

function ReachedMarker({ status, tone }) {
  const styles = useStyles(createStyles);
  const { fill, text } = useTheme().tones[tone];
  const Icon = status === 'closed_declined' ? X : Check;
  return (
    <View style={[styles.marker, { backgroundColor: fill, borderColor: text }]}>
      <Icon size={12} strokeWidth={3} color={text} />
    </View>
  );
}

/** The recorded status changes, then the statuses that an open referral can still reach. */
export function StatusTimeline({ referral }) {
  const { t } = useTranslation('referrals');
  const styles = useStyles(createStyles);
  const { formatDateTime } = useFormatters();
  const steps = [
    ...referral.timeline,
    ...getUpcomingStatuses(referral).map(status => ({ status })),
  ];

  function renderStep({ status, changedAt }, index) {
    const title = t(`statuses.${status}`);
    const time = changedAt && formatDateTime(changedAt);
    const isCurrent = index === referral.timeline.length - 1;
    const note = isCurrent && t(`statusNotes.${status}`);
    const isLast = index === steps.length - 1;
    return (
      <View
        key={index}
        accessible
        accessibilityLabel={[title, time ?? t('detail.upcoming'), note]
          .filter(Boolean)
          .join(', ')}
        style={styles.step}
      >
        <View style={styles.rail}>
          {time ? (
            <ReachedMarker
              status={status}
              tone={STATUS_TONES[referral.status]}
            />
          ) : (
            <View style={styles.marker} />
          )}
          {!isLast && <View style={styles.connector} />}
        </View>
        <View style={[styles.texts, !isLast && styles.spacedTexts]}>
          <View style={styles.titleRow}>
            <AppText
              variant={isCurrent ? 'bodyStrong' : 'body'}
              color={time ? 'textPrimary' : 'textSecondary'}
            >
              {title}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {time}
            </AppText>
          </View>
          {note && (
            <AppText variant="bodySmall" color="textSecondary">
              {note}
            </AppText>
          )}
        </View>
      </View>
    );
  }

  return <Card>{steps.map(renderStep)}</Card>;
}
