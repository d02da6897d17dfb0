import Scan from 'lucide-react-native/icons/scan';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { IconButton } from '../../../../components';
import { useStyles } from '../../../../theme';
import { layOutGraph } from '../../graphLayout';
import { useGraphViewport } from '../../hooks/useGraphViewport';
import { getRelationLabel } from '../../labels';
import { StakeLabel } from '../StakeLabel';
import { createStyles } from './GraphCanvas.styles';
import { GraphEdge } from './GraphEdge';
import { GraphNode } from './GraphNode';

export function GraphCanvas({ graph, selectedId, onSelect }) {
  const { t } = useTranslation('ownership');
  const styles = useStyles(createStyles);
  const layout = useMemo(() => layOutGraph(graph), [graph]);
  const viewport = useGraphViewport(layout, selectedId);
  const { edges, height, nodes, width } = layout;
  return (
    <View style={styles.viewport}>
      <GestureDetector gesture={viewport.gesture}>
        <View
          collapsable={false}
          testID="graph-canvas"
          onLayout={viewport.onLayout}
          style={styles.viewport}
        >
          <Animated.View
            style={[styles.content, { width, height }, viewport.animatedStyle]}
          >
            {edges.map(edge => (
              <GraphEdge
                key={edge.id}
                edge={edge}
                isHighlighted={[edge.sourceId, edge.targetId].includes(
                  selectedId,
                )}
              />
            ))}
            {edges
              .filter(({ relation }) => relation)
              .map(({ id, labelCenter, relation }) => (
                <View
                  aria-hidden
                  key={id}
                  style={[
                    styles.edgeLabel,
                    { left: labelCenter.x, top: labelCenter.y },
                  ]}
                >
                  <StakeLabel label={getRelationLabel(relation, t)} />
                </View>
              ))}
            {nodes.map(node => (
              <GraphNode
                key={node.id}
                node={node}
                isSelected={node.id === selectedId}
                onPress={() =>
                  onSelect(node.id === selectedId ? null : node.id)
                }
              />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <IconButton
          icon={ZoomOut}
          label={t('graph.zoomOut')}
          onPress={viewport.zoomOut}
        />
        <IconButton
          icon={ZoomIn}
          label={t('graph.zoomIn')}
          onPress={viewport.zoomIn}
        />
        <IconButton
          icon={Scan}
          label={t('graph.fit')}
          onPress={viewport.fitGraph}
        />
      </View>
    </View>
  );
}
