import { useMemo, useRef, useState } from 'react';

import { getAttestationPdf } from '../../context/attestation/getAttestationPdf';
import { useServices } from '../../context/ServicesContext';
import type { FileLocation } from '../../services/device/types';
import { useAccountActions } from '../useAccount';
import type { VerifiedDossier } from './useSealedDossier';

const FILE_NAME_FINGERPRINT_LENGTH = 8;

interface Attestation {
  status: 'idle' | 'sharing' | 'failed';
  /** Renders and stores the PDF without making the screen wait. */
  prepare(): void;
  share(): Promise<void>;
}

/** The file name travels with the PDF, so it names no patient. */
function getSharedFileLocation(fingerprint: string): FileLocation {
  const reference = fingerprint.slice(0, FILE_NAME_FINGERPRINT_LENGTH).toUpperCase();
  return { root: 'cache', path: `attestation-${reference}.pdf` };
}

export function useAttestation({ dossierId, seal, content }: VerifiedDossier): Attestation {
  const services = useServices();
  const actions = useAccountActions();
  const [status, setStatus] = useState<Attestation['status']>('idle');
  const pendingPdf = useRef<Promise<Uint8Array | null> | null>(null);

  const commands = useMemo(() => {
    // A tap during the background rendering waits for it rather than starting another.
    function loadPdf(): Promise<Uint8Array | null> {
      pendingPdf.current ??= getAttestationPdf(services, actions, seal, content).finally(() => {
        pendingPdf.current = null;
      });
      return pendingPdf.current;
    }

    async function sharePdf(): Promise<void> {
      const pdf = await loadPdf();
      if (pdf === null) throw new Error(`Cannot share dossier ${dossierId}: a refusal has no attestation`);
      const location = getSharedFileLocation(seal.fingerprint);
      try {
        await services.files.writeFile(location, pdf);
        await services.sharing.shareFile(location, 'application/pdf');
        actions.recordAuditEvent(dossierId, 'pdf_shared');
      } finally {
        await services.files.deleteFile(location);
      }
    }

    return {
      prepare: () => void loadPdf().catch(() => setStatus('failed')),
      share: () => {
        setStatus('sharing');
        return sharePdf().then(
          () => setStatus('idle'),
          () => setStatus('failed'),
        );
      },
    };
  }, [services, actions, dossierId, seal, content]);

  return { status, ...commands };
}
