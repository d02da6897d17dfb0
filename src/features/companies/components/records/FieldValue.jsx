import { AppText } from '../../../../components';
import { useFormatters } from '../../../../utils';
import { formatFieldValue } from '../../records';

export function FieldValue({ field, value, ...textProps }) {
  const formatters = useFormatters();
  return (
    <AppText {...textProps}>
      {formatFieldValue(field, value, formatters)}
    </AppText>
  );
}
