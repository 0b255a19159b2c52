export const pageCollections = {};
