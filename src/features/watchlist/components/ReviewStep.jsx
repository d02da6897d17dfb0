import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AppText,
  BottomActionBar,
  Button,
  Notice,
  Screen,
  SectionTitle,
  Tag,
} from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../i18n';
import { useStyles } from '../../../theme';
import { GROUP_TONES, groupEntries } from '../matches';
import { EntryCard } from './EntryCard';
import { createStyles } from './ReviewStep.styles';

/** `watchList` is undefined while it is not loaded. */
export function ReviewStep({ header, batch, watchList }) {
  const { t } = useTranslation('watchlist');
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const { text, namesByCode, match, creation } = batch;
  const { items: entries, duplicateCount } = match.data;
  const sections = groupEntries(entries);
  const watchedCodes = new Set(
    watchList?.items.map(watch => watch.companyCode),
  );
  const capacity = (watchList?.limit ?? Infinity) - watchedCodes.size;

  const summary = (
    <View style={styles.tags}>
      {sections.map(section => (
        <Tag
          key={section.group}
          tone={GROUP_TONES[section.group]}
          label={`${t(`groups.${section.group}`)} · ${section.entries.length}`}
        />
      ))}
      {duplicateCount > 0 && (
        <Tag
          tone="neutral"
          label={t('review.duplicates', { total: duplicateCount })}
        />
      )}
    </View>
  );

  const renderRow = ({ item }) =>
    item.group ? (
      <View style={styles.heading}>
        <SectionTitle title={t(`groups.${item.group}`)} />
        <AppText variant="caption" color="textSecondary">
          {t(`groupHints.${item.group}`)}
        </AppText>
      </View>
    ) : (
      <EntryCard entry={item} watchedCodes={watchedCodes} batch={batch} />
    );

  const footer = (
    <>
      {creation.error && (
        <Notice
          tone="high"
          title={t('review.failed')}
          message={getErrorMessage(creation.error, 'watchlist')}
          style={styles.notice}
        />
      )}
      {namesByCode.size > capacity && (
        <Notice
          tone="medium"
          message={t('review.overLimit', {
            capacity,
            excess: namesByCode.size - capacity,
          })}
          style={styles.notice}
        />
      )}
      <BottomActionBar note={!isOnline && t('review.offline')}>
        <Button
          variant="secondary"
          label={t('review.edit')}
          disabled={creation.isLoading}
          onPress={() => batch.changeText(text)}
        />
        <Button
          label={t('review.submit', { total: namesByCode.size })}
          disabled={namesByCode.size === 0 || !isOnline}
          loading={creation.isLoading}
          onPress={batch.watchSelection}
        />
      </BottomActionBar>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <FlashList
        data={sections.flatMap(section => [section, ...section.entries])}
        keyExtractor={item => item.group ?? String(item.key)}
        getItemType={item => item.outcome ?? 'heading'}
        renderItem={renderRow}
        ListHeaderComponent={summary}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}
