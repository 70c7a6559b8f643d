import './pluralRules';
import { getLocales } from 'expo-localization';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import en from './en';
import ko from './ko';

const resources = { en: { translation: en }, ko: { translation: ko } };
const preferred = getLocales().find(({ languageCode }) => languageCode in resources);

i18next.use(initReactI18next).init({
  resources,
  lng: preferred?.languageCode ?? 'en',
  fallbackLng: 'en',
  initAsync: false,
  // React draws strings as text, so escaping would show "&amp;" to the user.
  interpolation: { escapeValue: false },
});

if (Platform.OS === 'web') document.documentElement.lang = i18next.language;
