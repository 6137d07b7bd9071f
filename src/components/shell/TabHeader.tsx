import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BrandHeader } from '../../../components/BrandHeader';
import { SyncBadge } from '../sync/SyncBadge';

export function TabHeader(): ReactNode {
  const navigation = useNavigation();
  return <BrandHeader trailing={<SyncBadge onPress={() => navigation.navigate('SyncStatus')} />} />;
}
