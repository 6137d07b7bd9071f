import { isCorrection } from './examination';
import type { DraftDossier, Phase } from './schema';
import { hasActiveDeclaration } from './withdrawal';

/** The step that a draft has reached, or what remains to be done once the steps are over. */
type DraftStatus =
  Exclude<Phase, 'declaration' | 'summary'> | 'to_declare' | 'to_seal' | 'refusal_to_seal' | 'correction';

export function getDraftStatus(dossier: DraftDossier): DraftStatus {
  const { phase, outcome } = dossier;
  if (isCorrection(dossier)) return 'correction';
  if (phase !== 'declaration' && phase !== 'summary') return phase;
  if (outcome === 'refused') return 'refusal_to_seal';
  return outcome === 'certified' && !hasActiveDeclaration(dossier) ? 'to_declare' : 'to_seal';
}
