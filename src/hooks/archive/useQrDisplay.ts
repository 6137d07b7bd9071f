import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { buildVerificationUrl } from '../../utils/seal/fingerprint';
import { useAccountActions } from '../useAccount';

interface QrDisplay {
  verificationUrl: string;
  isVisible: boolean;
  hasBrightnessFailed: boolean;
  show(): void;
}

/** Shows the code at full brightness until the app stops being active. Only `show` brings it back. */
export function useQrDisplay(dossierId: string, verifyToken: string): QrDisplay {
  const { appState, brightness, config } = useServices();
  const { recordAuditEvent } = useAccountActions();
  const [isVisible, setIsVisible] = useState(() => appState.getStatus() === 'active');
  const [hasBrightnessFailed, setHasBrightnessFailed] = useState(false);

  useEffect(
    () =>
      appState.subscribe((status) => {
        if (status !== 'active') setIsVisible(false);
      }),
    [appState],
  );

  useEffect(() => {
    if (!isVisible) return;
    const reportFailure = (): void => setHasBrightnessFailed(true);
    recordAuditEvent(dossierId, 'qr_shown');
    brightness.raiseBrightness().catch(reportFailure);
    return () => void brightness.restoreBrightness().catch(reportFailure);
  }, [isVisible, brightness, recordAuditEvent, dossierId]);

  return {
    verificationUrl: buildVerificationUrl(config.verificationBaseUrl, verifyToken),
    isVisible,
    hasBrightnessFailed,
    show: () => setIsVisible(true),
  };
}
