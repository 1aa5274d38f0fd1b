import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses the control with `role` and the accessible name `name` once it is present and enabled. */
export const pressControl = async (role, name) => {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
};

export const pressButton = (name) => pressControl('button', name);

/** Selects a tab of the tab bar, which has the button role on iOS, or of SegmentedTabs. */
export const selectTab = (name) => pressControl(/^(tab|button)$/, name);

/** Waits for the field labelled `label`, and replaces its text. */
export const enterText = async (label, text) => {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
};
