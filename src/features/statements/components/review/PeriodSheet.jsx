import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceChips, Sheet } from '../../../../components';
import { describeSpan, SPANS, splitPeriod } from '../../utils/periods';

const YEAR_COUNT = 10;

function PeriodForm({ period, onSelect }) {
  const { t } = useTranslation('statements');
  const [{ year, span }, setSelection] = useState(
    period ? splitPeriod(period) : { span: 'FY' },
  );
  const years = Array.from(
    { length: YEAR_COUNT },
    (_, index) => new Date().getFullYear() - index,
  );
  return (
    <>
      <ChoiceChips
        label={t('period.year')}
        values={year && !years.includes(year) ? [...years, year] : years}
        selectedValue={year}
        describeValue={String}
        onSelect={value => setSelection({ year: value, span })}
      />
      <ChoiceChips
        label={t('period.span')}
        values={SPANS}
        selectedValue={span}
        describeValue={value => describeSpan(value, t)}
        onSelect={value => setSelection({ year, span: value })}
      />
      <Button
        label={t('common:actions.done')}
        disabled={!year}
        onPress={() => onSelect(`${year}${span}`)}
      />
    </>
  );
}

export function PeriodSheet({ period, onSelect, ...sheetProps }) {
  const { t } = useTranslation('statements');
  return (
    <Sheet title={t('period.title')} {...sheetProps}>
      <PeriodForm key={period} period={period} onSelect={onSelect} />
    </Sheet>
  );
}
