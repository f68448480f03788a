import { DOUBLE_TAP_MS } from '@/core/touch/doubleTap';

import type { PickedFile } from './pickedFile';

let openSinceMs = -Infinity;

/** Opens the browser's file picker, which it allows only during a tap. */
export async function pickFile(
  mimeTypes: readonly string[] = [],
): Promise<PickedFile | null> {
  // Not for as long as the picker is open, since a browser may never say that it closed.
  if (performance.now() - openSinceMs < 2 * DOUBLE_TAP_MS) return null;
  openSinceMs = performance.now();
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = mimeTypes.join();
  input.hidden = true;
  // Safari sends no events to an input that is not in the page.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  openSinceMs = -Infinity;
  input.remove();
  const file = input.files?.[0];
  if (!file) return null;
  return { name: file.name, uri: URL.createObjectURL(file), content: file };
}
