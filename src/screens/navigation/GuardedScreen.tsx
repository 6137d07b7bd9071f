import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import { DoubleTapGuard } from '../../../components/DoubleTapGuard';

/** For a screen whose buttons lie where those of the previous one did. */
export function GuardedScreen({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      {children}
      <DoubleTapGuard isFocused={useIsFocused()} />
    </>
  );
}
