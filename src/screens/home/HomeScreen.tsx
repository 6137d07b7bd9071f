import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ReadOnlyNotice } from '../../components/account/ReadOnlyNotice';
import { WeeklyCard } from '../../components/archive/WeeklyCard';
import { DraftList } from '../../components/home/DraftList';
import { TabHeader } from '../../components/shell/TabHeader';
import { RestoreProgress } from '../../components/sync/RestoreProgress';
import { useCanEdit } from '../../hooks/account/useCanEdit';
import { useAddDraft } from '../../hooks/dossier/useAddDraft';
import { createDraft } from '../../utils/dossier/createDraft';
import { openDraft } from '../dossier/openDraft';

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addDraft = useAddDraft();
  const canEdit = useCanEdit();

  function startDossier(): void {
    // The second tap of a double tap arrives once the first has taken the focus away.
    if (navigation.isFocused()) openDraft(navigation, addDraft(createDraft));
  }

  return (
    <Screen
      hasTabBar
      header={<TabHeader />}
      title={t('home.title')}
      footer={canEdit && <Button icon="plus" label={t('home.newDossier')} onPress={startDossier} />}
    >
      <ReadOnlyNotice />
      <RestoreProgress />
      <DraftList onOpen={(dossier) => openDraft(navigation, dossier)} />
      <WeeklyCard />
    </Screen>
  );
}
