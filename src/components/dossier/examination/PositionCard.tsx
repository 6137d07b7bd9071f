import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/Card';
import { FieldMessage } from '../../../../components/FieldMessage';
import { Notice } from '../../../../components/Notice';
import { Section } from '../../../../components/Section';
import { ValueRow } from '../../../../components/ValueRow';
import { useDraft } from '../../../hooks/dossier/useDraft';
import { usePosition } from '../../../hooks/dossier/usePosition';
import { useOpenSettings } from '../../../hooks/useOpenSettings';
import { canRecordPosition } from '../../../utils/dossier/position';
import { describePosition } from '../describePosition';

export function PositionCard({ dossierId }: { dossierId: string }): ReactNode {
  const { t } = useTranslation();
  const description = useDraft(dossierId, ({ dossier }) => describePosition(t, dossier));
  const canRecord = useDraft(dossierId, ({ dossier }) => canRecordPosition(dossier));
  const { requestStatus, requestPosition } = usePosition(dossierId);
  const openSettings = useOpenSettings();
  const isSearching = requestStatus === 'searching';
  const canRetry = canRecord && !isSearching;
  return (
    <Section title={t('dossier.position.section')}>
      <Card>
        <ValueRow
          label={t('dossier.position.label')}
          value={isSearching ? t('dossier.position.searching') : description}
          valueColor={canRetry ? 'warning' : 'text'}
          action={canRetry ? { label: t('common.retry'), onPress: () => void requestPosition() } : undefined}
        />
      </Card>
      {canRetry && requestStatus === 'idle' && <FieldMessage hint={t('dossier.position.retryHint')} />}
      {canRetry && requestStatus === 'denied' && (
        <Notice
          icon="map-marker-off-outline"
          message={t('dossier.position.denied')}
          action={{ label: t('common.openSettings'), onPress: () => void openSettings() }}
        />
      )}
    </Section>
  );
}
