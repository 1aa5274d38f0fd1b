import { FIELD_RULES } from '../../../utils/accountFields';

it.each([
  ['email', ' Ana@Example.COM ', 'ana@example.com'],
  ['code', 'abcd-efgh', 'ABCDEFGH'],
  ['code', ' ABCD – EFGH\n', 'ABCDEFGH'],
  ['displayName', ' Ana Souza ', 'Ana Souza'],
])('normalizes the %s %j', (ruleName, text, expectedValue) => {
  expect(FIELD_RULES[ruleName].normalize(text)).toBe(expectedValue);
});

it.each([
  ['email', 'ana@example', 'account:validation.email'],
  ['code', 'ABCDEFG', 'account:validation.code'],
  ['newPassword', '1234567', 'account:validation.passwordTooShort'],
  ['newPassword', 'x'.repeat(129), 'account:validation.passwordTooLong'],
  ['optionalNewPassword', 'short', 'account:validation.passwordTooShort'],
  ['displayName', '', 'account:validation.displayName'],
  ['displayName', 'x'.repeat(81), 'errors:fields.too_long'],
])('refuses the %s %j', (ruleName, value, expectedErrorKey) => {
  expect(FIELD_RULES[ruleName].validate(value)).toBe(expectedErrorKey);
});

it('accepts an empty optional password', () => {
  expect(FIELD_RULES.optionalNewPassword.validate('')).toBeNull();
});
