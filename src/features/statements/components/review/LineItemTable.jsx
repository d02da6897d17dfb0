import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, ListGroup, SectionTitle } from '../../../../components';
import { useStyles } from '../../../../theme';
import { AMOUNT_FIELDS, findLineItem } from '../../utils/draft';
import { describeUnit } from '../../utils/units';
import { LineItemRow } from './LineItemRow';
import { createStyles } from './LineItemTable.styles';

export function LineItemTable({
  statement,
  accounts,
  draft,
  addedCode,
  updateDraft,
}) {
  const { t } = useTranslation('statements');
  const styles = useStyles(createStyles);
  const listedAccounts = accounts.filter(({ code }) => draft.rows[code]);
  const sectionNames = [
    ...new Set(listedAccounts.map(account => account.statement)),
  ];
  const unitCaption = draft.isUnitConfirmed
    ? t('review.unitCaption', {
        unit: describeUnit(draft.unit, draft.currency, t),
      })
    : undefined;

  return sectionNames.map(sectionName => {
    const sectionAccounts = listedAccounts.filter(
      account => account.statement === sectionName,
    );
    return (
      <Fragment key={sectionName}>
        <SectionTitle
          title={t(`sections.${sectionName}`)}
          caption={unitCaption}
        />
        <ListGroup>
          <View style={styles.columns}>
            {AMOUNT_FIELDS.map(field => (
              <AppText
                key={field}
                variant="caption"
                color="textSecondary"
                align="right"
                style={styles.column}
              >
                {t(`columns.${sectionAccounts[0].kind}.${field}`)}
              </AppText>
            ))}
          </View>
          {sectionAccounts.map(account => (
            <LineItemRow
              key={account.code}
              account={account}
              row={draft.rows[account.code]}
              unit={draft.unit}
              currency={draft.currency}
              isUnitConfirmed={draft.isUnitConfirmed}
              savedItem={findLineItem(statement, account.code)}
              autoFocus={account.code === addedCode}
              updateDraft={updateDraft}
            />
          ))}
        </ListGroup>
      </Fragment>
    );
  });
}
