import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ChoiceChips } from '../../../components/ChoiceChips';
import { SPACING } from '../../../components/theme/tokens';
import { type Outcome, OUTCOMES } from '../../utils/seal/v1/dossier';

interface OutcomeFilterProps {
  /** Null for every outcome. */
  outcome: Outcome | null;
  onChange(outcome: Outcome | null): void;
}

export function OutcomeFilter({ outcome, onChange }: OutcomeFilterProps): ReactNode {
  const { t } = useTranslation();
  const options = [null, ...OUTCOMES].map((value) => ({
    value,
    label: t(`archive.filter.${value ?? 'all'}`),
  }));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.content}
    >
      <ChoiceChips
        isSingleLine
        label={t('archive.filter.label')}
        options={options}
        value={outcome}
        onChange={onChange}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bleed: { marginHorizontal: -SPACING.gutter },
  content: { paddingHorizontal: SPACING.gutter },
});
