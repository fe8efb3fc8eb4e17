import { readConfiguration } from '../configuration';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://database.test/boxturtle',
  SMTP_URL: 'smtps://mail.test',
  MAIL_FROM: 'sign-in@example.com',
  AUTH_SECRET: 's'.repeat(32),
  PORT: '8080',
};

it('reads the required variables and trusts no proxy by default', () => {
  expect(readConfiguration(ENVIRONMENT)).toEqual({
    databaseUrl: 'postgres://database.test/boxturtle',
    smtpUrl: 'smtps://mail.test',
    mailFrom: 'sign-in@example.com',
    authSecret: 's'.repeat(32),
    trustedProxies: undefined,
    host: '0.0.0.0',
    port: 8080,
  });
});

it.each(Object.keys(ENVIRONMENT))('names %s when every variable is missing', (name) => {
  expect(() => readConfiguration({})).toThrow(`${name} is not set`);
});

it.each([
  [{ AUTH_SECRET: 'short' }, 'AUTH_SECRET must be at least 32 characters'],
  [{ AUTH_SECRET: '' }, 'AUTH_SECRET is not set'],
  [{ PORT: 'http' }, 'PORT must be an integer between 0 and 65535'],
  [{ PORT: '70000' }, 'PORT must be an integer between 0 and 65535'],
  [{ DATABASE_URL: 'user:password@database.test' }, 'DATABASE_URL must be a postgres:// URL'],
  [{ SMTP_URL: 'mail.test' }, 'SMTP_URL must be an smtp:// or smtps:// URL'],
])('rejects %j without quoting the value', (overrides, expectedMessage) => {
  expect(() => readConfiguration({ ...ENVIRONMENT, ...overrides })).toThrow(
    new Error(`invalid configuration: ${expectedMessage}`),
  );
});
