import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import {
  AppText,
  Button,
  ConfirmDialog,
  IconButton,
  Tag,
} from '../../../../components';
import { useStyles } from '../../../../theme';
import { useFormatters } from '../../../../utils';
import { getAmountLayout } from '../../utils/amountLayout';
import { AMOUNT_FIELDS, removeRow, updateRow } from '../../utils/draft';
import { AmountInput } from './AmountInput';
import { createStyles } from './LineItemRow.styles';

/**
 * `row` is the draft's, and `savedItem` the server's line item, if it has one.
 * Memoized, so that a keystroke renders only its own row.
 */
export const LineItemRow = memo(function LineItemRow({
  account,
  savedItem,
  row,
  unit,
  currency,
  isUnitConfirmed,
  autoFocus,
  updateDraft,
}) {
  const { t } = useTranslation('statements');
  const styles = useStyles(createStyles);
  const name = useFormatters().getLabel(account.label);
  const [isRemoving, setIsRemoving] = useState(false);
  const reasons = savedItem?.reasons.filter(
    reason => reason !== 'assumed_unit' || !isUnitConfirmed,
  );
  const isUnconfirmed = Boolean(savedItem?.needsConfirmation) && !row.confirmed;
  const texts = AMOUNT_FIELDS.map(field => row[field]);
  const isBlank = texts.every(text => text === '');
  const layout = getAmountLayout(texts, useWindowDimensions());

  const changeItem = changes =>
    updateDraft(draft => updateRow(draft, account.code, changes));
  const removeItem = () => updateDraft(draft => removeRow(draft, account.code));

  return (
    <View
      testID={`line-item-${account.code}`}
      style={[styles.row, isUnconfirmed && styles.highlighted]}
    >
      <View style={styles.heading}>
        <AppText variant="bodyStrong" style={styles.name}>
          {name}
        </AppText>
        <View>
          {isUnconfirmed && (
            <Tag
              tone="medium"
              label={t('review.checkThis')}
              style={styles.highlightedTag}
            />
          )}
          {row.confirmed && (
            <Tag tone="low" icon={Check} label={t('review.confirmed')} />
          )}
        </View>
        <IconButton
          icon={X}
          variant="plain"
          label={t('remove', { name })}
          onPress={() => (isBlank ? removeItem() : setIsRemoving(true))}
          style={styles.remove}
        />
      </View>
      <View style={[styles.amounts, layout !== 'stacked' && styles.columns]}>
        {AMOUNT_FIELDS.map(field => (
          <AmountInput
            key={field}
            name={name}
            columnTitle={t(`columns.${account.kind}.${field}`)}
            layout={layout}
            text={row[field]}
            unit={unit}
            currency={currency}
            autoFocus={autoFocus && field === 'value'}
            onChangeText={text => changeItem({ [field]: text })}
          />
        ))}
      </View>
      {isUnconfirmed && (
        <View style={styles.evidence}>
          <View style={styles.name}>
            {reasons.map(reason => (
              <AppText key={reason} variant="label" tone="medium">
                {t([`reasons.${reason}`, 'reasons.other'])}
              </AppText>
            ))}
            {savedItem.sourceText ? (
              <AppText selectable variant="caption" color="textSecondary">
                {t('review.sourceText', { text: savedItem.sourceText })}
              </AppText>
            ) : null}
          </View>
          <Button
            compact
            label={t('review.confirm')}
            accessibilityLabel={t('review.confirmItem', { name })}
            onPress={() => changeItem({ confirmed: true })}
          />
        </View>
      )}
      {isRemoving && (
        <ConfirmDialog
          visible
          destructive
          title={t('review.removeTitle', { name })}
          message={t('review.removeMessage')}
          confirmLabel={t('review.remove')}
          onConfirm={removeItem}
          onCancel={() => setIsRemoving(false)}
        />
      )}
    </View>
  );
});
