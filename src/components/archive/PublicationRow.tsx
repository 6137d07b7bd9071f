import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import type { ColorRole } from '../../../components/theme/tokens';
import { type PublicationState, usePublicationState } from '../../hooks/archive/usePublicationState';

const STATE_STYLES: Record<PublicationState, { icon: IconName; iconColor: ColorRole }> = {
  published: { icon: 'cloud-check-outline', iconColor: 'success' },
  pending: { icon: 'cloud-upload-outline', iconColor: 'warning' },
  offline: { icon: 'cloud-off-outline', iconColor: 'warning' },
  refused: { icon: 'cloud-alert-outline', iconColor: 'danger' },
};

/** Says whether the QR code can be verified yet. A refusal by the server links to its reason. */
export function PublicationRow({ dossierId }: { dossierId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = usePublicationState(dossierId);
  return (
    <ListRow
      {...STATE_STYLES[state]}
      title={t(`archive.publication.${state}.title`)}
      lines={[t(`archive.publication.${state}.message`)]}
      onPress={state === 'refused' ? () => navigation.navigate('SyncStatus') : undefined}
    />
  );
}
