import { buildWhatsAppUrl } from '@dog-walker/domain/contactUrls.ts';
import { getFirstName } from '@dog-walker/domain/text.ts';
import { buildReportPath, formatReportTitle } from '@dog-walker/domain/visits/walkReport.ts';
import { bytesToHex } from '@noble/ciphers/utils.js';
import { CommandError } from '../../../data/CommandError.ts';
import { publishReport, withdrawReport } from '../../../data/visits/reportCommands.ts';
import type { VisitDetails } from '../../../data/visits/visitDetails.ts';
import { useRuntime, useServices } from '../../../hooks/AppContext.ts';
import { useAction } from '../../../hooks/useAction.ts';

type Channel = 'whatsApp' | 'shareSheet';

const TOKEN_BYTE_COUNT = 16;

/** Returns a function that sends a report link. Without a phone number, `whatsApp` opens the share sheet. */
export function useSendReport(): (visit: VisitDetails, channel: Channel) => void {
  const { runCommand } = useRuntime();
  const { apiUrl, getRandomBytes, linking, sharing } = useServices();

  async function sendMessage(message: string, phone: string | null): Promise<boolean> {
    if (phone === null) return sharing.shareText(message);
    await linking.openUrl(buildWhatsAppUrl(phone, message)).catch(() => {
      throw new CommandError('WhatsApp couldn’t be opened. Share the report another way.');
    });
    return true;
  }

  return useAction(async (visit: VisitDetails, channel: Channel) => {
    const reportToken = await runCommand(publishReport, visit.id, bytesToHex(getRandomBytes(TOKEN_BYTE_COUNT)));
    const reportUrl = apiUrl + buildReportPath(reportToken);
    const message = `Hi ${getFirstName(visit.client.name)}, here’s how ${formatReportTitle(visit, visit.dogs)} went: ${reportUrl}`;
    let wasSent = false;
    try {
      wasSent = await sendMessage(message, channel === 'whatsApp' ? visit.client.phone : null);
    } finally {
      // A token marks the report as shared, so a new one is kept only if its link left the app.
      if (!wasSent && visit.reportToken === null) await runCommand(withdrawReport, visit.id);
    }
  }).run;
}
