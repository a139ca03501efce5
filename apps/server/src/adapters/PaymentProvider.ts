// SCAFFOLD
export interface PaymentProvider {}
