import Building from 'lucide-react-native/icons/building';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  CompanyStatusTag,
  CompanyTile,
  IconTile,
  RiskLevelTag,
  Tag,
  Touchable,
} from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import { useOpenParty } from '../../ownership';
import { createStyles, TILE_SIZE } from './PartySummary.styles';

function PartyTile({ party: { kind, name, creditCode } }) {
  if (kind === 'company') {
    return <CompanyTile name={name} creditCode={creditCode} size={TILE_SIZE} />;
  }
  return kind === 'person' ? (
    <IconTile icon={UserRound} tone="brand" size={TILE_SIZE} />
  ) : (
    <IconTile icon={Building} size={TILE_SIZE} />
  );
}

function PartyTags({ party }) {
  const { t } = useTranslation('connections');
  if (party.kind !== 'company') {
    return <Tag label={t(`kinds.${party.kind}`)} />;
  }
  return (
    <>
      <CompanyStatusTag status={party.status} />
      <RiskLevelTag level={party.riskLevel} />
      {party.riskRecordCount > 0 && (
        <Tag
          label={t('ownership:party.riskRecords', {
            count: party.riskRecordCount,
          })}
        />
      )}
    </>
  );
}

/** A party with its status and risk. Opens its profile or person page, if it has one. */
export function PartySummary({ party }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const getOpenHandler = useOpenParty();
  const onPress = getOpenHandler(party);
  const Container = onPress ? Touchable : View;

  return (
    <Container style={styles.row} {...(onPress && { onPress })}>
      <PartyTile party={party} />
      <View style={styles.identity}>
        <AppText variant="bodyStrong">{party.name}</AppText>
        <View style={styles.tags}>
          <PartyTags party={party} />
        </View>
      </View>
      {onPress && <ChevronRight size={18} color={colors.textSecondary} />}
    </Container>
  );
}
