import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import FileText from 'lucide-react-native/icons/file-text';
import Handshake from 'lucide-react-native/icons/handshake';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomActionBar,
  Button,
  ConfirmDialog,
  ListGroup,
  ListRow,
  Notice,
  Screen,
  ScreenHeader,
  SectionTitle,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useAccountDeletion } from '../hooks/useAccountDeletion';

const ICONS_BY_SECTION = {
  deleted: {
    reports: FileText,
    monitoring: Bell,
    statements: ChartNoAxesColumn,
    learning: BookOpen,
    account: MessageSquareText,
    phone: Smartphone,
  },
  anonymized: { referrals: Handshake },
};

export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation('account');
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const { deleteAccount, isDeleting } = useAccountDeletion();
  const [isConfirming, setIsConfirming] = useState(false);
  const identifier = user?.email ?? user?.phone;

  async function confirmDeletion() {
    await deleteAccount();
    setIsConfirming(false);
  }

  return (
    <Screen
      scroll
      header={
        <ScreenHeader title={t('deletion.title')} onBack={navigation.goBack} />
      }
      footer={
        <BottomActionBar note={!isOnline && t('deletion.offline')}>
          <Button
            variant="danger"
            label={t('deletion.action')}
            disabled={!isOnline}
            onPress={() => setIsConfirming(true)}
          />
        </BottomActionBar>
      }
    >
      <Notice
        tone="high"
        icon={TriangleAlert}
        title={t('deletion.warning.title')}
        message={t('deletion.warning.message')}
      />
      {Object.entries(ICONS_BY_SECTION).map(([section, icons]) => (
        <Fragment key={section}>
          <SectionTitle title={t(`deletion.sections.${section}`)} />
          <ListGroup>
            {Object.entries(icons).map(([name, icon]) => (
              <ListRow
                key={name}
                icon={icon}
                tone="neutral"
                title={t(`deletion.items.${name}.title`)}
                subtitle={t(`deletion.items.${name}.detail`)}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t('deletion.confirm.title')}
        message={
          isOnline
            ? t('deletion.confirm.message', { identifier })
            : t('deletion.offline')
        }
        disabled={!isOnline}
        confirmLabel={t('deletion.confirm.action')}
        loading={isDeleting}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
