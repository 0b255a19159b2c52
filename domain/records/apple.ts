export const appleCollections = {};
