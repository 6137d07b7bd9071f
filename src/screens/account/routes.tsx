import type { ReactNode } from 'react';

import { Stack } from '../navigation/stack';
import { EditProfileScreen } from './EditProfileScreen';
import { PasswordScreen } from './PasswordScreen';
import { SignatureScreen } from './SignatureScreen';

export type AccountRoutes = {
  EditProfile: { focusedField?: 'rpps' } | undefined;
  Signature: undefined;
  Password: undefined;
};

export function renderAccountScreens(): ReactNode {
  return (
    <>
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      {/* A stroke that starts near the left edge must not trigger the iOS swipe back. */}
      <Stack.Screen name="Signature" component={SignatureScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="Password" component={PasswordScreen} />
    </>
  );
}
