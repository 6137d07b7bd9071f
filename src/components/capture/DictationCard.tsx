import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { SPACING } from '../../../components/theme/tokens';
import { useDictationActions } from '../../hooks/capture/useDictationActions';
import { useAccountState } from '../../hooks/useAccount';
import type { Dictation } from '../../utils/dossier/schema';
import { formatDuration } from '../../utils/format/duration';
import { MAX_CONTEXT_LENGTH } from '../../utils/limits';

const STATE_STYLES = {
  transcribing: { tone: 'info', icon: 'text-recognition' },
  offline: { tone: 'info', icon: 'cloud-off-outline' },
  retrying: { tone: 'info', icon: 'clock-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
  too_long: { tone: 'warning', icon: 'text-long' },
} as const;

function getCardState({ status, failureCount }: Dictation, isOffline: boolean): keyof typeof STATE_STYLES {
  if (status !== 'queued') return status;
  if (isOffline) return 'offline';
  return failureCount > 0 ? 'retrying' : 'transcribing';
}

/** A recording that has not become text yet. */
export function DictationCard({
  dossierId,
  dictation,
}: {
  dossierId: string;
  dictation: Dictation;
}): ReactNode {
  const { t } = useTranslation();
  const isOffline = useAccountState((accountState) => accountState.isOffline);
  const { playbackStatus, togglePlayback, retry, discard } = useDictationActions(dossierId, dictation.id);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const state = getCardState(dictation, isOffline);
  const isPlaying = playbackStatus === 'playing';
  const duration = formatDuration(dictation.durationMs);

  return (
    <>
      <Notice
        {...STATE_STYLES[state]}
        title={t(`capture.dictation.states.${state}.title`)}
        message={
          playbackStatus === 'failed'
            ? t('capture.dictation.playbackFailed')
            : t(`capture.dictation.states.${state}.message`, { maxLength: MAX_CONTEXT_LENGTH })
        }
      >
        <View style={styles.actions}>
          <View style={styles.playButton}>
            <Button
              variant="text"
              icon={isPlaying ? 'stop' : 'play'}
              label={
                isPlaying ? t('capture.dictation.stopPlayback') : t('capture.dictation.play', { duration })
              }
              onPress={togglePlayback}
            />
          </View>
          {dictation.status !== 'queued' && (
            <IconButton icon="refresh" color="primary" label={t('capture.dictation.retry')} onPress={retry} />
          )}
          <IconButton
            icon="trash-can-outline"
            color="danger"
            label={t('capture.dictation.discard')}
            onPress={() => setIsConfirmingDiscard(true)}
          />
        </View>
      </Notice>
      {isConfirmingDiscard && (
        <ConfirmSheet
          title={t('capture.dictation.discardTitle')}
          message={t('capture.dictation.discardMessage')}
          confirmLabel={t('capture.dictation.discardConfirm')}
          isDestructive
          onConfirm={discard}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.xs },
  playButton: { flex: 1, alignItems: 'flex-start' },
});
