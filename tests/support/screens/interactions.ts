import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Advances the fake clock, and renders what the timers and promises of that period caused. */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the last control with this accessible name, which is the topmost when a sheet or dialog is open. */
export async function pressControl(role, name) {
  const controls = await screen.findAllByRole(role, { name });
  fireEvent.press(controls.at(-1));
  await advanceTime(10);
}

export function pressButton(name) {
  return pressControl('button', name);
}

/** Chooses a segment or a picker option. */
export function chooseOption(name) {
  return pressControl('radio', name);
}

export function openTab(name) {
  return pressControl('tab', name);
}

export async function enterText(label, text) {
  const inputs = await screen.findAllByLabelText(label);
  fireEvent.changeText(inputs.at(-1), text);
  await advanceTime(10);
}

/** Confirms date in the native picker of the DateTimeInput with this label. */
export async function pickDate(label, date) {
  const input = await screen.findByLabelText(label);
  if (Platform.OS === 'android') fireEvent.press(input);
  const { onValueChange } = Platform.OS === 'android' ? DateTimePickerAndroid.open.mock.lastCall[0] : input.props;
  await act(async () => onValueChange({}, date));
}
