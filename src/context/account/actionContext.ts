import type { DeviceServices } from '../../services/device/types';
import type { EncryptedFiles } from '../../services/storage/encryptedFiles';
import type { Repository } from '../../services/storage/repository';
import type { SyncEngine } from '../../services/sync/syncEngine';

/** What the actions of an open account work with. */
export interface ActionContext extends Pick<DeviceServices, 'clock' | 'random'> {
  repository: Repository;
  files: EncryptedFiles;
  sync: SyncEngine;
}
