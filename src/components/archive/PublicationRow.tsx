import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { usePublicationState } from '../../hooks/archive/usePublicationState';
import { SYNC_APPEARANCES } from '../sync/syncAppearance';

/** Says whether the QR code can be verified yet. A refusal by the server links to its reason. */
export function PublicationRow({ dossierId }: { dossierId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = usePublicationState(dossierId);
  const { icon, color } = SYNC_APPEARANCES[state === 'published' ? 'synced' : state];
  return (
    <ListRow
      icon={icon}
      iconColor={color}
      title={t(`archive.publication.${state}.title`)}
      lines={[t(`archive.publication.${state}.message`)]}
      onPress={state === 'refused' ? () => navigation.navigate('SyncStatus') : undefined}
    />
  );
}
