import Check from 'lucide-react-native/icons/check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Loader from 'lucide-react-native/icons/loader';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';

import { Tag } from '../../../components';
import { getReportStatus } from '../utils/lifecycle';

const TAG_PROPS = {
  queued: { tone: 'info', icon: Clock },
  generating: { tone: 'info', icon: Loader },
  sending: { tone: 'info', icon: Send },
  emailed: { tone: 'low', icon: Check },
  notSent: { tone: 'medium', icon: MailWarning },
  failed: { tone: 'high', icon: CircleX },
};

export function ReportStatusTag({ report }) {
  const { t } = useTranslation('reports');
  const status = getReportStatus(report);
  return <Tag label={t(`status.${status}`)} {...TAG_PROPS[status]} />;
}
