import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import type { MailComposer } from '../services/MailComposer.ts';
import { writeTemporaryFile } from './temporaryFiles.ts';

export const nativeMailComposer: MailComposer = {
  isAvailable: isAvailableAsync,
  async composeEmail({ to, subject, body, attachment }) {
    const { uri } = await writeTemporaryFile(attachment.name, attachment.bytes);
    const { status } = await composeAsync({ recipients: [to], subject, body, attachments: [uri] });
    return status !== MailComposerStatus.CANCELLED && status !== MailComposerStatus.SAVED;
  },
};
