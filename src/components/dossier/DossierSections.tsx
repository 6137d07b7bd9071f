import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import type { Phase } from '../../utils/dossier/schema';
import { listSteps } from '../../utils/dossier/steps';
import type { DossierData } from '../../utils/seal/v1/dossier';
import { CallRow } from './CallRow';
import {
  listDecisionRows,
  listDeclarationRows,
  listExaminationRows,
  listHandoverRows,
  listIdentityRows,
  listPreparationRows,
  listScopeRows,
  type ScopeWording,
  type SectionRow,
} from './summary/sectionRows';
import { SummarySection } from './summary/SummarySection';

interface DossierSectionsProps {
  dossier: DossierData;
  /** The wording that a seal holds. Defaults to the current one. */
  scopeWording?: ScopeWording;
  /** True when the screen shows the decision and the calls by itself. */
  isDecisionHidden?: boolean;
  /** Adds a link to each section whose step applies to the dossier. */
  onEdit?(phase: Phase): void;
}

/** Every section of a draft or of a sealed dossier. Withdrawn entries show only as withdrawn. */
export function DossierSections({
  dossier,
  scopeWording,
  isDecisionHidden = false,
  onEdit,
}: DossierSectionsProps): ReactNode {
  const { t } = useTranslation();
  const steps = listSteps(dossier);

  function renderSection(phase: Phase, title: string, rows: SectionRow[], hasEntries = false): ReactNode {
    const isApplicable = steps.includes(phase);
    if (!isApplicable && !hasEntries) return null;
    const editSection = onEdit && isApplicable ? () => onEdit(phase) : undefined;
    return <SummarySection title={title} rows={rows} onEdit={editSection} />;
  }

  const hasWithdrawnIdentity = dossier.identityWithdrawnAt !== null;
  const hasExamination = dossier.examinedAt !== null;
  const hasOutcome = dossier.outcome !== null;
  const hasDeclaration = dossier.certDeclMode !== null;
  return (
    <>
      {renderSection(
        'identity',
        t('dossier.sections.deceased'),
        listIdentityRows(t, dossier),
        hasWithdrawnIdentity,
      )}
      {renderSection('preparation', t('dossier.sections.call'), listPreparationRows(t, dossier))}
      {renderSection('arrival', t('dossier.sections.scope'), listScopeRows(t, dossier, scopeWording), true)}
      {renderSection(
        'onsite',
        t('dossier.sections.examination'),
        listExaminationRows(t, dossier),
        hasExamination,
      )}
      {!isDecisionHidden &&
        renderSection('decision', t('dossier.sections.decision'), listDecisionRows(t, dossier), hasOutcome)}
      {!isDecisionHidden && dossier.callLogs.length > 0 && (
        <Section title={t('dossier.calls.section')}>
          <Card>
            {dossier.callLogs.map((callLog) => (
              <CallRow key={callLog.id} callLog={callLog} />
            ))}
          </Card>
        </Section>
      )}
      {renderSection('handover', t('dossier.sections.handover'), listHandoverRows(t, dossier))}
      {renderSection(
        'declaration',
        t('dossier.sections.certificate'),
        listDeclarationRows(t, dossier),
        hasDeclaration,
      )}
    </>
  );
}
