import RouteOff from 'lucide-react-native/icons/route-off';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  Card,
  EmptyState,
  Notice,
  SectionTitle,
} from '../../../components';
import { useStyles } from '../../../theme';
import { createStyles } from './ConnectionResult.styles';
import { PartySummary } from './PartySummary';
import { PathCard } from './PathCard';

function Paths({ connection: { paths, hasMorePaths, isLimitReached } }) {
  const { t } = useTranslation('connections');
  const count = paths.length;
  return (
    <>
      <SectionTitle
        title={t('connection.stepCount', { count: paths[0].links.length })}
        caption={t(
          hasMorePaths ? 'connection.partialPathCount' : 'connection.pathCount',
          { count },
        )}
      />
      {isLimitReached && (
        <Notice tone="medium" message={t('connection.limited.paths')} />
      )}
      {paths.map((path, index) => (
        <PathCard
          key={path.parties.map(({ id }) => id).join()}
          path={path}
          title={
            count > 1 ? t('connection.path', { number: index + 1 }) : undefined
          }
        />
      ))}
    </>
  );
}

export function ConnectionResult({ connection }) {
  const { t } = useTranslation('connections');
  const styles = useStyles(createStyles);
  const { paths, skippedParties, isLimitReached, maxStepCount } = connection;
  const emptyKey = isLimitReached ? 'connection.limited' : 'connection.empty';

  return (
    <>
      {paths.length > 0 ? (
        <Paths connection={connection} />
      ) : (
        <EmptyState
          icon={isLimitReached ? ScanSearch : RouteOff}
          tone={isLimitReached ? 'medium' : 'neutral'}
          title={t(`${emptyKey}.title`, { maxStepCount })}
          message={t(`${emptyKey}.message`)}
        />
      )}
      {skippedParties.length > 0 && (
        <>
          <SectionTitle title={t('connection.skipped.title')} />
          <Card style={styles.skippedParties}>
            <AppText variant="bodySmall" color="textSecondary">
              {t('connection.skipped.message')}
            </AppText>
            {skippedParties.map(party => (
              <PartySummary key={party.id} party={party} />
            ))}
            {connection.hasMoreSkippedParties && (
              <AppText variant="bodySmall" color="textSecondary">
                {t('connection.skipped.more')}
              </AppText>
            )}
          </Card>
        </>
      )}
      <AppText variant="caption" color="textSecondary" style={styles.method}>
        {t('connection.method', { maxStepCount })}
      </AppText>
    </>
  );
}
