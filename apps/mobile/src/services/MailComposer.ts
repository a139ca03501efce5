// SCAFFOLD
export interface MailComposer {}
