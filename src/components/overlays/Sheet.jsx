import {
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations, spacing, useStyles } from '../../theme';
import { IconButton } from '../buttons/IconButton';
import { SectionTitle } from '../text/SectionTitle';
import { createStyles } from './Sheet.styles';
import { SheetBackdrop } from './SheetBackdrop';

/**
 * A bottom sheet sized to its content. `children` render in a portal under
 * BottomSheetModalProvider, so they receive no screen-level context.
 */
export function Sheet({ visible, title, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const sheetRef = useRef(null);
  const isPresentedRef = useRef(false);
  const animationConfigs = useBottomSheetTimingConfigs({
    duration: durations.overlay,
  });

  const requestClose = useEffectEvent(() => onClose());

  useEffect(() => {
    if (!visible) {
      // dismiss() on a modal that is not presented blocks the next present().
      if (isPresentedRef.current) {
        sheetRef.current.dismiss();
      }
      return undefined;
    }
    Keyboard.dismiss();
    isPresentedRef.current = true;
    sheetRef.current.present();
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        requestClose();
        return true;
      },
    );
    // The portal would also cover a screen that a tapped push opens.
    const unsubscribeFromBlur = navigation.addListener('blur', () =>
      requestClose(),
    );
    return () => {
      subscription.remove();
      unsubscribeFromBlur();
    };
  }, [navigation, visible]);

  function handleDismiss() {
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      topInset={insets.top + spacing.xl}
      animationConfigs={animationConfigs}
      backdropComponent={SheetBackdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          aria-modal
          style={[
            styles.content,
            { paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <SectionTitle
            title={title}
            action={
              <IconButton
                icon={X}
                label={t('actions.close')}
                onPress={() => onClose()}
              />
            }
          />
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
