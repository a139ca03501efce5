// SCAFFOLD
export interface Printer {}
