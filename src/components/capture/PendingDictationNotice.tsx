import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { useAccountState } from '../../hooks/useAccount';
import { DictationCard } from './DictationCard';

/** Before sealing, asks the nurse to wait for each dictation or to discard it. */
export function PendingDictationNotice({ dossierId }: { dossierId: string }): ReactNode {
  const { t } = useTranslation();
  const dictations = useAccountState((state) => state.drafts[dossierId]?.dictations);
  if (!dictations?.length) return null;
  return (
    <>
      <Notice
        tone="warning"
        icon="microphone-outline"
        title={t('capture.dictation.pendingTitle', { count: dictations.length })}
        message={t('capture.dictation.pendingMessage')}
      />
      {dictations.map((dictation) => (
        <DictationCard key={dictation.id} dossierId={dossierId} dictation={dictation} />
      ))}
    </>
  );
}
