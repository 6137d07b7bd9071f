import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/support/createFakeServices';
import { renderField } from '../../../test/support/renderField';
import { DateTimeField } from './DateTimeField';

const CALL_TIME = '2027-01-10T00:10:42+01:00';

function openEditor({
  initialValue = CALL_TIME,
  canClear = true,
  services = createFakeServices({ timestamp: CALL_TIME }),
} = {}) {
  const state = renderField<string | null>(
    initialValue,
    ({ value, setValue }) => (
      <DateTimeField
        label="Call time"
        value={value}
        onChange={setValue}
        onClear={canClear ? () => setValue(null) : undefined}
      />
    ),
    services,
  );
  fireEvent.press(screen.getByRole('button', { name: /^Call time/ }));
  return state;
}

function typeTime(text: string): void {
  fireEvent.changeText(screen.getByLabelText('Time'), text);
}

test('stores a 23:50 call that is entered at 00:10', () => {
  const state = openEditor();

  typeTime('2350');
  fireEvent.press(screen.getByRole('radio', { name: 'Yesterday' }));

  expect(state.value).toBe('2027-01-09T23:50:00+01:00');
});

test('refuses a future time and points to yesterday', () => {
  openEditor();

  typeTime('2350');

  expect(screen.getByRole('alert')).toHaveTextContent(/choose “Yesterday”/);
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

test.each([
  ['clears the time', true, null],
  ['restores the initial time when it cannot be cleared', false, CALL_TIME],
])('%s once a valid entry becomes invalid', (_, canClear, expected) => {
  const state = openEditor({ canClear });
  typeTime('0005');

  typeTime('00055');

  expect(state.value).toBe(expected);
});

test('restores the initial time on cancel', () => {
  const state = openEditor();
  typeTime('0005');

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(state.value).toBe(CALL_TIME);
});

test('keeps the offset of an unchanged time from another zone', () => {
  const state = openEditor({ initialValue: '2027-01-09T18:30:12-04:00' });

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(state.value).toBe('2027-01-09T18:30:12-04:00');
});

test('stores a repeated hour only once its occurrence is chosen', () => {
  const timestamp = '2027-10-31T04:00:00+01:00';
  const services = createFakeServices({ timestamp });
  services.clock.getUtcOffsetMinutes = (epochMs) => (epochMs < Date.parse('2027-10-31T01:00:00Z') ? 120 : 60);
  const state = openEditor({ initialValue: timestamp, services });
  typeTime('0230');
  expect(state.value).toBeNull();

  fireEvent.press(screen.getByRole('radio', { name: /^Summer time/ }));

  expect(state.value).toBe('2027-10-31T02:30:00+02:00');
});

test('drops the prefilled label once the time is confirmed', () => {
  renderField(true, ({ value, setValue }) => (
    <DateTimeField
      label="Call time"
      value={CALL_TIME}
      onChange={jest.fn()}
      isPrefilled={value}
      onConfirm={() => setValue(false)}
    />
  ));
  const label = screen.getByText('Call time (prefilled)');

  fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));

  expect(label).toHaveTextContent('Call time');
});
