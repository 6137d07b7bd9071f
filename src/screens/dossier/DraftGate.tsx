import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { type DraftAccess, useDraftAccess } from '../../hooks/dossier/useDraftAccess';
import { closeDraft, resetAboveTabs } from './openDraft';
import { ReadOnlyDraftScreen } from './ReadOnlyDraftScreen';

interface ClosedDraftProps {
  dossierId: string;
  access: Exclude<DraftAccess, 'editable'>;
}

function ClosedDraft({ dossierId, access }: ClosedDraftProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const route = useRoute();

  // Every earlier step would show this same view, so going back must lead straight to the tabs.
  useEffect(() => {
    if (isFocused) resetAboveTabs(navigation, [route]);
  }, [isFocused, navigation, route]);

  if (!isFocused) return <Screen />;
  if (access !== 'gone') return <ReadOnlyDraftScreen dossierId={dossierId} access={access} />;
  return (
    <Screen footer={<Button label={t('dossier.gone.action')} onPress={() => closeDraft(navigation)} />}>
      <EmptyState
        icon="file-lock-outline"
        title={t('dossier.gone.title')}
        message={t('dossier.gone.message')}
      />
    </Screen>
  );
}

/** Renders `children` only while the draft exists and this device may edit it. */
export function DraftGate({ dossierId, children }: PropsWithChildren<{ dossierId: string }>): ReactNode {
  const access = useDraftAccess(dossierId);
  return access === 'editable' ? children : <ClosedDraft dossierId={dossierId} access={access} />;
}
