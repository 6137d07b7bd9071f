import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import type { RecorderNotice } from '../../context/dictation/createRecorder';
import { useOpenSettings } from '../../hooks/useOpenSettings';

interface RecorderNoticeCardProps {
  notice: RecorderNotice;
  onRetrySave(): void;
}

export function RecorderNoticeCard({ notice, onRetrySave }: RecorderNoticeCardProps): ReactNode {
  const { t } = useTranslation();
  const openSettings = useOpenSettings();
  const actions: Partial<Record<RecorderNotice, { label: string; onPress(): void }>> = {
    denied: { label: t('common.openSettings'), onPress: openSettings },
    notSaved: { label: t('common.retry'), onPress: onRetrySave },
  };
  return (
    <Notice
      tone={notice === 'notSaved' ? 'danger' : 'warning'}
      icon="microphone-off"
      title={t(`capture.dictation.notices.${notice}.title`)}
      message={t(`capture.dictation.notices.${notice}.message`)}
      action={actions[notice]}
    />
  );
}
