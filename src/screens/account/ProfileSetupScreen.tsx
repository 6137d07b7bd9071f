import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandHeader } from '../../../components/BrandHeader';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ProfileFields } from '../../components/account/ProfileFields';
import { SignOutButton } from '../../components/account/SignOutButton';
import { SignaturePad } from '../../components/signature/SignaturePad';
import { useHardwareBack } from '../../hooks/account/useHardwareBack';
import { useCreateProfile } from '../../hooks/account/useProfile';
import { useProfileForm } from '../../hooks/account/useProfileForm';
import { type SignatureDraft, useSignatureDraft } from '../../hooks/account/useSignatureDraft';
import type { NurseIdentity } from '../../utils/nurse/profileForm';

interface SignatureStepProps {
  identity: NurseIdentity;
  signature: SignatureDraft;
  onBack(): void;
}

function SignatureStep({ identity, signature, onBack }: SignatureStepProps): ReactNode {
  const { t } = useTranslation();
  const createProfile = useCreateProfile();
  useHardwareBack(onBack);

  function finishSetup(): void {
    const strokes = signature.submit();
    if (strokes !== null) createProfile(identity, strokes);
  }

  return (
    <Screen
      header={<ScreenHeader label={t('account.setup.lastStep')} onBack={onBack} />}
      title={t('account.signature.title')}
      subtitle={t('account.signature.description')}
      footer={
        <>
          {signature.strokes.length === 0 && (
            <Button
              variant="text"
              label={t('account.setup.signLater')}
              onPress={() => createProfile(identity, [])}
            />
          )}
          <Button label={t('account.setup.finish')} onPress={finishSetup} />
        </>
      }
    >
      <SignaturePad draft={signature} />
    </Screen>
  );
}

/** The first sign-in of an account: identity, then signature. Going back keeps both. */
export function ProfileSetupScreen(): ReactNode {
  const { t } = useTranslation();
  const form = useProfileForm(null);
  const signature = useSignatureDraft();
  const [identity, setIdentity] = useState<NurseIdentity | null>(null);
  const submitIdentity = (): void => setIdentity(form.submit());

  if (identity !== null) {
    return <SignatureStep identity={identity} signature={signature} onBack={() => setIdentity(null)} />;
  }

  return (
    <Screen
      header={<BrandHeader trailing={<SignOutButton />} />}
      title={t('account.setup.title')}
      subtitle={t('account.setup.description')}
      footer={<Button label={t('common.continue')} onPress={submitIdentity} />}
    >
      <ProfileFields form={form} onSubmit={submitIdentity} />
    </Screen>
  );
}
