export const exportImport = {};
