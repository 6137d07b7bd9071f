import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useDraft } from '../../hooks/dossier/useDraft';
import type { Phase } from '../../utils/dossier/schema';
import { canRecordObstacle } from '../../utils/dossier/steps';
import { DeleteDraftSheet } from './DeleteDraftSheet';
import { closeDraft } from './openDraft';
import { useDraftNavigation } from './useDraftNavigation';

export function DraftMenu({ dossierId, phase }: { dossierId: string; phase: Phase }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showStep } = useDraftNavigation(dossierId);
  const isObstacleOffered = useDraft(dossierId, ({ dossier }) => canRecordObstacle(dossier));
  const [openSheet, setOpenSheet] = useState<'menu' | 'deletion' | null>(null);

  function runAction(action: () => void): void {
    setOpenSheet(null);
    action();
  }

  return (
    <>
      <IconButton icon="dots-vertical" label={t('dossier.menu.title')} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <Sheet title={t('dossier.menu.title')} onDismiss={() => setOpenSheet(null)}>
          <Card>
            {isObstacleOffered && (
              <ListRow
                icon="scale-balance"
                title={t('dossier.menu.obstacle')}
                onPress={() => runAction(() => navigation.navigate('ForensicObstacle', { dossierId }))}
              />
            )}
            {phase !== 'summary' && (
              <ListRow
                icon="format-list-checks"
                title={t('dossier.menu.summary')}
                onPress={() => runAction(() => showStep('summary'))}
              />
            )}
            <ListRow
              icon="content-save-outline"
              title={t('dossier.menu.close')}
              onPress={() => runAction(() => closeDraft(navigation))}
            />
            <ListRow
              icon="trash-can-outline"
              iconColor="danger"
              title={t('dossier.menu.delete')}
              titleColor="danger"
              onPress={() => setOpenSheet('deletion')}
            />
          </Card>
          <Button variant="text" label={t('common.cancel')} onPress={() => setOpenSheet(null)} />
        </Sheet>
      )}
      {openSheet === 'deletion' && (
        <DeleteDraftSheet dossierId={dossierId} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
