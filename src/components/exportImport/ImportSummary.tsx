import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useAnnouncement } from '../../../components/useAnnouncement';
import type { ImportResult } from '../../context/export/importAccount';
import { CountRow } from './CountRow';

interface ImportSummaryProps {
  header: ReactNode;
  result: ImportResult;
  onDone(): void;
}

export function ImportSummary({ header, result, onDone }: ImportSummaryProps): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'exportImport' });
  const { addedSealCount, addedDraftCount, skippedCount, alteredCount } = result;
  const title = t(addedSealCount + addedDraftCount > 0 ? 'import.doneTitle' : 'import.nothingAddedTitle');
  useAnnouncement(title);
  return (
    <Screen header={header} title={title} footer={<Button label={t('done')} onPress={onDone} />}>
      {alteredCount > 0 && (
        <Notice
          tone="danger"
          title={t('import.alteredTitle', { count: alteredCount })}
          message={t('import.alteredMessage', { count: alteredCount })}
        />
      )}
      <Card>
        <CountRow icon="archive-outline" label={t('import.addedSeals')} count={addedSealCount} />
        <CountRow icon="file-document-edit-outline" label={t('import.addedDrafts')} count={addedDraftCount} />
        <CountRow icon="check" label={t('import.skipped')} count={skippedCount} />
      </Card>
      {addedSealCount > 0 && <Notice icon="cloud-upload-outline" message={t('import.publication')} />}
    </Screen>
  );
}
