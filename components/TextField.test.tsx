import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform, TextInput } from 'react-native';

import { createI18n } from '../src/locales/createI18n';
import { TextField, type TextFieldProps } from './TextField';

function renderField(fieldProps: Partial<TextFieldProps> = {}) {
  const onChangeText = jest.fn();
  render(
    <I18nextProvider i18n={createI18n('fr')}>
      <TextField label="Adresse" value="12 rue" maxLength={10} onChangeText={onChangeText} {...fieldProps} />
    </I18nextProvider>,
  );
  return onChangeText;
}

test('accepts text of exactly maxLength characters', () => {
  const onChangeText = renderField();

  fireEvent.changeText(screen.getByLabelText('Adresse'), '12 rue Bas');

  expect(onChangeText).toHaveBeenCalledWith('12 rue Bas');
});

test('refuses a paste past maxLength instead of truncating it', () => {
  const onChangeText = renderField();

  fireEvent.changeText(screen.getByLabelText('Adresse'), '12 rue des Lacs');

  expect(onChangeText).not.toHaveBeenCalled();
});

test('states the limit after a refused edit', () => {
  renderField();

  fireEvent.changeText(screen.getByLabelText('Adresse'), '12 rue des Lacs');

  expect(screen.getByRole('alert')).toHaveTextContent(/limité à 10 caractères/);
});

test.each([
  ['Suivant', () => {}],
  ['OK', undefined],
])('gives an iOS number pad the button %s', (buttonLabel, onNext) => {
  renderField({ keyboardType: 'number-pad', onNext });

  expect(screen.getByLabelText('Adresse')).toHaveProp('inputAccessoryViewButtonLabel', buttonLabel);
});

test('selects the text of an auto-focused field itself on iOS only', () => {
  // React Native's mock of TextInput lacks this method.
  const setSelection = jest.fn();
  TextInput.prototype.setSelection = setSelection;
  renderField({ autoFocus: true, selectTextOnFocus: true });

  fireEvent(screen.getByLabelText('Adresse'), 'focus');

  expect(setSelection.mock.calls).toEqual(Platform.OS === 'ios' ? [[0, 6]] : []);
});
