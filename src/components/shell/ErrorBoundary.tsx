import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandHeader } from '../../../components/BrandHeader';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';

function CrashMessage({ onResume }: { onResume(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<BrandHeader />} footer={<Button label={t('home.crash.resume')} onPress={onResume} />}>
      <EmptyState
        headingLevel={1}
        icon="alert-circle-outline"
        iconColor="danger"
        title={t('home.crash.title')}
        message={t('home.crash.message')}
      />
    </Screen>
  );
}

export class ErrorBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashMessage onResume={() => this.setState({ hasCrashed: false })} />;
  }
}
