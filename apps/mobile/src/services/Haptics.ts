export interface Haptics {
  playSuccess(): void;
}
