import { useCanEdit } from '../account/useCanEdit';
import { useAccountState } from '../useAccount';

/** `gone` covers a draft that was sealed or deleted. */
export type DraftAccess = 'editable' | 'other_device' | 'role_revoked' | 'gone';

export function useDraftAccess(dossierId: string): DraftAccess {
  const canEdit = useCanEdit();
  return useAccountState((state) => {
    const record = state.drafts[dossierId];
    if (record === undefined) return 'gone';
    if (!canEdit) return 'role_revoked';
    return record.dossier.deviceId === state.deviceId ? 'editable' : 'other_device';
  });
}
