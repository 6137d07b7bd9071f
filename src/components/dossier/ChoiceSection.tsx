import type { PropsWithChildren, ReactNode } from 'react';

import { ChoiceChips } from '../../../components/ChoiceChips';
import { Section } from '../../../components/Section';

interface ChoiceSectionProps<Value> {
  title: string;
  values: readonly Value[];
  getLabel(value: Value): string;
  value: Value | null;
  onChange(value: Value): void;
  isGrid?: boolean;
}

/** A titled single choice among stored values. Children follow the options. */
export function ChoiceSection<Value>({
  title,
  values,
  getLabel,
  value,
  onChange,
  isGrid,
  children,
}: PropsWithChildren<ChoiceSectionProps<Value>>): ReactNode {
  const options = values.map((option) => ({ value: option, label: getLabel(option) }));
  return (
    <Section title={title}>
      <ChoiceChips label={title} options={options} value={value} onChange={onChange} isGrid={isGrid} />
      {children}
    </Section>
  );
}
