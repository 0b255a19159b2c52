/** What the owner's app uploads: a memory's file, a video's poster, or the profile photo. */
export type OwnerTarget = { kind: 'memory' | 'cover'; memoryId: string } | { kind: 'profile' };

export type UploadTarget = OwnerTarget | { kind: 'answer' };

export interface UploadFile<Target = OwnerTarget> {
  /** Made by the caller, and the same for as long as the bytes are. */
  id: string;
  target: Target;
  sizeBytes: number;
}

export interface UploadState {
  completed: boolean;
  partBytes: number;
  /** The numbers, from 1, of the parts that need not be sent again. */
  storedParts: number[];
}

export interface PartOptions {
  signal?: AbortSignal;
  /** How much of these bytes has left the device. */
  onProgress?: (sentBytes: number) => void;
}

/** Each method rejects with a Refusal where asking again will not help. */
export interface PartStore<Target = OwnerTarget> {
  /** Begins the upload, or says how far the one with this id has come. */
  startUpload(file: UploadFile<Target>): Promise<UploadState>;
  /** `bytes` are a run of parts that begins with part `n`, as `runAt` lays it out. */
  uploadPart(
    id: string,
    n: number,
    bytes: Uint8Array<ArrayBuffer>,
    options?: PartOptions,
  ): Promise<void>;
  /** Resolves once the server has checked and prepared the file. Only then may the original go. */
  complete(id: string): Promise<void>;
}

/** The app's side of media storage. */
export interface MediaStore extends PartStore {
  /** An address for one of the owner's files, good for an hour. */
  getUrl(key: string): Promise<string>;
  /** Removes the profile photo by its key, or an unfinished upload by its id. */
  remove(key: string): Promise<void>;
}
