import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';
import type { MailComposer } from '../services/MailComposer.ts';
import { writeCacheFile } from './writeCacheFile.ts';

export const nativeMailComposer: MailComposer = {
  isAvailable: isAvailableAsync,
  async composeEmail({ to, subject, body, attachment }) {
    const { status } = await composeAsync({
      recipients: [to],
      subject,
      body,
      attachments: [await writeCacheFile(attachment)],
    });
    return status !== MailComposerStatus.CANCELLED && status !== MailComposerStatus.SAVED;
  },
};
