import { parseEnvironment } from './environment';

const VARIABLES = {
  DATABASE_URL: 'postgres://frimas:password@database.example/frimas',
  SMTP_URL: 'smtps://frimas:password@mail.example',
  MAIL_FROM: 'Frimas <code@frimas.example>',
  JWT_SECRET: 's'.repeat(32),
  PUBLIC_URL: 'https://frimas.example',
};

test('blank optional variables take their defaults', () => {
  expect(parseEnvironment({ ...VARIABLES, HOST: ' ', PORT: '' })).toEqual({
    ...VARIABLES,
    HOST: '127.0.0.1',
    PORT: 3000,
    TRUSTED_PROXIES: ['127.0.0.1', '::1'],
  });
});

test.each(Object.keys(VARIABLES))('%s is required', name => {
  expect(() => parseEnvironment({ ...VARIABLES, [name]: undefined })).toThrow(
    name,
  );
});

test.each([
  ['JWT_SECRET', 's'.repeat(31), 'must have at least 32 characters'],
  [
    'DATABASE_URL',
    'mysql://frimas:password@database.example',
    'must be a postgres:// URL',
  ],
  ['PUBLIC_URL', 'frimas.example', 'must be an http:// or https:// URL'],
  ['PORT', '70000', 'must be an integer from 0 to 65535'],
  [
    'TRUSTED_PROXIES',
    'true',
    'must list IP addresses or CIDR ranges, separated by commas',
  ],
])('an invalid %s is reported without its value', (name, value, message) => {
  expect(() => parseEnvironment({ ...VARIABLES, [name]: value })).toThrow(
    new Error(`invalid configuration\n  ${name} ${message}`),
  );
});

test('PUBLIC_URL loses its trailing slash', () => {
  expect(
    parseEnvironment({ ...VARIABLES, PUBLIC_URL: 'https://frimas.example/' })
      .PUBLIC_URL,
  ).toBe('https://frimas.example');
});

test('TRUSTED_PROXIES is a comma-separated list', () => {
  expect(
    parseEnvironment({ ...VARIABLES, TRUSTED_PROXIES: '10.0.0.0/8, ::1' })
      .TRUSTED_PROXIES,
  ).toEqual(['10.0.0.0/8', '::1']);
});
