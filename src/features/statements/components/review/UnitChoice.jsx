import { BigNumber } from 'bignumber.js';
import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import {
  AppText,
  ListGroup,
  ListRow,
  Notice,
  Sheet,
} from '../../../../components';
import { useTheme } from '../../../../theme';
import { useFormatters } from '../../../../utils';
import { formatAmountText, parseAmount } from '../../../../utils/amountText';
import { hasFixedUnit } from '../../utils/draft';
import { describeUnit, UNITS } from '../../utils/units';

/** Returns the largest current amount that a change of unit affects, or undefined. */
function findExample({ draft, statement, accounts }) {
  return accounts
    .filter(({ code }) => draft.rows[code] && !hasFixedUnit(statement, code))
    .map(({ code, label }) => ({
      label,
      amount: parseAmount(draft.rows[code].value, draft.unit).amount,
    }))
    .filter(({ amount }) => amount)
    .sort((first, second) =>
      new BigNumber(second.amount).comparedTo(first.amount),
    )[0];
}

function useUnitExplanation(props) {
  const { t } = useTranslation('statements');
  const { getLabel } = useFormatters();
  const { draft, statement } = props;
  const example = findExample(props);
  return [
    example &&
      t('unit.example', {
        name: getLabel(example.label),
        figure: formatAmountText(example.amount, draft.unit),
      }),
    !example && t('unit.noExample'),
    Object.keys(draft.rows).some(code => hasFixedUnit(statement, code)) &&
      t('unit.mixed'),
  ]
    .filter(Boolean)
    .join(' ');
}

function UnitOptions({ onSelect, ...props }) {
  const { t } = useTranslation('statements');
  const { colors } = useTheme();
  const { formatMoney } = useFormatters();
  const { draft } = props;
  const example = findExample(props);
  return (
    <ListGroup>
      {[...new Set([...UNITS, draft.unit])].map(unit => {
        const isSelected = draft.isUnitConfirmed && unit === draft.unit;
        const amount =
          example &&
          new BigNumber(example.amount)
            .times(unit)
            .dividedBy(draft.unit)
            .toFixed();
        return (
          <ListRow
            key={unit}
            role="radio"
            aria-checked={isSelected}
            title={describeUnit(unit, draft.currency, t)}
            value={amount && formatMoney(amount, draft.currency)}
            showChevron={false}
            leading={
              isSelected ? (
                <CircleCheck
                  size={20}
                  color={colors.actionText}
                  fill={colors.actionFill}
                />
              ) : (
                <Circle size={20} color={colors.borderControl} />
              )
            }
            onPress={() => onSelect(unit)}
          />
        );
      })}
    </ListGroup>
  );
}

/** Asks for the unit that the files do not state. No option is preselected. */
export function UnitQuestion(props) {
  const { t } = useTranslation('statements');
  return (
    <>
      <Notice
        tone="medium"
        icon={CircleAlert}
        title={t('unit.question')}
        message={useUnitExplanation(props)}
      />
      <UnitOptions {...props} />
    </>
  );
}

export function UnitSheet({ visible, onClose, ...props }) {
  const { t } = useTranslation('statements');
  return (
    <Sheet visible={visible} title={t('unit.sheetTitle')} onClose={onClose}>
      <AppText variant="bodySmall" color="textSecondary">
        {useUnitExplanation(props)}
      </AppText>
      <UnitOptions {...props} />
    </Sheet>
  );
}
