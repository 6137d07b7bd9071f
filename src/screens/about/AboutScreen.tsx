import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Heading } from '../../../components/Heading';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SealMark } from '../../../components/SealMark';
import { Section } from '../../../components/Section';
import { useAppVersion } from '../../hooks/useAppVersion';
import type { RootScreenProps } from '../navigation/stack';

const SECTIONS = [
  {
    key: 'privacy',
    rows: [
      { key: 'privacy.device', icon: 'lock-outline' },
      { key: 'privacy.identifiers', icon: 'card-account-details-outline' },
      { key: 'privacy.dictation', icon: 'microphone-outline' },
      { key: 'privacy.verification', icon: 'qrcode' },
    ],
  },
  {
    key: 'limits',
    rows: [
      { key: 'limits.diagnosis', icon: 'stethoscope' },
      { key: 'limits.certificate', icon: 'file-document-outline' },
      { key: 'limits.declaration', icon: 'bank-outline' },
    ],
  },
  {
    key: 'credits',
    rows: [
      { key: 'credits.communes', icon: 'map-marker-outline' },
      { key: 'credits.fonts', icon: 'format-font' },
    ],
  },
] as const;

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactNode {
  const { t } = useTranslation();
  const version = useAppVersion();
  return (
    <Screen header={<ScreenHeader label={t('home.about.header')} onBack={navigation.goBack} />}>
      <SealMark />
      <Heading variant="display">{t('common.appName')}</Heading>
      <AppText>{t('home.about.purpose')}</AppText>
      <AppText variant="secondary" color="muted">
        {t('home.about.version', { version })}
      </AppText>
      {SECTIONS.map((section) => (
        <Section key={section.key} title={t(`home.about.${section.key}.title`)}>
          <Card>
            {section.rows.map(({ key, icon }) => (
              <ListRow
                key={key}
                icon={icon}
                title={t(`home.about.${key}.title`)}
                titleVariant="bodyStrong"
                lines={[t(`home.about.${key}.text`)]}
              />
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
