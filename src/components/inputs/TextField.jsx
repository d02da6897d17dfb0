import { View } from 'react-native';

import { useStyles } from '../../theme';
import { AppText } from '../text/AppText';
import { FieldError } from './FieldError';
import { InputBox } from './InputBox';
import { createStyles } from './TextField.styles';

export function TextField({ label, error, hint, style, ...inputProps }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.field, style]}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      <InputBox
        accessibilityLabel={label}
        invalid={Boolean(error)}
        {...inputProps}
      />
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}
