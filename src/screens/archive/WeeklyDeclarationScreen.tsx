import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FieldMessage } from '../../../components/FieldMessage';
import { Heading } from '../../../components/Heading';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { ArchivePlaceholder } from '../../components/archive/ArchivePlaceholder';
import { buildDeclarationText, describeCertificationCount } from '../../components/archive/describeWeek';
import { WeekSelector } from '../../components/archive/WeekSelector';
import { useTextExport } from '../../hooks/archive/useTextExport';
import { useWeeklyDeclaration } from '../../hooks/archive/useWeeklyDeclaration';
import { formatTimestamp } from '../../utils/format/timestamp';
import type { RootScreenProps } from '../navigation/stack';

function DeclarationActions({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const { status, copy, share } = useTextExport(text);
  const isCopied = status === 'copied';
  useAnnouncement(isCopied ? t('archive.weekly.copied') : null);
  return (
    <>
      {status === 'failed' && <FieldMessage error={t('archive.weekly.exportFailed')} />}
      <Button
        variant="secondary"
        icon="share-variant-outline"
        label={t('archive.weekly.share')}
        onPress={share}
      />
      <Button
        icon={isCopied ? 'check' : 'content-copy'}
        label={t(isCopied ? 'archive.weekly.copied' : 'archive.weekly.copy')}
        onPress={copy}
      />
    </>
  );
}

export function WeeklyDeclarationScreen({ navigation }: RootScreenProps<'WeeklyDeclaration'>): ReactNode {
  const { t } = useTranslation();
  const [weekOffset, setWeekOffset] = useState(0);
  const { archive, week, certifications } = useWeeklyDeclaration(weekOffset);
  const isReady = archive.status === 'ready';
  const countLabel = describeCertificationCount(t, certifications.length);

  function renderCertifications(): ReactNode {
    if (!isReady) return <ArchivePlaceholder archive={archive} />;
    if (certifications.length === 0) {
      return (
        <Notice icon="calendar-blank-outline" title={countLabel} message={t('archive.weekly.emptyMessage')} />
      );
    }
    return (
      <>
        <Heading level={2} variant="section">
          {countLabel}
        </Heading>
        <Card>
          {certifications.map(({ dossierId, certDeclAt, cityName }) => (
            <ListRow
              key={dossierId}
              title={cityName}
              lines={[formatTimestamp(certDeclAt)]}
              onPress={() => navigation.navigate('ArchiveDetail', { dossierId })}
            />
          ))}
        </Card>
      </>
    );
  }

  return (
    <Screen
      header={<ScreenHeader onBack={navigation.goBack} />}
      title={t('archive.weekly.title')}
      subtitle={t('archive.weekly.subtitle')}
      footer={isReady && <DeclarationActions text={buildDeclarationText(t, week, certifications)} />}
    >
      <WeekSelector week={week} weekOffset={weekOffset} onChange={setWeekOffset} />
      {!archive.isComplete && <Notice tone="warning" message={t('archive.weekly.incomplete')} />}
      {renderCertifications()}
    </Screen>
  );
}
