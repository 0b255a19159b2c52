/** Keeps the screen on during `work`, since a phone that locks also pauses the page. */
export async function stayAwake<T>(work: Promise<T>): Promise<T> {
  const lock =
    'wakeLock' in navigator ? navigator.wakeLock.request('screen').catch(() => null) : null;
  try {
    return await work;
  } finally {
    void lock?.then((held) => held?.release());
  }
}
