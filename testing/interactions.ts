import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Longer than a sheet's or a dialog's transition. */
const SETTLE_DURATION_MS = 300;

/** Presses the topmost match, such as a dialog's button, and lets what it causes finish. */
export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  const controls = await screen.findAllByRole(role, { name });
  fireEvent.press(controls.at(-1) ?? screen.root);
  await advanceTime(SETTLE_DURATION_MS);
}

export async function enterText(label: string, text: string): Promise<void> {
  const inputs = await screen.findAllByLabelText(label);
  fireEvent.changeText(inputs.at(-1) ?? screen.root, text);
  await advanceTime(SETTLE_DURATION_MS);
}
