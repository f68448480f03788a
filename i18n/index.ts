import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { chart } from './en/chart';
import { common } from './en/common';
import { course } from './en/course';
import { exercise } from './en/exercise';
import { key } from './en/key';
import { learn } from './en/learn';
import { path } from './en/path';
import { playback } from './en/playback';
import { practice } from './en/practice';
import { progress } from './en/progress';
import { receive } from './en/receive';
import { result } from './en/result';
import { settings } from './en/settings';

const en = {
  common,
  learn,
  course,
  path,
  practice,
  progress,
  exercise,
  result,
  key,
  playback,
  receive,
  chart,
  settings,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

void createInstance()
  .use(initReactI18next)
  .init({
    lng: 'en',
    resources: { en },
    defaultNS: 'common',
    initAsync: false,
    // React Native draws strings as text, never as markup.
    interpolation: { escapeValue: false },
  });
