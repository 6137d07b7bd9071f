import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { DARK_COLORS, RADIUS } from '../../../components/theme/tokens';

/** Four corners with the proportions of an ID card, in a 400 × 300 box. */
const CORNERS_PATH =
  'M20 76V50a14 14 0 0 1 14-14h26M340 36h26a14 14 0 0 1 14 14v26M380 224v26a14 14 0 0 1-14 14h-26M60 264H34a14 14 0 0 1-14-14v-26';

/** The camera, given as children, under a framing guide. It is dark in both themes. */
export function ScanViewfinder({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.viewfinder}>
      {children}
      <View style={styles.guide} aria-hidden>
        <Svg width="100%" height="100%" viewBox="0 0 400 300" fill="none" strokeLinecap="round">
          <Path d={CORNERS_PATH} stroke={DARK_COLORS.backdrop} strokeWidth={7} />
          <Path d={CORNERS_PATH} stroke={DARK_COLORS.text} strokeWidth={4} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 4 / 3,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: DARK_COLORS.surface,
  },
  guide: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
