import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Button, SectionTitle } from '../../../../components';
import { spacing, useStyles } from '../../../../theme';
import { describeNode } from '../../labels';
import { getPartyCaption } from '../../parties';
import { PartyRow } from '../PartyRow';
import { createStyles } from './NodePanel.styles';
import { SectionToggles } from './SectionToggles';

function PartyActions({ node, expansion }) {
  const { t } = useTranslation('ownership');
  const styles = useStyles(createStyles);
  const { party, position } = node;
  const caption = getPartyCaption(party, t, position);
  return (
    <>
      <PartyRow
        testID="selected-party"
        party={party}
        details={[!caption.tone && caption.text, party.creditCode]}
        style={styles.party}
      />
      {party.kind === 'company' && (
        <SectionToggles
          party={party}
          getSectionControl={expansion.getSectionControl}
        />
      )}
      {party.kind === 'organization' && (
        <AppText variant="caption" color="textSecondary">
          {t('graph.outsideRegistry')}
        </AppText>
      )}
    </>
  );
}

function GroupActions({ node, expansion, onOpenList }) {
  const { t } = useTranslation('ownership');
  const styles = useStyles(createStyles);
  return (
    <>
      <SectionTitle title={describeNode(node, t).title} />
      <View style={styles.buttons}>
        {node.hasMore && (
          <Button
            compact
            variant="secondary"
            label={t('graph.showMore')}
            onPress={() => expansion.showMore(node.id)}
            style={styles.button}
          />
        )}
        <Button
          compact
          label={t('graph.showList')}
          onPress={onOpenList}
          style={styles.button}
        />
      </View>
    </>
  );
}

/** The actions of the selected `node`, or a hint when it is undefined. */
export function NodePanel({ node, expansion, onOpenList }) {
  const { t } = useTranslation('ownership');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}>
      {node?.party && <PartyActions node={node} expansion={expansion} />}
      {node?.group && (
        <GroupActions
          node={node}
          expansion={expansion}
          onOpenList={onOpenList}
        />
      )}
      {!node && (
        <AppText variant="bodySmall" color="textSecondary" align="center">
          {t('graph.hint')}
        </AppText>
      )}
    </View>
  );
}
