import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FieldMessage } from '../../../components/FieldMessage';
import { RADIUS, SPACING } from '../../../components/theme/tokens';
import { useColors } from '../../../components/theme/useColors';
import type { SignatureDraft } from '../../hooks/account/useSignatureDraft';
import { useStrokeGesture } from '../../hooks/account/useStrokeGesture';
import { appendStroke, isPointLimitReached } from '../../utils/signature/strokes';
import { SignatureView } from './SignatureView';

export function SignaturePad({ draft }: { draft: SignatureDraft }): ReactNode {
  const { strokes, setStrokes, isRefused } = draft;
  const { t } = useTranslation();
  const colors = useColors();
  const [padWidth, setPadWidth] = useState(0);
  const { gesture, activeStroke } = useStrokeGesture(padWidth, (stroke) =>
    setStrokes(appendStroke(strokes, stroke)),
  );
  const isEmpty = strokes.length === 0;
  const borderColor = isRefused ? colors.danger : colors.outline;

  return (
    <View style={styles.container}>
      <View style={[styles.frame, { backgroundColor: colors.surface, borderColor }]}>
        <View style={[styles.baseline, { borderColor: colors.divider }]} aria-hidden>
          {isEmpty && activeStroke === null && (
            <AppText variant="secondary" color="muted">
              {t('account.signature.placeholder')}
            </AppText>
          )}
        </View>
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={t('account.signature.pad')}
            collapsable={false}
            onLayout={(event) => setPadWidth(event.nativeEvent.layout.width)}
          >
            <SignatureView strokes={strokes} />
            {activeStroke !== null && (
              <View style={styles.activeStroke}>
                <SignatureView strokes={[activeStroke]} />
              </View>
            )}
          </View>
        </GestureDetector>
      </View>
      <View style={styles.actions}>
        <Button
          variant="text"
          icon="undo-variant"
          label={t('account.signature.undo')}
          isDisabled={isEmpty}
          onPress={() => setStrokes(strokes.slice(0, -1))}
        />
        <Button
          variant="text"
          icon="eraser"
          label={t('account.signature.clear')}
          isDisabled={isEmpty}
          onPress={() => setStrokes([])}
        />
      </View>
      <FieldMessage
        error={isRefused ? t('account.signature.tooSmall') : undefined}
        warning={isPointLimitReached(strokes) ? t('account.signature.limitReached') : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  frame: { borderWidth: 1, borderRadius: RADIUS, overflow: 'hidden' },
  baseline: {
    position: 'absolute',
    left: SPACING.xl,
    right: SPACING.xl,
    bottom: '22%',
    borderBottomWidth: 1,
    paddingBottom: SPACING.xs,
  },
  activeStroke: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -SPACING.md,
  },
});
