import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { rowStyles } from './rowStyles';
import { type Status, StatusTag } from './StatusTag';
import type { ColorRole, TextVariant } from './theme/tokens';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  /** `section` for a person's name. */
  titleVariant?: TextVariant;
  titleColor?: ColorRole;
  /** Secondary lines; empty ones are skipped. */
  lines?: string[];
  status?: Status;
  icon?: IconName;
  iconColor?: ColorRole;
  /** Makes the whole row a button. */
  onPress?(): void;
  /** Defaults to a chevron on a pressable row. */
  trailing?: ReactNode;
}

/** A row of a `Card`. */
export function ListRow({
  title,
  titleVariant = 'body',
  titleColor,
  lines = [],
  status,
  icon,
  iconColor = 'primary',
  onPress,
  trailing = onPress && <Icon name="chevron-right" color="muted" />,
}: ListRowProps): ReactNode {
  const visibleLines = lines.filter((line) => line !== '');
  const content = (
    <>
      {icon && <Icon name={icon} color={iconColor} />}
      <View style={rowStyles.texts}>
        <AppText variant={titleVariant} color={titleColor}>
          {title}
        </AppText>
        {visibleLines.map((line, index) => (
          <AppText key={index} variant="secondary" color="muted">
            {line}
          </AppText>
        ))}
        {status && <StatusTag {...status} />}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={rowStyles.row}>{content}</View>;
  const label = [title, ...visibleLines, ...(status ? [status.label] : [])].join(', ');
  return (
    <Touchable label={label} onPress={onPress} contentStyle={rowStyles.row}>
      {content}
    </Touchable>
  );
}
