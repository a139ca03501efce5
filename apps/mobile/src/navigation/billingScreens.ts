// SCAFFOLD
export const billingScreens = {};
