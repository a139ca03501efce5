import { useEffect, useState } from 'react';
import { requestInvoiceEmails } from '../../../data/invoices/requestInvoiceEmails.ts';
import type { SendListItem } from '../../../data/invoices/sendList.ts';
import { useRuntime } from '../../../hooks/AppContext.ts';
import { useAction, type Action } from '../../../hooks/useAction.ts';
import { useEnablePush } from '../../../hooks/useEnablePush.ts';

const STATUS_POLL_INTERVAL_MS = 3000;

interface ServerEmails extends Action<[items: readonly SendListItem[]]> {
  isLimitReached: boolean;
}

/** Requests emails from the server, and syncs frequently while `hasQueuedEmail`, so that their status is current. */
export function useServerEmails(hasQueuedEmail: boolean): ServerEmails {
  const runtime = useRuntime();
  const enablePush = useEnablePush();
  const [isLimitReached, setIsLimitReached] = useState(false);

  useEffect(() => {
    if (!hasQueuedEmail) return;
    const timer = setInterval(() => runtime.syncScheduler.requestSync(), STATUS_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasQueuedEmail, runtime]);

  const action = useAction(async (items: readonly SendListItem[]) => {
    const response = await requestInvoiceEmails(
      runtime,
      items.map((item) => item.id),
    );
    setIsLimitReached(response.isLimitReached);
    if (response.queuedCount > 0) void enablePush();
  });
  return { ...action, isLimitReached };
}
