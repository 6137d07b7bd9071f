import type { Status } from '../../../components/StatusTag';
import type { SyncSummary } from '../../utils/sync/syncSummary';

export const SYNC_APPEARANCES: Record<SyncSummary['status'], Omit<Status, 'label'>> = {
  sessionExpired: { icon: 'account-alert-outline', color: 'danger' },
  refused: { icon: 'cloud-alert-outline', color: 'danger' },
  offlinePending: { icon: 'cloud-off-outline', color: 'warning' },
  offline: { icon: 'cloud-off-outline', color: 'warning' },
  pending: { icon: 'cloud-upload-outline', color: 'warning' },
  restoring: { icon: 'cloud-download-outline', color: 'primary' },
  synced: { icon: 'cloud-check-outline', color: 'success' },
};
