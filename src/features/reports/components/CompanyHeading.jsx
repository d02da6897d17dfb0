import { View } from 'react-native';

import { AppText, CompanyTile } from '../../../components';
import { useStyles } from '../../../theme';
import { createStyles } from './CompanyHeading.styles';

/** `children` are tags, shown in a wrapping row under the caption. */
export function CompanyHeading({
  name,
  creditCode,
  caption = creditCode,
  trailing,
  children,
}) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <CompanyTile
        name={name}
        creditCode={creditCode}
        size={children ? 44 : 36}
      />
      <View style={styles.texts}>
        <AppText variant="subheading">{name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
        {children && <View style={styles.tags}>{children}</View>}
      </View>
      {trailing}
    </View>
  );
}
