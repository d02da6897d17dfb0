import { useTranslation } from 'react-i18next';

import { useStyles } from '../../../../theme';
import { describeNode } from '../../labels';
import { PartyNode } from '../PartyNode';
import { createStyles } from './GraphCanvas.styles';

/** Its frame fits the name at the default font scale; zooming enlarges both. */
export function GraphNode({ node, isSelected, onPress }) {
  const { t } = useTranslation('ownership');
  const styles = useStyles(createStyles);
  const { x, y, width, height, lineCount, captionLineCount } = node.frame;
  const { title, caption } = describeNode(node, t);
  return (
    <PartyNode
      title={title}
      caption={caption}
      lineCount={lineCount}
      captionLineCount={captionLineCount}
      maximumFontScale={1}
      isRoot={node.isRoot}
      isGroup={Boolean(node.group)}
      accessibilityLabel={`${title}, ${caption.text}`}
      aria-expanded={isSelected}
      onPress={onPress}
      style={[
        styles.node,
        { left: x - width / 2, top: y - height / 2, width, height },
        isSelected && styles.selectedNode,
      ]}
    />
  );
}
