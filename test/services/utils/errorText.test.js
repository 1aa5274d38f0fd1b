import { getErrorText } from '../../../utils/errorText';

it('names the daily limit of invites', () => {
  const error = { code: 'rate_limited', limit: { name: 'max_invites_per_day', value: 500 } };

  expect(getErrorText(error)).toBe(
    'You can send 500 invites a day. Send fewer, or try again tomorrow.',
  );
});

it('explains any other limit by its error code', () => {
  const error = { code: 'rate_limited', limit: { name: 'max_magic_links', value: 5 } };

  expect(getErrorText(error)).toBe('Too many attempts. Wait a few minutes and try again.');
});
