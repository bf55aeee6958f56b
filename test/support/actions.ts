import { act, fireEvent, screen } from '@testing-library/react-native';

const CONTROL_ROLES = /^(button|tab|radio|checkbox|switch)$/;
const RENDER_PASS_COUNT = 4;
const TOAST_INPUT_DELAY_MS = 350;

/** Moves the clock by `milliseconds`, then lets reads, writes and the renders they cause finish. */
export async function advanceTime(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  for (let passIndex = 0; passIndex < RENDER_PASS_COUNT; passIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Returns the visible control whose label matches `label`, a string or a regular expression. */
export function getControl(label) {
  return screen.getByRole(CONTROL_ROLES, { name: label });
}

export function queryControl(label) {
  return screen.queryByRole(CONTROL_ROLES, { name: label });
}

function isInsideToast(element) {
  return element !== null && (element.props.role === 'status' || isInsideToast(element.parent));
}

/** Returns the control once it accepts touches, which a new toast does after a short delay. */
export async function waitForControl(label) {
  if (isInsideToast(getControl(label))) {
    await advanceTime(TOAST_INPUT_DELAY_MS);
  }
  return getControl(label);
}

export async function press(label) {
  fireEvent.press(await waitForControl(label));
  await advanceTime();
}

/** Presses twice before the app has had any time to respond. */
export async function doublePress(label) {
  const control = await waitForControl(label);
  fireEvent.press(control);
  fireEvent.press(control);
  await advanceTime();
}

export async function longPress(label) {
  fireEvent(getControl(label), 'longPress');
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Runs the screen reader's Delete action on a swipeable row. */
export async function deleteRow(label) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTime();
}

/** Calls `openPicker` and chooses `day` in the platform's date picker. */
export async function pickDay({ datePicker }, day, openPicker) {
  if (datePicker.kind === 'dialog') {
    datePicker.pickDay.mockResolvedValueOnce(day);
    await openPicker();
    return;
  }
  await openPicker();
  fireEvent(screen.getByTestId('date-control'), 'change', day);
  await press('Done');
}
