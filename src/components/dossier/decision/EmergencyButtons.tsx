import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/Button';
import { FieldMessage } from '../../../../components/FieldMessage';
import { SPACING } from '../../../../components/theme/tokens';
import { useDraft } from '../../../hooks/dossier/useDraft';
import { useEmergencyDialer } from '../../../hooks/dossier/useEmergencyDialer';
import { canLogCall, EMERGENCY_NUMBERS, type EmergencyRecipient } from '../../../utils/dossier/calls';

const RECIPIENTS: EmergencyRecipient[] = ['samu', 'police'];

/** Dials 15 or 17, and leaves the call form open for when the nurse hangs up. */
export function EmergencyButtons({ dossierId }: { dossierId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAddCall = useDraft(dossierId, ({ dossier }) => canLogCall(dossier));
  const { failedNumber, dialNumber } = useEmergencyDialer();

  async function callRecipient(recipient: EmergencyRecipient): Promise<void> {
    const isDialled = await dialNumber(recipient);
    if (isDialled && canAddCall) navigation.navigate('CallLog', { dossierId, callRecipient: recipient });
  }

  return (
    <>
      <View style={styles.row}>
        {RECIPIENTS.map((recipient) => (
          <View key={recipient} style={styles.button}>
            <Button
              variant="secondary"
              icon="phone-outline"
              label={t('dossier.calls.dial', { phoneNumber: EMERGENCY_NUMBERS[recipient] })}
              onPress={() => void callRecipient(recipient)}
            />
          </View>
        ))}
      </View>
      {failedNumber !== null && (
        <FieldMessage error={t('dossier.calls.dialFailed', { phoneNumber: failedNumber })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
