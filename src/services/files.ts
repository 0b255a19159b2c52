/**
 * The app's document folder. Paths are relative to it, because iOS moves the folder on update.
 * Whatever belongs to an account lives under `<uid>/`.
 */
export interface Files {
  /** Takes a recording or picked file at `uri` into the folder, replacing `path`. Returns its size. */
  adopt(uri: string, path: string): Promise<number>;
  /** Null where there is no such file. */
  size(path: string): Promise<number | null>;
  /** An address that a player or image can open, good for this launch only. */
  uri(path: string): Promise<string>;
  readPart(path: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  /** Null where there is no such file. */
  readText(path: string): Promise<string | null>;
  /** If the app is killed meanwhile, `readText` gives the old text or the new, never a part. */
  writeText(path: string, text: string): Promise<void>;
  /** The names of the files directly in a folder; none where it is missing. */
  list(folder: string): Promise<string[]>;
  /** Removes a file, or a folder with all in it. A missing one is no error. */
  remove(path: string): Promise<void>;
}
