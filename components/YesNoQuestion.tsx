import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { ChoiceChips } from './ChoiceChips';
import { FieldMessage } from './FieldMessage';
import { SPACING } from './theme/tokens';

interface YesNoQuestionProps {
  question: string;
  hint?: string;
  value: boolean | null;
  onChange(value: boolean): void;
}

export function YesNoQuestion({ question, hint, value, onChange }: YesNoQuestionProps): ReactNode {
  const { t } = useTranslation();
  const options = [
    { value: true, label: t('common.yes') },
    { value: false, label: t('common.no') },
  ];
  return (
    <View style={styles.question}>
      <View>
        <AppText>{question}</AppText>
        <FieldMessage hint={hint} />
      </View>
      <ChoiceChips label={question} options={options} value={value} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({ question: { gap: SPACING.sm } });
