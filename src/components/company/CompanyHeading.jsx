import { View } from 'react-native';

import { useStyles } from '../../theme';
import { AppText } from '../text/AppText';
import { createStyles } from './CompanyHeading.styles';
import { CompanyTile } from './CompanyTile';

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
