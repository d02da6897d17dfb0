import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from '../../../../theme';
import { getSeriesColorName } from '../../equity';
import { useOpenParty } from '../../hooks/useOpenParty';
import { getGroupCaption, getRelationLabel } from '../../labels';
import { getPartyCaption, removeLegalForm } from '../../parties';
import { groupRelations, hasShareRatio } from '../../relations';
import { PartyNode } from '../PartyNode';
import { StakeLabel } from '../StakeLabel';
import { createStyles } from './PreviewRow.styles';

const NAMED_NODE_LIMIT = 3;
const MAXIMUM_CELL_WIDTH = 170;

/** The 'holders' above the company or the 'investees' below it, with their connectors. */
export function PreviewRow({ section, list, onOpenGroup }) {
  const { t } = useTranslation('ownership');
  const styles = useStyles(createStyles);
  const getOpenHandler = useOpenParty();
  const isAbove = section === 'holders';
  const { group, visibleRelations } = groupRelations(list, NAMED_NODE_LIMIT);
  const cells = visibleRelations.map((relation, index) => ({
    key: relation.party.id,
    name: relation.party.name,
    label: getRelationLabel(relation, t),
    caption: getPartyCaption(relation.party, t, relation.position),
    colorName: isAbove ? getSeriesColorName(index) : undefined,
    onPress: getOpenHandler(relation.party),
  }));
  if (group) {
    cells.push({
      key: section,
      name: t('graph.more', { count: group.count }),
      label: isAbove && hasShareRatio(group) && getRelationLabel(group, t),
      caption: getGroupCaption(group, t),
      isGroup: true,
      onPress: onOpenGroup,
    });
  }
  if (cells.length === 0) return null;
  const direction = !isAbove && styles.reversed;
  const isOuterCell = index =>
    cells.length > 1 && (index === 0 || index === cells.length - 1);

  return (
    <View
      style={[
        styles.section,
        direction,
        { maxWidth: cells.length * MAXIMUM_CELL_WIDTH },
      ]}
    >
      <View style={styles.cells}>
        {cells.map(({ key, label, name, ...nodeProps }, index) => (
          <View key={key} style={[styles.cell, direction]}>
            <PartyNode
              title={removeLegalForm(name)}
              accessibilityLabel={[
                t(`sections.${section}`),
                name,
                label,
                nodeProps.caption.text,
              ]
                .filter(Boolean)
                .join(', ')}
              lineCount={3}
              captionLineCount={2}
              style={styles.node}
              {...nodeProps}
            />
            <View aria-hidden style={[styles.connector, direction]}>
              {!isAbove && <View style={styles.arrow} />}
              <View style={styles.line} />
              {label ? <StakeLabel label={label} /> : null}
              <View
                style={[styles.stub, isOuterCell(index) && styles.outerStub]}
              />
            </View>
          </View>
        ))}
      </View>
      {cells.length > 1 && (
        <View
          style={[
            styles.bus,
            isAbove ? styles.upperBus : styles.lowerBus,
            { width: `${100 - 100 / cells.length}%` },
          ]}
        />
      )}
      <View style={styles.trunk} />
      {isAbove && <View style={styles.arrow} />}
    </View>
  );
}
