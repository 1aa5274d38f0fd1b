/** Keyboard and autofill props of TextField, by kind of value. */
export const INPUT_PROPS = {
  email: {
    inputMode: 'email',
    autoComplete: 'email',
    // iOS pairs a saved password with a `username` field.
    textContentType: 'username',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  existingPassword: { isPassword: true, autoComplete: 'current-password' },
  newPassword: { isPassword: true, autoComplete: 'new-password' },
  displayName: { autoComplete: 'name', autoCapitalize: 'words', autoCorrect: false },
};

/** For a field whose `onSubmitEditing` focuses the next one, with the keyboard staying open. */
export const NEXT_KEY_PROPS = { returnKeyType: 'next', submitBehavior: 'submit' };

/** Returns the props that make the return key submit `form`. */
export const getSubmitKeyProps = (form) => ({ returnKeyType: 'go', onSubmitEditing: form.submit });
