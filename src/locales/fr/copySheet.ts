export const copySheet = {};
