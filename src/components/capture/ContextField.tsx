import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { SPACING } from '../../../components/theme/tokens';
import { useDictationRecorder } from '../../hooks/capture/useDictationRecorder';
import { useUpdateDossier } from '../../hooks/dossier/useDraft';
import { useAccountState } from '../../hooks/useAccount';
import { MAX_CONTEXT_LENGTH } from '../../utils/limits';
import { FreeTextField } from '../form/FreeTextField';
import { DictationCard } from './DictationCard';
import { RecorderNoticeCard } from './RecorderNoticeCard';
import { RecordingPanel } from './RecordingPanel';

/** The context notes, typed or dictated. They stay editable during a recording and a transcription. */
export function ContextField({ dossierId }: { dossierId: string }): ReactNode {
  const { t } = useTranslation();
  const updateDossier = useUpdateDossier(dossierId);
  const contextText = useAccountState(({ drafts }) => drafts[dossierId]?.dossier.contextText ?? '');
  const dictations = useAccountState(({ drafts }) => drafts[dossierId]?.dictations);
  const { state, recorder } = useDictationRecorder(dossierId);

  function startRecording(): void {
    Keyboard.dismiss();
    void recorder.startRecording();
  }

  // The recording controls come first: the field ends its screen, so anything under it can be out of sight.
  return (
    <View style={styles.field}>
      {state.status === 'recording' && (
        <RecordingPanel
          durationMs={state.durationMs}
          level={state.level}
          onStop={recorder.stopRecording}
          onCancel={recorder.cancelRecording}
        />
      )}
      {state.status === 'idle' && state.notice !== null && (
        <RecorderNoticeCard notice={state.notice} onRetrySave={recorder.retrySave} />
      )}
      {dictations?.map((dictation) => (
        <DictationCard key={dictation.id} dossierId={dossierId} dictation={dictation} />
      ))}
      <FreeTextField
        label={t('capture.dictation.fieldLabel')}
        hint={state.status === 'recording' ? undefined : t('capture.dictation.privacyHint')}
        multiline
        maxLength={MAX_CONTEXT_LENGTH}
        value={contextText}
        onChangeText={(text) => updateDossier((dossier) => ({ ...dossier, contextText: text }))}
        trailing={
          state.status === 'idle' ? (
            <IconButton
              icon="microphone-outline"
              color="primary"
              label={t('capture.dictation.start')}
              onPress={startRecording}
            />
          ) : null
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.sm } });
