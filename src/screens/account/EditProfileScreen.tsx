import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ProfileFields } from '../../components/account/ProfileFields';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { useNurse, useUpdateProfile } from '../../hooks/account/useProfile';
import { useProfileForm } from '../../hooks/account/useProfileForm';
import { hasProfileChanged } from '../../utils/nurse/profileForm';
import type { RootScreenProps } from '../navigation/stack';

export function EditProfileScreen({ navigation, route }: RootScreenProps<'EditProfile'>): ReactNode {
  const { t } = useTranslation();
  const nurse = useNurse();
  const updateProfile = useUpdateProfile();
  const form = useProfileForm(nurse);
  const [isSaved, setIsSaved] = useState(false);

  function saveProfile(): void {
    const identity = form.submit();
    if (identity === null) return;
    updateProfile(identity);
    setIsSaved(true);
  }

  return (
    <Screen
      header={<ScreenHeader label={t('account.profile.title')} onBack={navigation.goBack} />}
      title={t('account.profile.editTitle')}
      subtitle={t('account.profile.editDescription')}
      footer={<Button label={t('common.save')} onPress={saveProfile} />}
    >
      <ProfileFields
        form={form}
        isRppsFocused={route.params?.focusedField === 'rpps'}
        onSubmit={saveProfile}
      />
      <DiscardGuard hasChanges={hasProfileChanged(form.values, nurse)} isSaved={isSaved} />
    </Screen>
  );
}
