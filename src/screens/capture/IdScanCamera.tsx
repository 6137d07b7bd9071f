import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { LoadingState } from '../../../components/LoadingState';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { ValueRow } from '../../../components/ValueRow';
import { ScanViewfinder } from '../../components/capture/ScanViewfinder';
import { useCameraAccess } from '../../hooks/capture/useCameraAccess';
import { useIdReader } from '../../hooks/capture/useIdReader';
import type { IdDocumentFields } from '../../utils/parse/idDocument';

const DOCUMENT_KINDS = ['oldCard', 'recentCard', 'passport'] as const;

interface IdScanCameraProps {
  onRead(fields: IdDocumentFields): void;
  onClose(): void;
}

export function IdScanCamera({ onRead, onClose }: IdScanCameraProps): ReactNode {
  const { t } = useTranslation();
  const { status, TextCamera, isActive, reportError, requestAccess, openSettings } = useCameraAccess();
  const { partialFields, isSlow, readFrameText } = useIdReader(onRead);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isFrontRead = partialFields?.documentType === null;
  useAnnouncement(isFrontRead ? t('capture.scan.frontRead') : null);

  const torchButton = (
    <IconButton
      icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
      color="primary"
      label={t(isTorchOn ? 'capture.scan.turnTorchOff' : 'capture.scan.turnTorchOn')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          backKind="close"
          label={t('capture.scan.header')}
          onBack={onClose}
          trailing={status === 'granted' && torchButton}
        />
      }
      title={t('capture.scan.title')}
      subtitle={t('capture.scan.privacy')}
      footer={
        <Button
          variant={status === 'denied' ? 'primary' : 'secondary'}
          icon="keyboard-outline"
          label={t('capture.scan.typeInstead')}
          onPress={onClose}
        />
      }
    >
      {status === 'requesting' && <LoadingState label={t('capture.scan.requesting')} />}
      {status === 'denied' && (
        <EmptyState
          icon="camera-off-outline"
          title={t('capture.scan.deniedTitle')}
          message={t('capture.scan.deniedMessage')}
        >
          <Button variant="text" label={t('common.openSettings')} onPress={openSettings} />
        </EmptyState>
      )}
      {status === 'failed' && (
        <EmptyState
          icon="camera-off-outline"
          title={t('capture.scan.failedTitle')}
          message={t('capture.scan.failedMessage')}
        >
          <Button variant="text" label={t('common.retry')} onPress={requestAccess} />
        </EmptyState>
      )}
      {status === 'granted' && (
        <>
          <ScanViewfinder>
            <TextCamera
              isActive={isActive}
              isTorchOn={isTorchOn}
              onText={readFrameText}
              onError={reportError}
            />
          </ScanViewfinder>
          {isFrontRead && <Notice tone="success" message={t('capture.scan.frontRead')} />}
          {isSlow && (
            <Notice
              tone="warning"
              title={t('capture.scan.slowTitle')}
              message={t('capture.scan.slowMessage')}
              action={
                partialFields
                  ? { label: t('capture.scan.usePartial'), onPress: () => onRead(partialFields) }
                  : undefined
              }
            />
          )}
          <Card>
            {DOCUMENT_KINDS.map((kind) => (
              <ValueRow
                key={kind}
                label={t(`capture.scan.sides.${kind}.label`)}
                value={t(`capture.scan.sides.${kind}.side`)}
              />
            ))}
          </Card>
        </>
      )}
    </Screen>
  );
}
