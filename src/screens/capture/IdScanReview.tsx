import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { ScanReviewRow } from '../../components/capture/ScanReviewRow';
import { useScanReview } from '../../hooks/capture/useScanReview';
import type { IdDocumentFields } from '../../utils/parse/idDocument';

interface IdScanReviewProps {
  dossierId: string;
  fields: IdDocumentFields;
  onRescan(): void;
  onClose(): void;
}

export function IdScanReview({ dossierId, fields, onRescan, onClose }: IdScanReviewProps): ReactNode {
  const { t } = useTranslation();
  const { items, acceptedFields, setFieldAccepted, fillForm } = useScanReview(dossierId, fields);
  useAnnouncement(t('capture.review.title'));

  function confirmReview(): void {
    fillForm();
    onClose();
  }

  return (
    <Screen
      header={<ScreenHeader backKind="close" label={t('capture.scan.header')} onBack={onClose} />}
      title={t('capture.review.title')}
      subtitle={t('capture.review.subtitle')}
      footer={
        <Button
          label={t(acceptedFields.length > 0 ? 'capture.review.fill' : 'capture.review.keepAll')}
          onPress={confirmReview}
        />
      }
    >
      {fields.mayBeTruncated && <Notice tone="warning" message={t('capture.review.truncated')} />}
      {fields.birthDate === null && <Notice tone="warning" message={t('capture.review.birthDateUnread')} />}
      <Card>
        {items.map((item) => (
          <ScanReviewRow
            key={item.field}
            item={item}
            isAccepted={acceptedFields.includes(item.field)}
            onChange={(isAccepted) => setFieldAccepted(item.field, isAccepted)}
          />
        ))}
      </Card>
      <Button
        variant="text"
        icon="camera-retake-outline"
        label={t('capture.review.rescan')}
        onPress={onRescan}
      />
    </Screen>
  );
}
