import { parseLink } from '../../../services/session/links';

it.each([
  ['pinproof://sign-in?token=a-b_c', { signInToken: 'a-b_c', inviteCode: null }],
  ['pinproof://join?code=ABCD-EFGH', { signInToken: null, inviteCode: 'ABCD-EFGH' }],
  ['pinproof://join/?source=mail&code=ABCD%2DEFGH', { signInToken: null, inviteCode: 'ABCD-EFGH' }],
  ['pinproof://join?token=abc', { signInToken: null, inviteCode: null }],
  ['pinproof://projects', { signInToken: null, inviteCode: null }],
  [null, { signInToken: null, inviteCode: null }],
])('parses %s', (url, expectedLink) => {
  expect(parseLink(url)).toEqual(expectedLink);
});
