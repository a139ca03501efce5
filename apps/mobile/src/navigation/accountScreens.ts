// SCAFFOLD
export const accountScreens = {};
