import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import type { ImportFailure } from '../../hooks/exportImport/useImport';

interface ImportFileChoiceProps {
  header: ReactNode;
  failure?: ImportFailure;
  isOpening?: boolean;
  onPick(): void;
}

export function ImportFileChoice({ header, failure, isOpening, onPick }: ImportFileChoiceProps): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'exportImport.import' });
  return (
    <Screen
      header={header}
      title={t('title')}
      subtitle={t('subtitle')}
      footer={<Button icon="folder-open-outline" label={t('pick')} isBusy={isOpening} onPress={onPick} />}
    >
      {failure && (
        <Notice
          tone="danger"
          title={t(`failures.${failure}.title`)}
          message={t(`failures.${failure}.message`)}
        />
      )}
      <Card>
        <ListRow
          icon="check-decagram-outline"
          title={t('verifiedTitle')}
          titleVariant="bodyStrong"
          lines={[t('verifiedMessage')]}
        />
        <ListRow
          icon="archive-plus-outline"
          title={t('additiveTitle')}
          titleVariant="bodyStrong"
          lines={[t('additiveMessage')]}
        />
      </Card>
    </Screen>
  );
}
