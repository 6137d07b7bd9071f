import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/Button';
import { Sheet } from '../../../../components/Sheet';
import type { Summary } from '../../../hooks/dossier/useSummary';
import type { TimeConflict } from '../../../utils/dossier/timeConflicts';
import type { MissingItem } from '../../../utils/seal/v1/requirements';
import { PendingDictationNotice } from '../../capture/PendingDictationNotice';
import { MissingItemsNotice, TimeConflictsNotice } from './ReviewNotices';

interface SealButtonProps {
  summary: Summary;
  onSelectItem(item: MissingItem): void;
  onSelectConflict(conflict: TimeConflict): void;
}

/**
 * Opens the seal confirmation, or first says what stands in the way. Missing items and a pending
 * dictation block sealing; times that run backwards only need an acknowledgement.
 */
export function SealButton({ summary, onSelectItem, onSelectConflict }: SealButtonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { dossier, missingItems, timeConflicts, hasPendingDictation } = summary;
  const isBlocked = missingItems.length > 0 || hasPendingDictation;
  const needsReview = isBlocked || timeConflicts.length > 0;
  // A dictation can be transcribed or discarded while the sheet is open.
  if (isSheetOpen && !needsReview) setIsSheetOpen(false);

  function openConfirmation(): void {
    setIsSheetOpen(false);
    navigation.navigate('SealConfirmation', { dossierId: dossier.id });
  }

  return (
    <>
      <Button
        label={t('dossier.summary.seal')}
        onPress={needsReview ? () => setIsSheetOpen(true) : openConfirmation}
      />
      {isSheetOpen && (
        <Sheet
          title={t('dossier.summary.reviewTitle')}
          message={t('dossier.summary.reviewMessage')}
          onDismiss={() => setIsSheetOpen(false)}
        >
          <MissingItemsNotice
            items={missingItems}
            onSelect={(item) => {
              setIsSheetOpen(false);
              onSelectItem(item);
            }}
          />
          <PendingDictationNotice dossierId={dossier.id} />
          <TimeConflictsNotice
            conflicts={timeConflicts}
            onSelect={(conflict) => {
              setIsSheetOpen(false);
              onSelectConflict(conflict);
            }}
          />
          {!isBlocked && (
            <Button variant="secondary" label={t('dossier.summary.sealAnyway')} onPress={openConfirmation} />
          )}
          <Button variant="text" label={t('dossier.backToSummary')} onPress={() => setIsSheetOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
