import createConfig from '../app.config';
import { expo as config } from '../app.json';

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

it.each(['', 'https://api.example.com', 'https://example.com:8443/api/'])(
  'accepts the EXPO_PUBLIC_API_URL %j',
  (apiUrl) => {
    process.env.EXPO_PUBLIC_API_URL = apiUrl;

    expect(createConfig({ config })).toEqual(config);
  },
);

it.each(['http://api.example.com', 'api.example.com', 'https://', ' https://api.example.com'])(
  'rejects the EXPO_PUBLIC_API_URL %j',
  (apiUrl) => {
    process.env.EXPO_PUBLIC_API_URL = apiUrl;

    expect(() => createConfig({ config })).toThrow(
      `EXPO_PUBLIC_API_URL must be an https:// URL, received "${apiUrl}"`,
    );
  },
);

// A database that is restored without its owner setting would be adopted by the next account.
it('includes the settings in iOS backups, like the databases', () => {
  expect(config.ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

it('keeps the layout left to right on a device with a right-to-left language', () => {
  expect(config.plugins).toContainEqual(['expo-localization', { supportsRTL: false }]);
});
