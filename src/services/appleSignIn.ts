export interface AppleCredential {
  idToken: string;
  /** Apple was given its SHA-256, and Firebase checks the two against each other. */
  rawNonce: string;
  /** For the server to exchange, within five minutes, for a token that it can revoke later. */
  code: string | null;
  /** Apple gives it on the first sign-in only, and only if the person shares it. */
  name: string | null;
}

export interface AppleSignIn {
  /** Resolves to null where the person backs out. */
  requestCredential(): Promise<AppleCredential | null>;
}
