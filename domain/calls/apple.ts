export const appleCalls = {};
