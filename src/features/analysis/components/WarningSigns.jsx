import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  ExpandableCard,
  IconTile,
  ListGroup,
  ListRow,
  Tag,
} from '../../../components';
import { useStyles } from '../../../theme';
import { useFormatters } from '../../../utils';
import { createStyles } from './WarningSigns.styles';

const SEVERITY_ICONS = { high: OctagonAlert, medium: TriangleAlert };

function WarningSign({ sign: { severity, title, text, advice } }) {
  const { t } = useTranslation('analysis');
  const styles = useStyles(createStyles);
  const { getLabel } = useFormatters();
  return (
    <View accessible style={styles.sign}>
      <IconTile icon={SEVERITY_ICONS[severity]} tone={severity} />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong" style={styles.signTitle}>
            {getLabel(title)}
          </AppText>
          <Tag tone={severity} label={t(`reports:severity.${severity}`)} />
        </View>
        <AppText variant="bodySmall">{getLabel(text)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {getLabel(advice)}
        </AppText>
      </View>
    </View>
  );
}

export function WarningSigns({ analysis: { warningSigns, uncheckedNote } }) {
  const { t } = useTranslation('analysis');
  const { getLabel } = useFormatters();
  const uncheckedRow = uncheckedNote && (
    <ListRow
      icon={CircleDashed}
      tone="neutral"
      title={t('warnings.unchecked')}
      subtitle={getLabel(uncheckedNote)}
    />
  );

  if (warningSigns.length === 0) {
    return (
      <ListGroup>
        {uncheckedRow ?? (
          <ListRow
            icon={CircleCheck}
            tone="low"
            title={t('warnings.none')}
            subtitle={t('warnings.scope')}
          />
        )}
      </ListGroup>
    );
  }
  return (
    <ExpandableCard
      title={t('warnings.title')}
      caption={t('warnings.count', { count: warningSigns.length })}
      items={warningSigns}
      renderItem={sign => <WarningSign key={sign.key} sign={sign} />}
      footer={uncheckedRow}
    />
  );
}
