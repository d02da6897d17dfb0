import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useTranslation } from 'react-i18next';

import { Button, Card, SectionTitle } from '../../../../components';
import { useStyles } from '../../../../theme';
import { getCenterParty, listRelations } from '../../relations';
import { PartyNode } from '../PartyNode';
import { createStyles } from './GraphPreviewCard.styles';
import { PreviewRow } from './PreviewRow';

/** The direct holders and investees. `onExpand` receives 'graph' or 'list'. */
export function GraphPreviewCard({ neighborhood, onExpand }) {
  const { t } = useTranslation('ownership');
  const styles = useStyles(createStyles);
  const renderRow = section => (
    <PreviewRow
      section={section}
      list={listRelations(neighborhood, section)}
      onOpenGroup={() => onExpand('list')}
    />
  );
  return (
    <Card testID="graph-preview" style={styles.card}>
      <SectionTitle
        title={t('graph.title')}
        action={
          <Button
            variant="link"
            icon={Maximize2}
            label={t('graph.expand')}
            onPress={() => onExpand('graph')}
          />
        }
      />
      {renderRow('holders')}
      <PartyNode
        isRoot
        title={getCenterParty(neighborhood).name}
        lineCount={3}
        style={styles.root}
      />
      {renderRow('investees')}
    </Card>
  );
}
