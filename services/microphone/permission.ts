import { AudioStudioModule } from '@siteed/expo-audio-studio';
import type { PermissionResponse } from 'expo';
import { AppState } from 'react-native';

import type { InputFault } from '@/core/reception/input';

function permission(): Promise<PermissionResponse> {
  return AudioStudioModule.getPermissionsAsync();
}

/** Android counts its own permission dialog as the background. */
function backInFront(): Promise<void> {
  return new Promise((resolve) => {
    if (AppState.currentState !== 'background') return resolve();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') return;
      subscription.remove();
      resolve();
    });
  });
}

export async function allowed(): Promise<boolean> {
  return (await permission()).granted;
}

export async function ask(): Promise<InputFault | null> {
  if (await allowed()) return null;
  await AudioStudioModule.requestPermissionsAsync();
  await backInFront();
  // The request's own answer always says `canAskAgain` on iOS.
  const { granted, canAskAgain } = await permission();
  if (granted) return null;
  return canAskAgain ? 'denied' : 'blocked';
}
