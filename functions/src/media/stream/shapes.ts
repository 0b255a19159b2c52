// What the server tells a page about a long video. The page's script imports these types too.

/** Its heading, followed by these bytes of the stored file, is a fragment that MediaSource takes. */
export interface Fragment {
  /** In base64. */
  heading: string;
  start: number;
  end: number;
}

/** The next few seconds of a video. */
export interface Stretch {
  /** The stored file, signed anew. */
  url: string;
  /** With its codecs. */
  type: string;
  /** The init segment, in base64. */
  init: string;
  durationSec: number;
  /** To be added to the fragments' times. */
  offsetSec: number;
  fragments: Fragment[];
  /** How far every track reaches with them. */
  untilSec: number;
  /** What to ask for next, once playing has come as far as `dueSec`. Null at the end. */
  next: { query: string; dueSec: number } | null;
}
