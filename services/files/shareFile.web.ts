/** Kept until the next, since a browser does not say when a download has ended. */
let lastUrl = '';

/** In a browser the file is downloaded. */
export async function shareJsonFile(name: string, text: string): Promise<void> {
  URL.revokeObjectURL(lastUrl);
  lastUrl = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  const link = document.createElement('a');
  link.href = lastUrl;
  link.download = name;
  link.click();
}
