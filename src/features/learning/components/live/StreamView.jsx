import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import {
  AppText,
  ErrorState,
  OfflineState,
  showToast,
} from '../../../../components';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useServices } from '../../../../hooks/useServices';
import { useStyles, useTheme } from '../../../../theme';
import { isAllowedPageUrl, isHttpsUrl } from '../../urls';
import { createStyles } from './StreamView.styles';

const LOAD_TIMEOUT_MS = 30_000;
// A page with a stream can be usable long before its load event.
const VISIBLE_PROGRESS = 0.7;

/** Shows the page at `url`. To load it again, change the component's `key`. */
export function StreamView({ url, onRetry }) {
  const { t } = useTranslation('learning');
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { WebView } = useServices();
  const isOnline = useIsOnline();
  const [status, setStatus] = useState(isHttpsUrl(url) ? 'loading' : 'blocked');

  // A page that has loaded stays open offline, since its player can reconnect.
  const isSuspended =
    !isOnline && (status === 'loading' || status === 'failed');
  if (isSuspended && status === 'failed') setStatus('loading');

  useEffect(() => {
    if (status !== 'loading' || isSuspended) return undefined;
    const timer = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, isSuspended]);

  const markAsFailed = () => setStatus('failed');
  const markAsLoaded = () =>
    setStatus(current => (current === 'loading' ? 'loaded' : current));

  function checkRequest(request) {
    if (isAllowedPageUrl(request.url)) return true;
    // Only iOS reports `isTopFrame`.
    if (request.isTopFrame === false) return false;
    if (status === 'loading' && /^http:/i.test(request.url)) {
      setStatus('blocked');
    } else {
      showToast({ type: 'info', message: t('stream.linkBlocked') });
    }
    return false;
  }

  if (isSuspended) return <OfflineState message={t('live.offline')} />;
  if (status === 'failed' || status === 'blocked') {
    return (
      <ErrorState
        title={t('stream.errorTitle')}
        message={t(`stream.${status}`)}
        onRetry={onRetry}
      />
    );
  }

  return (
    <View style={styles.container}>
      <WebView
        testID="stream"
        source={{ uri: url }}
        // The library hands an address outside this list to another app, unchecked.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={checkRequest}
        // Android does not ask before every navigation, such as a form's POST.
        onNavigationStateChange={state => {
          if (/^http:/i.test(state.url)) setStatus('blocked');
        }}
        setSupportMultipleWindows={false}
        mixedContentMode="never"
        incognito
        allowsFullscreenVideo
        allowsInlineMediaPlayback
        onLoad={markAsLoaded}
        onLoadProgress={({ nativeEvent }) => {
          if (nativeEvent.progress >= VISIBLE_PROGRESS) markAsLoaded();
        }}
        onError={markAsFailed}
        onHttpError={markAsFailed}
        onRenderProcessGone={markAsFailed}
        onContentProcessDidTerminate={markAsFailed}
      />
      {status === 'loading' && (
        <View style={styles.overlay}>
          <ActivityIndicator color={colors.textBrand} />
          <AppText color="textSecondary">{t('stream.loading')}</AppText>
        </View>
      )}
    </View>
  );
}
