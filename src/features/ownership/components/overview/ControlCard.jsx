import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  Card,
  Divider,
  Notice,
  SectionTitle,
  Tag,
} from '../../../../components';
import { useStyles } from '../../../../theme';
import { formatPercent } from '../../../../utils';
import { ChainedParty } from './ChainedParty';
import { createStyles } from './ControlCard.styles';
import { TracedShare } from './TracedShare';

function formatRatio(t, key, ratio) {
  return ratio !== null && t(`control.${key}`, { ratio: formatPercent(ratio) });
}

function Heading({ title, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="label" color="textSecondary">
        {title}
      </AppText>
      {children}
    </View>
  );
}

function Controller({ controller, undeterminedText }) {
  const { t } = useTranslation('ownership');
  const { chains, isIncomplete, party, state, totalShareRatio, votingRatio } =
    controller;
  const isDetermined = state !== 'not_determined';
  const details = isDetermined
    ? [
        formatRatio(t, 'votingRatio', votingRatio),
        formatRatio(t, 'totalRatio', totalShareRatio),
      ]
    : [
        t('control.largestHolder'),
        formatRatio(t, 'ratio', totalShareRatio ?? votingRatio),
      ];
  return (
    <View testID="controller">
      <Heading title={t('control.controller')}>
        {state === 'suspected' && (
          <Tag label={t('control.suspected')} tone="medium" />
        )}
        {isIncomplete && <Tag label={t('control.incomplete')} tone="medium" />}
      </Heading>
      {!isDetermined && (
        <AppText variant="subheading">{undeterminedText}</AppText>
      )}
      {party && (
        <ChainedParty party={party} details={details} chains={chains} />
      )}
      {[
        state === 'suspected' && 'suspectedNote',
        isIncomplete && 'incompleteNote',
      ]
        .filter(Boolean)
        .map(key => (
          <AppText key={key} variant="caption" color="textSecondary">
            {t(`control.${key}`)}
          </AppText>
        ))}
    </View>
  );
}

/** An owner who is also the controller starts without the chains shown above. */
function BeneficialOwners({ owners, controllerId, undeterminedText }) {
  const { t } = useTranslation('ownership');
  return (
    <View testID="beneficial-owners">
      <Heading title={t('control.owners')} />
      {owners.length === 0 && (
        <AppText variant="subheading">{undeterminedText}</AppText>
      )}
      {owners.map(
        ({ basis, chains, hasMoreChains, party, totalShareRatio }) => (
          <ChainedParty
            key={party.id}
            party={party}
            details={[
              formatRatio(t, 'totalRatio', totalShareRatio),
              t(`control.bases.${basis}`),
            ]}
            chains={chains}
            hasMoreChains={hasMoreChains}
            initialChainCount={party.id === controllerId ? 0 : undefined}
          />
        ),
      )}
    </View>
  );
}

export function ControlCard({ ownership }) {
  const { t } = useTranslation('ownership');
  const styles = useStyles(createStyles);
  const { beneficialOwners, controller, coverage, neighborhood, warnings } =
    ownership;
  const isUnchecked = coverage.length === 0 && neighborhood.holderCount === 0;
  const undeterminedText = t(
    isUnchecked ? 'common:notChecked' : 'control.notDetermined',
  );
  return (
    <Card style={styles.card}>
      <SectionTitle
        title={t('control.title')}
        action={
          !isUnchecked && <Tag label={t('control.inferred')} tone="brand" />
        }
      />
      {warnings.map(warning => (
        <Notice
          key={warning}
          tone="medium"
          icon={TriangleAlert}
          message={t(`warnings.${warning}`)}
        />
      ))}
      <Controller controller={controller} undeterminedText={undeterminedText} />
      <Divider />
      <BeneficialOwners
        owners={beneficialOwners}
        controllerId={controller.party?.id}
        undeterminedText={undeterminedText}
      />
      {!isUnchecked && (
        <>
          <Divider />
          <TracedShare
            tracedRatio={ownership.tracedRatio}
            untracedRatio={ownership.untracedRatio}
          />
          <AppText variant="caption" color="textSecondary">
            {t('control.method')}
          </AppText>
        </>
      )}
    </Card>
  );
}
