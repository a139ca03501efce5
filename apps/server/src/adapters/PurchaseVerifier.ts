// SCAFFOLD
export interface PurchaseVerifier {}
