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

/** Returns the props that make the return key focus the field of `nextFieldRef`. */
export const getNextKeyProps = (nextFieldRef) => ({
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => nextFieldRef.current.focus(),
});

/** Returns the props that make the return key submit `form`. */
export const getSubmitKeyProps = (form) => ({ returnKeyType: 'go', onSubmitEditing: form.submit });
