// SCAFFOLD
export const stripeVariables = {};
