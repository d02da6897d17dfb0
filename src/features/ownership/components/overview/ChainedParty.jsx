import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Button } from '../../../../components';
import { useStyles } from '../../../../theme';
import { PartyRow } from '../PartyRow';
import { createStyles } from './ChainedParty.styles';
import { OwnershipChain } from './OwnershipChain';

const INITIAL_CHAIN_COUNT = 2;

/** A controller or owner above the chains through which it holds the company. */
export function ChainedParty({
  party,
  details,
  chains,
  hasMoreChains = false,
}) {
  const { t } = useTranslation('ownership');
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleChains = isExpanded
    ? chains
    : chains.slice(0, INITIAL_CHAIN_COUNT);
  const hiddenCount = chains.length - visibleChains.length;
  return (
    <View style={styles.container}>
      <PartyRow party={party} details={details} style={styles.party} />
      {visibleChains.map((chain, index) => (
        <OwnershipChain key={index} chain={chain} />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={t('chain.showMore', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {hasMoreChains && hiddenCount === 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('chain.truncated')}
        </AppText>
      )}
    </View>
  );
}
