import { View } from 'react-native';

import { Hero, Screen, Skeleton, SkeletonList } from '../../../../components';
import { radii, useStyles } from '../../../../theme';
import { LoadFailure } from '../LoadFailure';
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

/** The profile's loading state, or its failure state when there is an `error`. */
export function ProfilePlaceholder({ error, onRetry, onBack }) {
  const header = (
    <Hero>
      <ProfileTopBar onBack={onBack} />
      {!error && <HeroSkeleton />}
    </Hero>
  );
  return (
    <Screen scroll header={header}>
      {error ? (
        <LoadFailure error={error} subject="company" onRetry={onRetry} />
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
}
