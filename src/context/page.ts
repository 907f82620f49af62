import {Appearance} from 'react-native';
import type {Page} from './page.types';

export const page: Page = {
  setLanguage() {},
  setScheme: scheme => Appearance.setColorScheme(scheme ?? 'unspecified'),
};
