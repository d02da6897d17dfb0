import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Button, Card } from '../../../../components';
import { spacing, useStyles } from '../../../../theme';
import { getRelationLabel } from '../../labels';
import { PartyRow } from '../PartyRow';
import { createStyles } from './GraphList.styles';
import { SectionToggles } from './SectionToggles';

function SectionFooter({ list }) {
  const { center, relations, section, unlistedCount } = list;
  const { t } = useTranslation('ownership');
  const navigation = useNavigation();
  if (relations.length === 0) {
    return (
      <AppText variant="bodySmall" color="textSecondary">
        {t(`graph.empty.${section}`)}
      </AppText>
    );
  }
  if (unlistedCount === 0) return null;
  return (
    <Button
      variant="link"
      label={t('graph.unlisted', { count: unlistedCount })}
      onPress={() =>
        navigation.push('DimensionRecords', {
          creditCode: center.creditCode,
          // equity_structure starts with the holder list that the graph uses.
          dimension:
            section === 'holders' ? 'equity_structure' : 'outbound_investments',
        })
      }
    />
  );
}

/** The graph as text: every loaded party, ungrouped, with the same expansion. */
export function GraphList({ expansion }) {
  const { t } = useTranslation('ownership');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { getSectionControl, graph } = expansion;
  const rootParty = graph.nodes[0].party;

  function renderRelation({ item: relation }) {
    const { party, position } = relation;
    const label = getRelationLabel(relation, t);
    return (
      <Card padded={false} style={styles.item}>
        <PartyRow
          party={party}
          details={[label, position !== label && position]}
        />
        {party.kind === 'company' && (
          <View style={styles.toggles}>
            <SectionToggles
              party={party}
              getSectionControl={getSectionControl}
            />
          </View>
        )}
      </Card>
    );
  }

  return (
    <SectionList
      testID="graph-list"
      sections={graph.sections.map(list => ({
        key: list.key,
        data: list.relations,
        list,
      }))}
      keyExtractor={({ party }) => party.id}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={
        <View style={styles.header}>
          <SectionToggles
            party={rootParty}
            getSectionControl={getSectionControl}
          />
        </View>
      }
      renderSectionHeader={({ section: { list } }) => (
        <AppText
          role="heading"
          variant="label"
          color="textSecondary"
          style={styles.title}
        >
          {t(`graph.headings.${list.section}`, { name: list.center.name })}
        </AppText>
      )}
      renderItem={renderRelation}
      renderSectionFooter={({ section: { list } }) => (
        <SectionFooter list={list} />
      )}
      contentContainerStyle={{
        padding: spacing.lg,
        paddingBottom: spacing.lg + insets.bottom,
      }}
    />
  );
}
