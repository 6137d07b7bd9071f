import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { SignaturePad } from '../../components/signature/SignaturePad';
import { useUpdateProfile } from '../../hooks/account/useProfile';
import { useSignatureDraft } from '../../hooks/account/useSignatureDraft';
import { CURRENT_SIGNATURE_VERSION } from '../../utils/nurse/schema';
import type { RootScreenProps } from '../navigation/stack';

/** The current signature stays in the profile until a new one is saved. */
export function SignatureScreen({ navigation }: RootScreenProps<'Signature'>): ReactNode {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  const signature = useSignatureDraft();
  const [isSaved, setIsSaved] = useState(false);

  function saveSignature(): void {
    const signatureStrokes = signature.submit();
    if (signatureStrokes === null) return;
    updateProfile({ signatureStrokes, signatureVersion: CURRENT_SIGNATURE_VERSION });
    setIsSaved(true);
  }

  return (
    <Screen
      header={<ScreenHeader label={t('account.profile.title')} onBack={navigation.goBack} />}
      title={t('account.signature.title')}
      subtitle={t('account.signature.description')}
      footer={<Button label={t('account.signature.save')} onPress={saveSignature} />}
    >
      <SignaturePad draft={signature} />
      <DiscardGuard hasChanges={signature.strokes.length > 0} isSaved={isSaved} />
    </Screen>
  );
}
