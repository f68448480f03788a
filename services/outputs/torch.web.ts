/** A browser gives the torch only with the camera, which needs a permission. */
export async function findTorch(): Promise<boolean> {
  return false;
}

export async function switchTorch(): Promise<void> {}
