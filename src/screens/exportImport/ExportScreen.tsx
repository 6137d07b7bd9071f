import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../../components/ScreenHeader';
import { ExportForm, type PassphraseInput } from '../../components/exportImport/ExportForm';
import { ExportReady } from '../../components/exportImport/ExportReady';
import { TaskProgress } from '../../components/exportImport/TaskProgress';
import { useExport } from '../../hooks/exportImport/useExport';
import type { RootScreenProps } from '../navigation/stack';

export function ExportScreen({ navigation }: RootScreenProps<'Export'>): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'exportImport' });
  const { state, startExport, cancelExport } = useExport();
  // Kept here, so that a failed or cancelled export returns to a filled form.
  const [input, setInput] = useState<PassphraseInput>({ passphrase: '', confirmation: '' });
  const header = <ScreenHeader label={t('section')} onBack={navigation.goBack} />;

  switch (state.status) {
    case 'idle':
      return (
        <ExportForm
          header={header}
          input={input}
          failure={state.failure}
          onChange={setInput}
          onSubmit={() => startExport(input.passphrase)}
        />
      );
    case 'running':
      return (
        <TaskProgress
          header={header}
          title={t('export.runningTitle')}
          hint={t('export.runningHint')}
          stepLabel={t(state.progress === null ? 'export.derivingKey' : 'export.encrypting')}
          progress={state.progress}
          onCancel={cancelExport}
        />
      );
    case 'ready':
      return <ExportReady header={header} result={state.result} onDone={navigation.goBack} />;
  }
}
