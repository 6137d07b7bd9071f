import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../../components/AppText';
import { useColors } from '../../../components/theme/useColors';

/** A pen stroke that swells, then tapers. */
const UNDERLINE_PATH = 'M2 11C38 4 96 0 158 3C98 3.5 42 8.5 3 14.5C0.5 14.8 0 11.5 2 11Z';

/** The app's name, underlined as one underlines a signature. */
export function Wordmark(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.wordmark}>
      <AppText variant="display" color="primary" allowFontScaling={false} style={styles.name}>
        {t('common.appName')}
      </AppText>
      <View aria-hidden>
        <Svg width={160} height={16} viewBox="0 0 160 16">
          <Path d={UNDERLINE_PATH} fill={colors.seal} />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { alignItems: 'center' },
  name: { fontSize: 56, lineHeight: 72 },
});
