import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/Card';
import { CheckboxRow } from '../../../../components/CheckboxRow';
import { ChoiceChips } from '../../../../components/ChoiceChips';
import { Notice } from '../../../../components/Notice';
import { Question } from '../../../../components/Question';
import { YesNoQuestion } from '../../../../components/YesNoQuestion';
import { useDraft, useUpdateDossier } from '../../../hooks/dossier/useDraft';
import {
  listFuneralContactRoles,
  listNotifiableParties,
  toggleNotifiedParty,
} from '../../../utils/dossier/handover';
import { StepLayout, type StepProps } from '../StepLayout';

export function HandoverStep(step: StepProps): ReactNode {
  const { t } = useTranslation();
  const values = useDraft(step.dossierId, ({ dossier }) => {
    const { locationType, batteryProsthesis, familyInformed, notifiedParties, funeralContactRole } = dossier;
    return { locationType, batteryProsthesis, familyInformed, notifiedParties, funeralContactRole };
  });
  const updateDossier = useUpdateDossier(step.dossierId);
  return (
    <StepLayout step={step} title={t('dossier.handover.title')}>
      <YesNoQuestion
        question={t('dossier.handover.prosthesis')}
        hint={t('dossier.handover.prosthesisHint')}
        value={values.batteryProsthesis}
        onChange={(batteryProsthesis) => updateDossier((dossier) => ({ ...dossier, batteryProsthesis }))}
      />
      {values.batteryProsthesis === true && (
        <Notice tone="warning" message={t('dossier.handover.prosthesisNotice')} />
      )}
      <YesNoQuestion
        question={t('dossier.handover.family')}
        value={values.familyInformed}
        onChange={(familyInformed) => updateDossier((dossier) => ({ ...dossier, familyInformed }))}
      />
      <Question question={t('dossier.handover.notified')}>
        <Card>
          {listNotifiableParties(values.locationType).map((party) => (
            <CheckboxRow
              key={party}
              label={t(`domain.notifiedParties.${party}`)}
              isChecked={values.notifiedParties.includes(party)}
              onChange={() => updateDossier((dossier) => toggleNotifiedParty(dossier, party))}
            />
          ))}
        </Card>
      </Question>
      <Question question={t('dossier.handover.funeral')}>
        <ChoiceChips
          isGrid
          label={t('dossier.handover.funeral')}
          options={listFuneralContactRoles(values.locationType).map((role) => ({
            value: role,
            label: t(`domain.funeralContactRoles.${role}`),
          }))}
          value={values.funeralContactRole}
          onChange={(funeralContactRole) => updateDossier((dossier) => ({ ...dossier, funeralContactRole }))}
        />
      </Question>
    </StepLayout>
  );
}
