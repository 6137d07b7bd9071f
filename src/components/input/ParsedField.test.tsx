import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderField } from '../../../test/support/renderField';
import { formatPartialDate } from '../../utils/format/partialDate';
import { parseBirthDate } from '../../utils/parse/birthDate';
import { ParsedField } from './ParsedField';

jest.useFakeTimers();

function renderBirthDate(initialValue: string | null = null) {
  const state = renderField(initialValue, ({ value, setValue }) => (
    <ParsedField
      label="Birth date"
      value={value}
      parse={(text) => parseBirthDate(text, '2027-01-10')}
      format={formatPartialDate}
      onChange={setValue}
    />
  ));
  return { state, field: screen.getByLabelText('Birth date') };
}

test('reports the value while keeping the text as typed', () => {
  const { state, field } = renderBirthDate();

  fireEvent.changeText(field, '4 mars 1934');

  expect(state.value).toBe('1934-03-04');
  expect(field).toHaveDisplayValue('4 mars 1934');
});

test('reports null, and keeps the text, when a valid value becomes invalid', () => {
  const { state, field } = renderBirthDate('1934-03-04');

  fireEvent.changeText(field, '04/03/193');

  expect(state.value).toBe(null);
  expect(field).toHaveDisplayValue('04/03/193');
});

test('shows how the text was read when the field loses the focus', () => {
  const { field } = renderBirthDate();
  fireEvent.changeText(field, '04031934');

  fireEvent(field, 'blur');

  expect(field).toHaveDisplayValue('04/03/1934');
});

test('shows no error during typing', () => {
  fireEvent.changeText(renderBirthDate().field, '04/0');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('names the cause when the field loses the focus', () => {
  const { field } = renderBirthDate();
  fireEvent.changeText(field, '04/03/34');

  fireEvent(field, 'blur');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter all 4 digits of the year/);
});

test('names the cause when the typing pauses', async () => {
  fireEvent.changeText(renderBirthDate().field, '31/04/1934');

  await act(() => jest.runOnlyPendingTimersAsync());

  expect(screen.getByRole('alert')).toHaveTextContent(/This date does not exist/);
});

test('replaces the text when the value is set from outside', () => {
  const { state, field } = renderBirthDate();
  fireEvent.changeText(field, '04/0');

  act(() => state.setValue('1930-08-01'));

  expect(field).toHaveDisplayValue('01/08/1930');
});
