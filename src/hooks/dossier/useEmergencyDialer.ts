import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { EMERGENCY_NUMBERS, type EmergencyRecipient } from '../../utils/dossier/calls';

interface EmergencyDialer {
  /** The number of the last call that the device could not place. */
  failedNumber: string | null;
  /** Resolves to true once the phone app has opened. */
  dialNumber(recipient: EmergencyRecipient): Promise<boolean>;
}

export function useEmergencyDialer(): EmergencyDialer {
  const { linking } = useServices();
  const [failedNumber, setFailedNumber] = useState<string | null>(null);

  async function dialNumber(recipient: EmergencyRecipient): Promise<boolean> {
    const phoneNumber = EMERGENCY_NUMBERS[recipient];
    setFailedNumber(null);
    try {
      await linking.openUrl(`tel:${phoneNumber}`);
      return true;
    } catch {
      setFailedNumber(phoneNumber);
      return false;
    }
  }

  return { failedNumber, dialNumber };
}
