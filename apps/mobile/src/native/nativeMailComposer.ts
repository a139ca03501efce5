// SCAFFOLD
import type { MailComposer } from '../services/MailComposer.ts';

export const nativeMailComposer: MailComposer = {};
