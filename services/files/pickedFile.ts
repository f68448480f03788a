export interface PickedFile {
  readonly name: string;
  /** For native code to open. In a browser it is a blob URL. */
  readonly uri: string;
  /** Nothing is read until one of its methods is called. */
  readonly content: Blob;
}
