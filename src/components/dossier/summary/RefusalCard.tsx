import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/Card';
import { ListRow } from '../../../../components/ListRow';
import { getRefusalKind } from '../../../utils/dossier/scope';
import { formatTimestamp } from '../../../utils/format/timestamp';
import type { DossierData } from '../../../utils/seal/v1/dossier';
import { findFailedCondition } from '../../../utils/seal/v1/requirements';

interface RefusalCardProps {
  dossier: DossierData;
  onCorrectAnswer(): void;
  onEditReason(): void;
  onReviewDecision(): void;
}

/** Why the dossier is refused, and the way back from a mistake. */
export function RefusalCard({
  dossier,
  onCorrectAnswer,
  onEditReason,
  onReviewDecision,
}: RefusalCardProps): ReactNode {
  const { t } = useTranslation();
  const failedCondition = findFailedCondition(dossier);
  const reason =
    failedCondition === null
      ? dossier.refusalReason
      : t('dossier.refusal.failedCondition', { condition: t(`domain.scopeConditions.${failedCondition}`) });
  const refusedAt =
    dossier.decisionAt && t('dossier.refusal.refusedAt', { timestamp: formatTimestamp(dossier.decisionAt) });
  return (
    <Card>
      <ListRow
        icon="scale-balance"
        title={t(`dossier.refusal.kinds.${getRefusalKind(dossier)}`)}
        titleVariant="bodyStrong"
        lines={[reason, refusedAt ?? '']}
      />
      {failedCondition !== null && <ListRow title={t('dossier.refusal.correct')} onPress={onCorrectAnswer} />}
      {failedCondition === null && <ListRow title={t('dossier.refusal.editReason')} onPress={onEditReason} />}
      {failedCondition === null && (
        <ListRow title={t('dossier.refusal.changeDecision')} onPress={onReviewDecision} />
      )}
    </Card>
  );
}
