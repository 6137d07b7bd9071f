import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Keyboard } from 'react-native';

import { useReadDossier, useUpdateDossier } from '../../hooks/dossier/useDraft';
import type { Phase } from '../../utils/dossier/schema';
import { advancePhase, getLastOpenStep, getNextStep, listSteps } from '../../utils/dossier/steps';
import type { MissingItem } from '../../utils/seal/v1/requirements';
import { openDraft } from './openDraft';
import type { StepProps } from './StepLayout';

interface DraftNavigation {
  /** Shows `phase`, by default the step that the draft has reached. */
  showStep(phase?: Phase): void;
  /** Moves on from `phase`. Does nothing and returns false while its checkpoint is not passed. */
  showNextStep(phase: Phase): boolean;
  /** Opens `phase` above the summary. If a checkpoint still precedes it, resumes the flow there. */
  editStep(phase: Phase, focusedItem?: MissingItem): void;
}

export function useDraftNavigation(dossierId: string): DraftNavigation {
  const navigation = useNavigation();
  const readDossier = useReadDossier(dossierId);
  const updateDossier = useUpdateDossier(dossierId);

  return useMemo(() => {
    function showStep(phase?: Phase): void {
      const dossier = readDossier();
      Keyboard.dismiss();
      if (dossier) openDraft(navigation, dossier, phase);
    }

    function advanceToStep(phase: Phase): void {
      updateDossier((dossier) => advancePhase(dossier, phase));
      showStep(phase);
    }

    function showNextStep(phase: Phase): boolean {
      const dossier = readDossier();
      const nextStep = dossier && getNextStep(dossier, phase);
      if (nextStep) advanceToStep(nextStep);
      return Boolean(nextStep);
    }

    function editStep(phase: Phase, focusedItem?: MissingItem): void {
      const dossier = readDossier();
      // The second tap of a double tap arrives after the screen has lost the focus.
      if (!dossier || !navigation.isFocused()) return;
      if (!listSteps(dossier).includes(phase)) return advanceToStep(getLastOpenStep(dossier));
      const params: StepProps = { dossierId, phase, isEditing: true, focusedItem };
      navigation.dispatch(StackActions.push('DraftStep', params));
    }

    return { showStep, showNextStep, editStep };
  }, [navigation, dossierId, readDossier, updateDossier]);
}
