import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { formatTimestamp } from '../../utils/format/timestamp';
import type { CallLog } from '../../utils/seal/v1/dossier';

export function CallRow({ callLog, onPress }: { callLog: CallLog; onPress?(): void }): ReactNode {
  const { t } = useTranslation();
  const recipient = t(`domain.callRecipients.${callLog.callRecipient}`);
  return (
    <ListRow
      title={t(callLog.reached ? 'dossier.calls.reachedTitle' : 'dossier.calls.unreachedTitle', {
        recipient,
      })}
      lines={[formatTimestamp(callLog.calledAt), callLog.note]}
      onPress={onPress}
    />
  );
}
