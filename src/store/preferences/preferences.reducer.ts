import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {persistReducer} from 'redux-persist';
import {type Language, languages} from '../../../contract/language.ts';
import {deviceStorage} from '../../services/storage';

export const themeModes = ['light', 'dark', 'system'] as const;

export type ThemeMode = (typeof themeModes)[number];

/** What was chosen on this device. It outlasts a sign-out. */
interface PreferencesState {
  theme: ThemeMode;
  language?: Language;
}

/** Version 0.1 kept each choice under a key of its own. */
function earlierChoices(): PreferencesState {
  const theme = deviceStorage.get('theme');
  const language = deviceStorage.get('language');
  return {
    theme: themeModes.find(each => each === theme) ?? 'system',
    language: languages.find(each => each === language),
  };
}

const {actions, reducer} = createSlice({
  name: 'preferences',
  initialState: earlierChoices,
  reducers: {
    themeChosen(state, {payload}: PayloadAction<ThemeMode>) {
      state.theme = payload;
    },
    languageChosen(state, {payload}: PayloadAction<Language>) {
      state.language = payload;
    },
  },
});

export const {themeChosen, languageChosen} = actions;

export const preferencesReducer = persistReducer(
  {
    key: 'preferences',
    // The storage answers at once, so there is no wait to limit.
    timeout: 0,
    storage: {
      getItem: async (key: string) => deviceStorage.get(key),
      setItem: async (key: string, text: string) =>
        deviceStorage.set(key, text),
      removeItem: async (key: string) => deviceStorage.remove(key),
    },
  },
  reducer,
);
