import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { FieldMessage } from '../../../components/FieldMessage';
import { useAttestation } from '../../hooks/archive/useAttestation';
import type { VerifiedDossier } from '../../hooks/archive/useSealedDossier';

interface ShareAttestationButtonProps {
  dossier: VerifiedDossier;
  /** True to render the PDF in the background, ahead of the first tap. */
  isPreparedOnMount?: boolean;
  /** Called when the share sheet has closed, or has failed to open. */
  onShareEnd?(): void;
}

export function ShareAttestationButton({
  dossier,
  isPreparedOnMount = false,
  onShareEnd,
}: ShareAttestationButtonProps): ReactNode {
  const { t } = useTranslation();
  const { status, prepare, share } = useAttestation(dossier);
  useEffect(() => {
    if (isPreparedOnMount) prepare();
  }, [isPreparedOnMount, prepare]);
  return (
    <>
      {status === 'failed' && <FieldMessage error={t('archive.actions.shareFailed')} />}
      <Button
        variant="secondary"
        icon="share-variant-outline"
        label={t('archive.actions.sharePdf')}
        isBusy={status === 'sharing'}
        onPress={() => void share().then(onShareEnd)}
      />
    </>
  );
}
