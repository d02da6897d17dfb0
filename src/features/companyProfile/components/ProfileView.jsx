import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';

import { Hero, OfflineBanner, Screen, TabStrip } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { sizes, useStyles, useTheme } from '../../../theme';
import { OwnershipOverview } from '../../ownership';
import {
  DimensionList,
  HeadOfficeCard,
  listTabDimensions,
  TABS,
} from '../../companies';
import { useProfileScroll } from '../hooks/useProfileScroll';
import { useProfileTabs } from '../hooks/useProfileTabs';
import { useRefresh } from '../../../hooks/useRefresh';
import { AnalyseFinancialsRow } from './AnalyseFinancialsRow';
import { ProfileActions } from './ProfileActions';
import { ProfileHero } from './ProfileHero';
import { ProfileTopBar } from './ProfileTopBar';
import { createStyles } from './ProfileView.styles';
import { RiskAssessmentCard } from './RiskAssessmentCard';

const STICKY_INDICES = [1];
// Extends the backdrop under the top bar and the pull-to-refresh gap.
const BACKDROP_EXTRA_HEIGHT = 320;

/** A loaded profile. `initial` is the `{tab, dimension, itemId}` to open at. */
export function ProfileView({
  profile,
  dimensions,
  cachedAt,
  initial,
  onRefresh,
  onBack,
}) {
  const { t } = useTranslation('companies');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const refresh = useRefresh(onRefresh);
  const tabs = useProfileTabs(dimensions, initial);
  const { scrollRef, contentRef, targetRef, ...scroll } = useProfileScroll(
    tabs.scrollRequest,
  );
  const [viewportHeight, setViewportHeight] = useState(0);
  const [isRiskExpanded, setIsRiskExpanded] = useState(false);
  const isCached = cachedAt !== null;

  function openRiskAssessment() {
    setIsRiskExpanded(true);
    tabs.jumpToTab('risk');
  }

  function selectTab(tab) {
    tabs.setTab(tab);
    scroll.resetContentOffset();
  }

  return (
    <Screen
      contentStyle={styles.body}
      footer={
        <ProfileActions creditCode={profile.creditCode} isCached={isCached} />
      }
    >
      <Hero
        style={[
          styles.backdrop,
          { height: scroll.heroHeight + BACKDROP_EXTRA_HEIGHT },
        ]}
      />
      <ProfileTopBar
        profile={profile}
        isCollapsed={scroll.isCollapsed}
        onBack={onBack}
      />
      <ScrollView
        ref={scrollRef}
        testID="profile-scroll"
        stickyHeaderIndices={STICKY_INDICES}
        scrollEventThrottle={16}
        onScroll={scroll.onScroll}
        onLayout={({ nativeEvent }) =>
          setViewportHeight(nativeEvent.layout.height)
        }
        refreshControl={
          <RefreshControl tintColor={colors.heroText} {...refresh} />
        }
      >
        <ProfileHero
          profile={profile}
          dimensions={dimensions}
          onOpenRisk={openRiskAssessment}
          onOpenDimension={tabs.jumpToDimension}
          onLayout={scroll.onHeroLayout}
        />
        <TabStrip
          tabs={TABS.map(value => ({ value, label: t(`tabs.${value}`) }))}
          selectedTab={tabs.tab}
          onSelect={selectTab}
        />
        <View
          ref={contentRef}
          style={[
            styles.content,
            { minHeight: Math.max(0, viewportHeight - sizes.touchTarget) },
          ]}
        >
          {isCached && (
            <OfflineBanner
              asOf={cachedAt}
              message={isOnline ? t('profile.refreshFailed') : undefined}
            />
          )}
          {profile.isBranch && <HeadOfficeCard profile={profile} />}
          {tabs.tab === 'risk' && (
            <RiskAssessmentCard
              risk={profile.risk}
              isExpanded={isRiskExpanded}
              onToggle={() => setIsRiskExpanded(!isRiskExpanded)}
              dimensions={dimensions}
              onOpenDimension={tabs.jumpToDimension}
            />
          )}
          {tabs.tab === 'ownership' && <OwnershipOverview profile={profile} />}
          {tabs.tab === 'basic' && (
            <AnalyseFinancialsRow creditCode={profile.creditCode} />
          )}
          <DimensionList
            company={profile}
            dimensions={listTabDimensions(dimensions, tabs.tab)}
            cachedAt={cachedAt}
            expandedKeys={tabs.expandedKeys}
            onToggle={tabs.toggleDimension}
            targetKey={tabs.scrollRequest?.dimensionKey}
            targetRef={targetRef}
            targetRecord={initial}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}
