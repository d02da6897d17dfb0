import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  CheckboxRow,
  FieldError,
  ListGroup,
  SectionTitle,
} from '../../../components';
import { getTabIcon, TABS } from '../../companies';

/** The checkboxes for the `groups` field of the form that owns `control`. */
export function GroupsField({ control }) {
  const { t } = useTranslation('reports');
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'groups' });
  const isAllSelected = value.length === TABS.length;

  function setSelected(changedGroup, isSelected) {
    onChange(
      TABS.filter(group =>
        group === changedGroup ? isSelected : value.includes(group),
      ),
    );
  }

  return (
    <>
      <SectionTitle
        title={t('builder.sections')}
        action={
          <Button
            variant="link"
            label={t(isAllSelected ? 'builder.clearAll' : 'builder.selectAll')}
            onPress={() => onChange(isAllSelected ? [] : TABS)}
          />
        }
      />
      <FieldError message={error && t('errors.groups_required')} />
      <ListGroup>
        {TABS.map(group => (
          <CheckboxRow
            key={group}
            icon={getTabIcon(group)}
            tone="info"
            title={t(`companies:tabs.${group}`)}
            subtitle={t(`groupDescriptions.${group}`)}
            checked={value.includes(group)}
            onChange={isSelected => setSelected(group, isSelected)}
          />
        ))}
      </ListGroup>
    </>
  );
}
