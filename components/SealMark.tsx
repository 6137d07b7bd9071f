import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { SEAL_MARK } from './theme/tokens';
import { useColors } from './theme/useColors';

export function SealMark({ size = SEAL_MARK.size }: { size?: number }): ReactNode {
  const colors = useColors();
  const center = SEAL_MARK.size / 2;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${SEAL_MARK.size} ${SEAL_MARK.size}`}>
        <G fill="none" stroke={colors.seal}>
          <Circle
            cx={center}
            cy={center}
            r={SEAL_MARK.tickRadius}
            strokeWidth={3}
            strokeDasharray={SEAL_MARK.tickDashes}
          />
          <Circle cx={center} cy={center} r={SEAL_MARK.circleRadius} strokeWidth={1.75} />
          <Path d={SEAL_MARK.checkPath} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round" />
        </G>
      </Svg>
    </View>
  );
}
