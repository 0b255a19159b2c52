export interface SealedTake {
  uri: string;
  /** Without the dot. */
  extension: string;
  durationSec: number | null;
}

/** Work on files in the app's folder, named by their relative paths. */
export interface MediaTools {
  /**
   * Writes H.264 and AAC at up to 1080p to `target`, and returns its size. Null means that the
   * original should go instead: compression failed, lost a track or gained nothing.
   */
  compressVideo(source: string, target: string, signal: AbortSignal): Promise<number | null>;
  /** Writes a JPEG frame to `target` and returns its size, or null where none can be had. */
  makePoster(source: string, target: string): Promise<number | null>;
  /** What a picked sound or video says of itself. Null or empty where it cannot be read. */
  measure(
    source: string,
    kind: 'audio' | 'video',
  ): Promise<{ durationSec: number | null; waveform: number[] }>;
  /**
   * Makes a file for `Files.adopt` of what a recorder wrote at `path`, whether it stopped in good
   * order or the app was killed. Null where it holds nothing.
   */
  sealTake(path: string): Promise<SealedTake | null>;
}
