import { View } from 'react-native';

import { Hero, Screen, Skeleton } from '../../../components';
import { radii, useStyles } from '../../../theme';
import { CompanyFallback } from '../../companies';
import { createStyles } from './ProfilePlaceholder.styles';
import { ProfileTopBar } from './ProfileTopBar';

function HeroSkeleton() {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.hero}>
      <View style={styles.identity}>
        <Skeleton
          width={52}
          height={52}
          radius={radii.input}
          style={styles.block}
        />
        <View style={styles.names}>
          <Skeleton width="80%" height={20} style={styles.block} />
          <Skeleton width="60%" style={styles.block} />
        </View>
      </View>
      {[36, 44, 52].map(height => (
        <Skeleton
          key={height}
          height={height}
          radius={radii.input}
          style={styles.block}
        />
      ))}
    </View>
  );
}

/** The profile's loading state, or its failure state when `query` has an error. */
export function ProfilePlaceholder({ query, onBack }) {
  const header = (
    <Hero>
      <ProfileTopBar onBack={onBack} />
      {!query.error && <HeroSkeleton />}
    </Hero>
  );
  return (
    <Screen scroll header={header}>
      <CompanyFallback query={query} subject="company" />
    </Screen>
  );
}
