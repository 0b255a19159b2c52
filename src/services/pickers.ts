export interface PickedFile {
  /** For `Files.adopt`. */
  uri: string;
  name: string;
  mimeType: string | null;
  sizeBytes: number | null;
}

/** Each gives null when the user backs out. None needs a permission. */
export interface Pickers {
  /** A photo or video. */
  fromLibrary(): Promise<PickedFile | null>;
  anyFile(): Promise<PickedFile | null>;
  /** A picture cropped square. */
  profilePhoto(): Promise<PickedFile | null>;
}
