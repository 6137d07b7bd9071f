import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Heading } from '../../../../components/Heading';
import { SPACING } from '../../../../components/theme/tokens';
import { useColors } from '../../../../components/theme/useColors';
import { useUpdateDossier } from '../../../hooks/dossier/useDraft';
import { acknowledgeRespect } from '../../../utils/dossier/examination';
import { StepLayout, type StepProps } from '../StepLayout';

export function RespectStep(step: StepProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const updateDossier = useUpdateDossier(step.dossierId);
  return (
    <StepLayout
      step={step}
      continueLabel={t('dossier.respect.action')}
      onContinue={() => updateDossier(acknowledgeRespect)}
    >
      <View style={styles.content}>
        <Heading variant="display" style={styles.text}>
          {t('dossier.respect.title')}
        </Heading>
        <View style={[styles.rule, { backgroundColor: colors.outline }]} />
        <AppText color="muted" style={styles.text}>
          {t('dossier.respect.message')}
        </AppText>
      </View>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.md,
  },
  rule: { width: 40, height: 1 },
  text: { textAlign: 'center' },
});
