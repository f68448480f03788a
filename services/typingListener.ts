export interface TypingListener {
  /** Returns whether the key was of use. */
  character(text: string): boolean;
  backspace(): void;
  enter(): void;
}
