import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '../../../components/ScreenHeader';
import { ImportFileChoice } from '../../components/exportImport/ImportFileChoice';
import { ImportPassphraseForm } from '../../components/exportImport/ImportPassphraseForm';
import { ImportSummary } from '../../components/exportImport/ImportSummary';
import { TaskProgress } from '../../components/exportImport/TaskProgress';
import { useImport } from '../../hooks/exportImport/useImport';
import type { RootScreenProps } from '../navigation/stack';

export function ImportScreen({ navigation }: RootScreenProps<'Import'>): ReactNode {
  const { t } = useTranslation(undefined, { keyPrefix: 'exportImport' });
  const { state, pickFile, startImport, cancelImport } = useImport();
  // Kept here, so that a wrong passphrase can be corrected without typing it all again.
  const [passphrase, setPassphrase] = useState('');
  const header = <ScreenHeader label={t('section')} onBack={navigation.goBack} />;

  switch (state.status) {
    case 'idle':
      return <ImportFileChoice header={header} failure={state.failure} onPick={pickFile} />;
    case 'opening':
      return <ImportFileChoice header={header} isOpening onPick={pickFile} />;
    case 'locked':
      return (
        <ImportPassphraseForm
          header={header}
          passphrase={passphrase}
          isPassphraseWrong={state.isPassphraseWrong}
          onChange={setPassphrase}
          onSubmit={() => startImport(passphrase)}
          onPickAnother={pickFile}
        />
      );
    case 'running':
      return (
        <TaskProgress
          header={header}
          title={t('import.runningTitle')}
          hint={t('import.runningHint')}
          stepLabel={t(`import.${state.progress?.phase ?? 'derivingKey'}`)}
          progress={state.progress}
          onCancel={cancelImport}
        />
      );
    case 'done':
      return <ImportSummary header={header} result={state.result} onDone={navigation.goBack} />;
  }
}
