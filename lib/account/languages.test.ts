import { getLocales } from 'expo-localization';

import { getDeviceLanguage } from './languages';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

it.each([
  [['pt-BR'], 'pt'],
  [['nb-NO'], 'no'],
  [['cy-GB', 'fr-FR'], 'fr'],
  [['cy-GB'], 'en'],
])('for the device languages %j, preselects %s', (languageTags, expectedLanguage) => {
  const locales = languageTags.map((languageTag) => ({
    languageTag,
    languageCode: languageTag.split('-')[0],
  }));
  (getLocales as jest.Mock).mockReturnValue(locales);

  expect(getDeviceLanguage()).toBe(expectedLanguage);
});
