import type { TFunction } from 'i18next';

import type { DossierData } from '../../utils/seal/v1/dossier';

export function describePosition(
  t: TFunction,
  { gpsStatus, gpsAccuracyM }: Pick<DossierData, 'gpsStatus' | 'gpsAccuracyM'>,
): string {
  if (gpsStatus !== 'recorded') return t('dossier.position.unavailable');
  if (gpsAccuracyM === null) return t('dossier.position.recorded');
  return t('dossier.position.recordedWithAccuracy', { accuracyM: Math.ceil(gpsAccuracyM) });
}
