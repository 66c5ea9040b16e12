import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Root } from '../../app/Root';
import { settled, startWith } from './services';

configure({ asyncUtilTimeout: 20_000 });

// Lists and navigators update on real timers between a test's steps, which is no fault to warn of.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Runs something that happens outside React, and waits for the app to finish reacting. */
export const happen = (event = () => {}) =>
  act(async () => {
    await event();
    await settled();
  });

export async function openApp(phone, adapters = phone.adapters()) {
  render(<Root adapters={adapters} />);
  await happen();
  await happen();
  return phone;
}

export const openAppWith = async (entries = [], options?) =>
  openApp((await startWith(entries, options)).phone);

export async function reopenApp(phone) {
  screen.unmount();
  await openApp(phone);
}

export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await happen();
  await happen();
}

export const choose = (name) => tap(name, 'radio');
export const openTab = (name) => tap(name, 'tab');
export const openRow = (title) => tap(new RegExp(`^${title},`));
export const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

export async function addItem(title, dueDate, fillMore = async () => {}) {
  await tap('Add');
  type('Title', title);
  type('Due date', dueDate);
  await fillMore();
  await tap('Save');
}

export const expectText = (text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
export const expectNoText = (text) => expect(screen.queryAllByText(text).length).toBe(0);

/** Types a PIN on the keypad, and waits until it has been checked. */
export async function enterPin(pin) {
  for (const digit of pin) fireEvent.press(screen.getByRole('button', { name: digit }));
  await tap('Confirm');
  await waitFor(() => expect(screen.queryAllByLabelText(`${pin.length} digits entered`).length).toBe(0));
  await happen();
}
