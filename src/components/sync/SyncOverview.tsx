import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { useSyncSummary } from '../../hooks/sync/useSyncSummary';
import { SYNC_APPEARANCES } from './syncAppearance';

const NOTICE_TONES = {
  sessionExpired: 'danger',
  offlinePending: 'warning',
  pending: 'info',
} as const;

/** Explains the status of the badge. A restore has its own card. */
export function SyncOverview(): ReactNode {
  const { t } = useTranslation();
  const { status } = useSyncSummary();
  if (status === 'restoring') return null;
  if (status === 'refused') return <AppText color="muted">{t('sync.refusedMessage')}</AppText>;
  const { icon, color } = SYNC_APPEARANCES[status];
  const texts = { title: t(`sync.summary.${status}.title`), message: t(`sync.summary.${status}.message`) };
  if (status === 'synced' || status === 'offline')
    return <EmptyState icon={icon} iconColor={color} {...texts} />;
  return <Notice tone={NOTICE_TONES[status]} icon={icon} {...texts} />;
}
