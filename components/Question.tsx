import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { SPACING } from './theme/tokens';

interface QuestionProps {
  question: string;
  hint?: string;
}

/** A question above its options, which are the children. */
export function Question({ question, hint, children }: PropsWithChildren<QuestionProps>): ReactNode {
  return (
    <View style={styles.question}>
      <View>
        <AppText>{question}</AppText>
        <FieldMessage hint={hint} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ question: { gap: SPACING.sm } });
