import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../src/locales/createI18n';
import { TextField } from './TextField';

function renderField() {
  const onChangeText = jest.fn();
  render(
    <I18nextProvider i18n={createI18n('fr')}>
      <TextField label="Adresse" value="12 rue" maxLength={10} onChangeText={onChangeText} />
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
