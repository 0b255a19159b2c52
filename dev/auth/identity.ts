export interface TestIdentity {
  appleSub: string;
  email: string;
}

export const SAMPLE_IDENTITY: TestIdentity = { appleSub: 'sample', email: 'nora@example.com' };

/** The Auth emulator takes bare claims in place of a token that Apple signed. */
export function unsignedIdToken({ appleSub, email }: TestIdentity): string {
  return JSON.stringify({ sub: appleSub, email, email_verified: true });
}
