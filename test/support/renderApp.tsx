import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Picker } from "@react-native-picker/picker";
import { App } from "../../src/App";

/** Runs `durationMs` of fake timers. React renders when an `act` ends, so a second half runs the timers of that render. */
export const advanceTime = async (durationMs: number) => {
  await act(() => jest.advanceTimersByTimeAsync(durationMs / 2));
  await act(() => jest.advanceTimersByTimeAsync(durationMs / 2));
};

/** Mounts the real app on `fakes` from `createTestContext`, so the test's context is the app's context. */
export const renderApp = async (fakes) => {
  render(<App dependencies={fakes} />);
  await advanceTime(0);
  await screen.findByLabelText("Search tab", { includeHiddenElements: true });
};

export const openTab = async (name: string) => {
  fireEvent.press(screen.getByLabelText(`${name} tab`));
  await advanceTime(100);
};

/** Waits for the control with that accessible name, presses it and lets the result render. */
export const press = async (name: string | RegExp, role = "button") => {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(100);
};

/** Chooses `optionLabel` in the `PickerChip` named `label`. */
export const selectPickerOption = async (label: string, optionLabel: string) => {
  await press(new RegExp(`^${label}: `));
  const picker = screen.UNSAFE_getByType(Picker);
  const index = picker.props.children.findIndex((item) => item.props.label === optionLabel);
  fireEvent(picker, "valueChange", picker.props.children[index].props.value, index);
  await press("Done");
};

/** Types into the Search tab and waits for the results. */
export const searchFor = async (text: string) => {
  fireEvent.changeText(screen.getByLabelText("Search apps"), text);
  await advanceTime(500);
  await advanceTime(1000);
};
