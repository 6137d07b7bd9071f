import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import type { Status } from '../../../components/StatusTag';
import { SPACING } from '../../../components/theme/tokens';
import { useCanEdit } from '../../hooks/account/useCanEdit';
import { useNurse } from '../../hooks/account/useProfile';
import { formatCityWithPostcode } from '../../utils/format/names';
import { SignatureView } from '../signature/SignatureView';

function buildMissingStatus(label: string): Status {
  return { icon: 'alert-circle-outline', color: 'warning', label };
}

/** The nurse as her attestations name her, with her signature. */
export function IdentityCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useCanEdit();
  const { firstName, surname, city, rpps, signatureStrokes } = useNurse();
  const hasSignature = signatureStrokes.length > 0;
  return (
    <Card>
      <ListRow
        title={`${firstName} ${surname}`}
        titleVariant="section"
        lines={[formatCityWithPostcode(city), rpps === null ? '' : t('account.profile.rppsValue', { rpps })]}
        status={rpps === null ? buildMissingStatus(t('account.profile.rppsMissing')) : undefined}
        onPress={canEdit ? () => navigation.navigate('EditProfile') : undefined}
      />
      {hasSignature && (
        <View accessible role="img" aria-label={t('account.signature.title')} style={styles.signature}>
          <SignatureView strokes={signatureStrokes} />
        </View>
      )}
      {canEdit && (
        <ListRow
          icon="draw-pen"
          title={t(hasSignature ? 'account.signature.redraw' : 'account.signature.draw')}
          status={hasSignature ? undefined : buildMissingStatus(t('account.signature.missing'))}
          onPress={() => navigation.navigate('Signature')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  signature: { width: 220, alignSelf: 'center', paddingVertical: SPACING.sm },
});
