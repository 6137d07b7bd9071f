import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ChoiceChips } from '../../../components/ChoiceChips';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { FieldMessage } from '../../../components/FieldMessage';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { YesNoQuestion } from '../../../components/YesNoQuestion';
import { FreeTextField } from '../../components/form/FreeTextField';
import { DateTimeField } from '../../components/input/DateTimeField';
import { useCallForm } from '../../hooks/dossier/useCallForm';
import { CALL_RECIPIENTS } from '../../utils/seal/v1/dossier';
import type { RootScreenProps } from '../navigation/stack';

export function CallLogScreen({ navigation, route }: RootScreenProps<'CallLog'>): ReactNode {
  const { t } = useTranslation();
  const { values, isSaved, changeValues, deleteCall } = useCallForm(route.params);
  const [isDoneRefused, setIsDoneRefused] = useState(false);
  const [isDeletionPending, setIsDeletionPending] = useState(false);

  function confirmDeletion(): void {
    setIsDeletionPending(false);
    deleteCall();
    navigation.goBack();
  }

  return (
    <Screen
      header={<ScreenHeader onBack={navigation.goBack} label={t('dossier.calls.add')} />}
      title={t('dossier.calls.title')}
      footer={
        <>
          {isDoneRefused && !isSaved && <FieldMessage warning={t('dossier.calls.incomplete')} />}
          <Button
            label={t('dossier.calls.done')}
            onPress={() => (isSaved ? navigation.goBack() : setIsDoneRefused(true))}
          />
        </>
      }
    >
      <ChoiceChips
        isGrid
        label={t('dossier.calls.title')}
        options={CALL_RECIPIENTS.map((value) => ({ value, label: t(`domain.callRecipients.${value}`) }))}
        value={values.callRecipient}
        onChange={(callRecipient) => changeValues({ callRecipient })}
      />
      <YesNoQuestion
        question={t('dossier.calls.reached')}
        value={values.reached}
        onChange={(reached) => changeValues({ reached })}
      />
      {/* Shown once the call is in the dossier, so that nothing typed here can be lost. */}
      {isSaved && (
        <>
          <DateTimeField
            label={t('dossier.calls.calledAt')}
            value={values.calledAt}
            onChange={(calledAt) => changeValues({ calledAt })}
          />
          <FreeTextField
            multiline
            label={t('dossier.calls.note')}
            value={values.note}
            onChangeText={(note) => changeValues({ note })}
          />
          <Button
            variant="text"
            icon="trash-can-outline"
            label={t('dossier.calls.remove')}
            onPress={() => setIsDeletionPending(true)}
          />
        </>
      )}
      {isDeletionPending && (
        <ConfirmSheet
          isDestructive
          title={t('dossier.calls.removeTitle')}
          message={t('dossier.calls.removeMessage')}
          confirmLabel={t('dossier.calls.removeConfirm')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsDeletionPending(false)}
        />
      )}
    </Screen>
  );
}
