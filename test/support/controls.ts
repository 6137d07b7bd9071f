import { fireEvent, screen, userEvent } from '@testing-library/react-native';

export function findHeading(name: string): Promise<unknown> {
  return screen.findByRole('heading', { name });
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function selectOption(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

export async function selectTab(name: string): Promise<void> {
  await userEvent.press(await screen.findByRole('tab', { name }));
}
