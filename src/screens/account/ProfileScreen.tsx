import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { IdentityCard } from '../../components/account/IdentityCard';
import { ReadOnlyNotice } from '../../components/account/ReadOnlyNotice';
import { SignOutButton } from '../../components/account/SignOutButton';
import { TabHeader } from '../../components/shell/TabHeader';
import { useCanEdit } from '../../hooks/account/useCanEdit';
import { useNurse } from '../../hooks/account/useProfile';
import { useSessionEmail } from '../../hooks/account/useSession';
import { CURRENT_SIGNATURE_VERSION } from '../../utils/nurse/schema';

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const canEdit = useCanEdit();
  const email = useSessionEmail();
  const isSignatureOutdated = useNurse().signatureVersion < CURRENT_SIGNATURE_VERSION;

  return (
    <Screen hasTabBar header={<TabHeader />} title={t('account.profile.title')}>
      <ReadOnlyNotice />
      {canEdit && isSignatureOutdated && (
        <Notice
          tone="warning"
          icon="draw-pen"
          message={t('account.signature.outdated')}
          action={{ label: t('account.signature.redraw'), onPress: () => navigate('Signature') }}
        />
      )}
      <IdentityCard />
      <Section title={t('account.profile.records')}>
        <Card>
          <ListRow
            icon="cloud-sync-outline"
            title={t('account.profile.syncStatus')}
            onPress={() => navigate('SyncStatus')}
          />
          <ListRow
            icon="tray-arrow-up"
            title={t('account.profile.export')}
            onPress={() => navigate('Export')}
          />
          {canEdit && (
            <ListRow
              icon="tray-arrow-down"
              title={t('account.profile.import')}
              onPress={() => navigate('Import')}
            />
          )}
        </Card>
      </Section>
      <Section title={t('account.profile.account')}>
        <Card>
          <ListRow icon="email-outline" title={email} />
          <ListRow
            icon="key-outline"
            title={t('account.profile.password')}
            onPress={() => navigate('Password')}
          />
          <ListRow
            icon="information-outline"
            title={t('account.profile.about')}
            onPress={() => navigate('About')}
          />
        </Card>
        <SignOutButton variant="secondary" />
      </Section>
    </Screen>
  );
}
