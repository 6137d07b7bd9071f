import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { Icon, type IconName } from './Icon';
import { rowStyles } from './rowStyles';
import { SIZES, SPACING } from './theme/tokens';
import { Touchable } from './Touchable';
import { useChoiceStyle } from './useChoiceStyle';

interface ChoiceRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  isSelected: boolean;
  onPress(): void;
}

/** One option of a `ChoiceGroup`. */
export function ChoiceRow({ title, description, icon, isSelected, onPress }: ChoiceRowProps): ReactNode {
  const choiceStyle = useChoiceStyle(isSelected);
  return (
    <Touchable
      role="radio"
      label={description === undefined ? title : `${title}, ${description}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[choiceStyle, styles.option]}
      contentStyle={rowStyles.row}
    >
      {icon && <Icon name={icon} color="primary" />}
      <View style={rowStyles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <FieldMessage hint={description} />
      </View>
      {isSelected && <Icon name="check" color="primary" />}
    </Touchable>
  );
}

export function ChoiceGroup({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: SIZES.row },
  group: { gap: SPACING.md },
});
