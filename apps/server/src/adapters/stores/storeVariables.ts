// SCAFFOLD
export const storeVariables = {};
