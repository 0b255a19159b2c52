export const uploadCollections = {};
