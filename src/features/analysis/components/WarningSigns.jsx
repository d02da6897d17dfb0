import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  Button,
  IconTile,
  ListGroup,
  ListRow,
  SectionTitle,
  Tag,
} from '../../../components';
import { useStyles } from '../../../theme';
import { useFormatters } from '../../../utils';
import { createStyles } from './WarningSigns.styles';

const SEVERITY_ICONS = { high: OctagonAlert, medium: TriangleAlert };
const COLLAPSED_SIGN_COUNT = 3;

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
  const styles = useStyles(createStyles);
  const { getLabel } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const count = warningSigns.length;
  const visibleSigns = isExpanded
    ? warningSigns
    : warningSigns.slice(0, COLLAPSED_SIGN_COUNT);
  return (
    <ListGroup>
      {count > 0 && (
        <SectionTitle
          title={t('warnings.title')}
          caption={t('warnings.count', { count })}
          style={styles.title}
        />
      )}
      {visibleSigns.map(sign => (
        <WarningSign key={sign.key} sign={sign} />
      ))}
      {visibleSigns.length < count && (
        <Button
          variant="link"
          label={t('warnings.showAll', { total: count })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {uncheckedNote && (
        <ListRow
          icon={CircleDashed}
          tone="neutral"
          title={t('warnings.unchecked')}
          subtitle={getLabel(uncheckedNote)}
        />
      )}
      {count === 0 && !uncheckedNote && (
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
