import { lazy, type ComponentType } from 'react';

type Screens = typeof import('./screens');

let loaded: Screens | undefined;

// Most of the app's script. The browser reads it beside the first screen's work.
const loading = import('./screens').then((screens) => (loaded = screens));

/** Those that were opened before their script had come. */
const early: Partial<Record<keyof Screens, ComponentType>> = {};

export function loadScreen(name: keyof Screens): ComponentType {
  if (loaded && !early[name]) return loaded[name];
  return (early[name] ??= lazy(async () => ({
    default: (await loading)[name],
  })));
}
