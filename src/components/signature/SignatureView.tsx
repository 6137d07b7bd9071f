import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../../../components/theme/useColors';
import { SIGNATURE_HEIGHT, SIGNATURE_WIDTH } from '../../utils/seal/v1/signer';
import { buildSignaturePath } from '../../utils/signature/signaturePath';

/** Draws a signature at the width of its parent. Decorative: the text around it names it. */
export function SignatureView({ strokes }: { strokes: string[] }): ReactNode {
  const colors = useColors();
  const path = useMemo(() => buildSignaturePath(strokes), [strokes]);
  return (
    <View style={styles.frame} aria-hidden>
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`}>
        <Path d={path} fill={colors.primary} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT, pointerEvents: 'none' },
});
