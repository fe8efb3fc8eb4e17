import { impactAsync, notificationAsync } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { Appearance, Linking } from 'react-native';
import { phoneDevice } from '../phoneDevice';

jest.mock('expo-haptics');
jest.mock('expo-localization');

it.each([
  [',', ','],
  ['.', '.'],
  ['٫', '.'],
  [null, '.'],
])(
  'returns the first locale with the separator %s as %s',
  (decimalSeparator, expectedSeparator) => {
    const locale = { languageTag: 'de-DE', regionCode: 'DE', currencyCode: 'EUR' };
    getLocales.mockReturnValue([{ ...locale, decimalSeparator }, { languageTag: 'en-US' }]);

    expect(phoneDevice.getLocale()).toEqual({ ...locale, decimalSeparator: expectedSeparator });
  },
);

it.each([
  ['light', impactAsync],
  ['success', notificationAsync],
  ['warning', notificationAsync],
])('plays the %s haptic', (kind, playEffect) => {
  playEffect.mockResolvedValue(undefined);

  phoneDevice.playHaptic(kind);

  expect(playEffect).toHaveBeenLastCalledWith(kind);
});

it.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
])('applies the %s appearance as the color scheme %s', (appearance, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  phoneDevice.setAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});

it('opens the system settings', async () => {
  await phoneDevice.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
