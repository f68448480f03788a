/** A page cannot tell, so there the toggle beside the key is the way in. */
export function watchScreenReader(): () => void {
  return () => undefined;
}

/** Writes to the live region in public/index.html. */
export function announce(text: string): void {
  const line = document.createElement('p');
  line.textContent = text;
  document.getElementById('announcements')?.replaceChildren(line);
}
