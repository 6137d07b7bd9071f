import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderField } from '../../../test/support/renderField';
import { EMPTY_CITY } from '../../utils/dossier/createDraft';
import { CommuneField } from './CommuneField';

const AURILLAC = { name: 'Aurillac', postcode: '15000', isListed: true };

function typeCommune(text: string, { initialCity = EMPTY_CITY, asksPostcode = true } = {}) {
  const state = renderField(initialCity, ({ value, setValue }) => (
    <CommuneField label="Commune" value={value} onChange={setValue} asksPostcode={asksPostcode} />
  ));
  fireEvent.changeText(screen.getByLabelText('Commune'), text);
  return state;
}

function pressRow(name: RegExp): void {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('stores a picked commune with its postcode', () => {
  const state = typeCommune('st flour');

  pressRow(/^Saint-Flour, Cantal · 15100$/);

  expect(state.value).toEqual({ name: 'Saint-Flour', postcode: '15100', isListed: true });
  expect(screen.getByLabelText('Commune')).toHaveDisplayValue('Saint-Flour (15100)');
});

test('asks which postcode when a commune has several', () => {
  const state = typeCommune('toulouse');
  pressRow(/^Toulouse, /);
  expect(state.value.postcode).toBe('');

  fireEvent.press(screen.getByRole('radio', { name: '31500' }));

  expect(state.value.postcode).toBe('31500');
});

test('asks no postcode for a birthplace', () => {
  typeCommune('toulouse', { asksPostcode: false });

  pressRow(/^Toulouse, /);

  expect(screen.queryByLabelText('Postcode of Toulouse')).toBeNull();
});

test('stores free text as typed, without the previous postcode', () => {
  const state = typeCommune('sidi bel abbès ', { initialCity: AURILLAC });

  expect(state.value).toEqual({ name: 'sidi bel abbès ', postcode: '', isListed: false });
});

test('removes the shown postcode at the first backspace', () => {
  const state = typeCommune('Aurillac (15000', { initialCity: AURILLAC });

  expect(state.value.name).toBe('Aurillac');
});

test('takes a typed postcode for a former commune', () => {
  const state = typeCommune('Faverolles-le-Vieux');
  pressRow(/^Keep/);

  fireEvent.changeText(screen.getByLabelText('Postcode of Faverolles-le-Vieux'), '15320');

  expect(state.value).toEqual({ name: 'Faverolles-le-Vieux', postcode: '15320', isListed: false });
});

test('never stores a postcode as the name', () => {
  const state = typeCommune('15100');

  expect(state.value.name).toBe('');
  expect(screen.getByRole('alert')).toHaveTextContent(/Choose a commune/);
});

test('ends the search when the city is set from outside', () => {
  const state = typeCommune('st flour');

  act(() => state.setValue(AURILLAC));

  expect(screen.getByLabelText('Commune')).toHaveDisplayValue('Aurillac (15000)');
});
