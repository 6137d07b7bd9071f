import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/Card';
import { FieldMessage } from '../../../../components/FieldMessage';
import { ListRow } from '../../../../components/ListRow';
import { useDraft } from '../../../hooks/dossier/useDraft';
import { canLogCall } from '../../../utils/dossier/calls';
import { MAX_CALL_COUNT } from '../../../utils/limits';
import { CallRow } from '../CallRow';

/** The logged calls, each opening its form, and a row that logs another. */
export function CallList({ dossierId }: { dossierId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const callLogs = useDraft(dossierId, ({ dossier }) => dossier.callLogs);
  const canAddCall = useDraft(dossierId, ({ dossier }) => canLogCall(dossier));
  return (
    <>
      <Card>
        {callLogs.map((callLog) => (
          <CallRow
            key={callLog.id}
            callLog={callLog}
            onPress={() => navigation.navigate('CallLog', { dossierId, callId: callLog.id })}
          />
        ))}
        {canAddCall && (
          <ListRow
            icon="plus"
            title={t('dossier.calls.add')}
            titleVariant="bodyStrong"
            titleColor="primary"
            trailing={null}
            onPress={() => navigation.navigate('CallLog', { dossierId })}
          />
        )}
      </Card>
      {!canAddCall && <FieldMessage warning={t('dossier.calls.limit', { maxCount: MAX_CALL_COUNT })} />}
    </>
  );
}
