import { checkReleaseSettings } from './releaseSettings';

const serverUrl = 'https://frimas.example';

test.each(['', '0123456789abcdef0123456789abcdef'])(
  'an https URL with the Bugsnag key "%s" is accepted',
  bugsnagApiKey => {
    expect(() =>
      checkReleaseSettings({ serverUrl, bugsnagApiKey }),
    ).not.toThrow();
  },
);

test.each(['', 'http://frimas.example', 'frimas.example', 'https://'])(
  'the server URL "%s" is rejected',
  invalidUrl => {
    expect(() =>
      checkReleaseSettings({ serverUrl: invalidUrl, bugsnagApiKey: '' }),
    ).toThrow('SERVER_URL in .env must be an https:// URL');
  },
);

test('a malformed Bugsnag key is rejected', () => {
  expect(() =>
    checkReleaseSettings({ serverUrl, bugsnagApiKey: 'key' }),
  ).toThrow('BUGSNAG_API_KEY');
});
