import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OfflineBanner, SegmentedControl } from '../../../../components';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useStyles } from '../../../../theme';
import { useGraphExpansion } from '../../hooks/useGraphExpansion';
import { GraphCanvas } from './GraphCanvas';
import { createStyles } from './GraphExplorer.styles';
import { GraphList } from './GraphList';
import { NodePanel } from './NodePanel';

const VIEWS = ['graph', 'list'];

export function GraphExplorer({
  neighborhood,
  cachedAt,
  initialView = 'graph',
}) {
  const { t } = useTranslation('ownership');
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const expansion = useGraphExpansion(neighborhood);
  const [view, setView] = useState(initialView);
  const [selectedId, setSelectedId] = useState(null);

  return (
    <>
      <View style={styles.toolbar}>
        <SegmentedControl
          label={t('graph.view')}
          options={VIEWS.map(value => ({
            value,
            label: t(`graph.views.${value}`),
          }))}
          value={view}
          onChange={setView}
        />
        {cachedAt !== null && (
          <OfflineBanner
            asOf={cachedAt}
            message={isOnline ? undefined : t('graph.expandOffline')}
          />
        )}
      </View>
      {view === 'list' ? (
        <GraphList expansion={expansion} />
      ) : (
        <>
          <GraphCanvas
            graph={expansion.graph}
            selectedId={selectedId}
            onSelect={setSelectedId}
          />
          <NodePanel
            node={expansion.graph.nodes.find(({ id }) => id === selectedId)}
            expansion={expansion}
            onOpenList={() => setView('list')}
          />
        </>
      )}
    </>
  );
}
