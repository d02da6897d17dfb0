import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useStyles, useTheme } from '../../../../theme';
import { ARROW_SIZE } from '../../graphLayout';
import { createStyles } from './GraphCanvas.styles';

const PADDING = ARROW_SIZE + 2;

function getCurvePath(points) {
  return points
    .map(({ x, y }, index) => {
      if (index === 0) return `M${x},${y}`;
      const previous = points[index - 1];
      const middleY = (previous.y + y) / 2;
      return `C${previous.x},${middleY} ${x},${middleY} ${x},${y}`;
    })
    .join(' ');
}

/** Each edge has its own Svg: Android rasterizes an Svg, and limits its size. */
export function GraphEdge({ edge, isHighlighted }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const left = Math.min(...edge.points.map(({ x }) => x)) - PADDING;
  const top = Math.min(...edge.points.map(({ y }) => y)) - PADDING;
  const points = edge.points.map(({ x, y }) => ({ x: x - left, y: y - top }));
  const end = points.at(-1);
  const color = isHighlighted ? colors.textLink : colors.borderControl;
  return (
    <View style={[styles.edge, { left, top }]}>
      <Svg
        width={Math.max(...points.map(({ x }) => x)) + PADDING}
        height={Math.max(...points.map(({ y }) => y)) + PADDING}
      >
        <Path
          d={getCurvePath(points)}
          fill="none"
          stroke={color}
          strokeWidth={isHighlighted ? 2 : 1.25}
          strokeDasharray={edge.isPosition ? [4, 4] : undefined}
        />
        <Path
          d={`M${end.x - 4.5},${end.y} h9 l-4.5,${edge.direction * ARROW_SIZE} z`}
          fill={color}
        />
      </Svg>
    </View>
  );
}
