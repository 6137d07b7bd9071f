import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';

export function ShowQrButton(props: Pick<ComponentProps<typeof Button>, 'onPress' | 'variant'>): ReactNode {
  const { t } = useTranslation();
  return <Button {...props} icon="qrcode" label={t('archive.actions.showQr')} />;
}
