export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const MB = 1024 * 1024;
export const GB = 1024 * MB;

/** Text lengths are UTF-16 units, as text inputs and the Firestore rules count them. */
export const limits = {
  title: 120,
  note: 2_000,
  text: 50_000,
  milestoneLabel: 80,
  fileName: 255,
  name: 100,
  relationship: 60,
  email: 254,
  personNotes: 2_000,
  prompt: 500,
  answerText: 10_000,
  waveformBars: 64,
  linkDays: 36_500,

  fileBytes: 2 * GB,
  answerBytes: 500 * MB,
  accountBytes: 200 * GB,

  recipients: 500,
  groupsPerMemory: 50,
  messagesPerDay: 2_000,
  textsPerDay: 500,

  minLeadMs: 5 * MINUTE,
  maxYearsAhead: 100,
  inviteLifeMs: 30 * DAY,
  exportLifeMs: 7 * DAY,
  signedUrlLifeMs: HOUR,
} as const;
