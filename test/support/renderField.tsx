import { render } from '@testing-library/react-native';
import { type ReactNode, useState } from 'react';
import { I18nextProvider } from 'react-i18next';

import { ServicesContext } from '../../src/context/ServicesContext';
import { createI18n } from '../../src/locales/createI18n';
import { createFakeServices } from './createFakeServices';

export interface FieldState<Value> {
  value: Value;
  setValue(value: Value): void;
}

/** Renders one controlled field in English. The returned state is always the current one. */
export function renderField<Value>(
  initialValue: Value,
  renderControl: (state: FieldState<Value>) => ReactNode,
  services = createFakeServices(),
): FieldState<Value> {
  const state: FieldState<Value> = { value: initialValue, setValue: () => {} };
  function ControlledField(): ReactNode {
    const [value, setValue] = useState(initialValue);
    return renderControl(Object.assign(state, { value, setValue }));
  }
  render(
    <ServicesContext value={services}>
      <I18nextProvider i18n={createI18n('en')}>
        <ControlledField />
      </I18nextProvider>
    </ServicesContext>,
  );
  return state;
}
