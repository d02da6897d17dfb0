import { BottomSheetBackdrop } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../theme';

export function SheetBackdrop({ style, ...backdropProps }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessibilityLabel={t('actions.close')}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, { backgroundColor: colors.backdrop }]}
    />
  );
}
