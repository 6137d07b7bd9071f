import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import type { IconName } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';

/** A row of a `Card`, which screen readers hear as one sentence. */
export function CountRow({
  icon,
  label,
  count,
}: {
  icon: IconName;
  label: string;
  count: number;
}): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}, ${count}`}>
      <ListRow icon={icon} title={label} trailing={<AppText variant="bodyStrong">{count}</AppText>} />
    </View>
  );
}
