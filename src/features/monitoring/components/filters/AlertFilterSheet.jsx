import Building2 from 'lucide-react-native/icons/building-2';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ListGroup, ListRow, Sheet } from '../../../../components';
import { useStyles } from '../../../../theme';
import { SEVERITIES } from '../../alerts';
import { countCriteria, toggleValue } from '../../filters';
import { createStyles } from './AlertFilterSheet.styles';
import { CheckboxChips } from './CheckboxChips';
import { CompanyOptions } from './CompanyOptions';
import { DimensionOptions } from './DimensionOptions';

/** Applies each choice at once through `onUpdate(criteria)`. */
export function AlertFilterSheet({
  visible,
  filter,
  watches,
  companyName,
  onUpdate,
  onClear,
  onClose,
}) {
  const { t } = useTranslation('monitoring');
  const styles = useStyles(createStyles);
  const [page, setPage] = useState('overview');
  const { dimensions, severities, companyCode } = filter;

  function closeSheet() {
    setPage('overview');
    onClose();
  }

  function selectCompany(code) {
    onUpdate({ companyCode: code });
    setPage('overview');
  }

  return (
    <Sheet visible={visible} title={t(`filters.${page}`)} onClose={closeSheet}>
      {page !== 'overview' && (
        <Button
          variant="link"
          icon={ChevronLeft}
          label={t('filters.back')}
          onPress={() => setPage('overview')}
          style={styles.back}
        />
      )}
      {page === 'overview' && (
        <>
          <ListGroup>
            <ListRow
              icon={Layers}
              tone="info"
              title={t('filters.dimension')}
              value={
                dimensions.length > 0
                  ? t('filters.selected', { total: dimensions.length })
                  : t('filters.any')
              }
              onPress={() => setPage('dimension')}
            />
            <ListRow
              icon={Building2}
              tone="info"
              title={t('filters.company')}
              value={companyName ?? t('filters.any')}
              onPress={() => setPage('company')}
            />
          </ListGroup>
          <CheckboxChips
            label={t('filters.severity')}
            options={SEVERITIES.map(value => ({
              value,
              label: t(`severities.${value}`),
            }))}
            selectedValues={severities}
            onToggle={value =>
              onUpdate({ severities: toggleValue(severities, value) })
            }
          />
        </>
      )}
      {page === 'dimension' && (
        <DimensionOptions
          selectedKeys={dimensions}
          onToggle={key =>
            onUpdate({ dimensions: toggleValue(dimensions, key) })
          }
        />
      )}
      {page === 'company' && (
        <CompanyOptions
          watches={watches}
          selectedCode={companyCode}
          onSelect={selectCompany}
        />
      )}
      <View style={styles.actions}>
        <Button
          variant="secondary"
          label={t('filters.reset')}
          disabled={countCriteria(filter) === 0}
          onPress={onClear}
          style={styles.secondaryAction}
        />

        <Button
          label={t('filters.done')}
          onPress={closeSheet}
          style={styles.mainAction}
        />
      </View>
    </Sheet>
  );
}
