import Trash from 'lucide-react-native/icons/trash-2';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import {
  AppText,
  Card,
  getRiskTone,
  RiskLevelTag,
  Touchable,
} from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { UNKNOWN_VALUE, useFormatters } from '../../../utils';
import { getReportStatus } from '../utils/lifecycle';
import { ReportHeading } from './ReportHeading';
import { createStyles } from './ReportListItem.styles';
import { ReportStatusTag } from './ReportStatusTag';

function Score({ report }) {
  const { t } = useTranslation('reports');
  return (
    <View>
      <AppText
        variant="headline"
        align="center"
        tone={getRiskTone(report.riskLevel)}
      >
        {report.riskScore ?? UNKNOWN_VALUE}
      </AppText>
      <AppText variant="micro" align="center" color="textSecondary">
        {t('list.score')}
      </AppText>
    </View>
  );
}

export function ReportListItem({ report, onOpen, onDelete }) {
  const { t } = useTranslation('reports');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { formatRelativeDateTime } = useFormatters();
  const swipeableRef = useRef(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const hasLevel = report.riskLevel !== null;
  const deleteLabel = t('common:actions.delete');
  const accessibilityLabel = [
    report.companyName,
    hasLevel && t(`common:riskLevel.${report.riskLevel}`),
    t(`status.${getReportStatus(report)}`),
    formatRelativeDateTime(report.createdAt),
  ]
    .filter(Boolean)
    .join(', ');

  function handleDelete() {
    swipeableRef.current.close();
    onDelete(report);
  }

  const renderDeleteAction = () => (
    <Touchable
      accessibilityLabel={deleteLabel}
      aria-hidden={!isSwiped}
      onPress={handleDelete}
      style={styles.deleteAction}
    >
      <Trash size={20} color={colors.badgeText} />
      <AppText variant="label" color="badgeText">
        {deleteLabel}
      </AppText>
    </Touchable>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteAction}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      containerStyle={styles.container}
    >
      <View style={styles.foreground}>
        <Card
          accessibilityLabel={accessibilityLabel}
          accessibilityActions={[{ name: 'delete', label: deleteLabel }]}
          onAccessibilityAction={handleDelete}
          onPress={() => !isSwiped && onOpen(report)}
          onLongPress={() => !isSwiped && handleDelete()}
        >
          <ReportHeading
            report={report}
            trailing={
              hasLevel &&
              report.riskLevel !== 'incomplete' && <Score report={report} />
            }
          >
            {hasLevel && <RiskLevelTag level={report.riskLevel} />}
            <ReportStatusTag report={report} />
          </ReportHeading>
        </Card>
      </View>
    </ReanimatedSwipeable>
  );
}
