import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChips } from './ChoiceChips';
import { Question } from './Question';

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
    <Question question={question} hint={hint}>
      <ChoiceChips label={question} options={options} value={value} onChange={onChange} />
    </Question>
  );
}
