/** Times are on the same clock as touch events. */
export interface SpaceBarListener {
  down(atMs: number): void;
  up(atMs: number): void;
  cancel(): void;
}
