export function readSmallFile(name: string): string {
  return localStorage.getItem(name) ?? '';
}

export function writeSmallFile(name: string, text: string): void {
  localStorage.setItem(name, text);
}
