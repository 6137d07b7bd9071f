import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { LoadingState } from '../../../components/LoadingState';
import { Screen } from '../../../components/Screen';
import { useSealedDossier, type VerifiedDossier } from '../../hooks/archive/useSealedDossier';

const FAILURE_STYLES = {
  unreadable: { icon: 'file-alert-outline', iconColor: 'danger' },
  altered: { icon: 'shield-alert-outline', iconColor: 'danger' },
  unsupported_version: { icon: 'cellphone-arrow-down', iconColor: 'primary' },
} as const;

interface SealedDossierGateProps {
  dossierId: string;
  /** The header of the screens that stand in for `children`. */
  header: ReactNode;
  children(dossier: VerifiedDossier, reload: () => void): ReactNode;
}

/** Renders `children` only for a seal that verifies, so that nothing of an altered one is shown. */
export function SealedDossierGate({ dossierId, header, children }: SealedDossierGateProps): ReactNode {
  const { t } = useTranslation();
  const { state, reload } = useSealedDossier(dossierId);
  if (state.status === 'valid') return children(state.dossier, reload);
  return (
    <Screen header={header}>
      {state.status === 'loading' ? (
        <LoadingState label={t('archive.verifying')} />
      ) : (
        <EmptyState
          headingLevel={1}
          {...FAILURE_STYLES[state.status]}
          title={t(`archive.failures.${state.status}.title`)}
          message={t(`archive.failures.${state.status}.message`)}
        >
          {state.status === 'unreadable' && (
            <Button variant="text" label={t('common.retry')} onPress={reload} />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}
