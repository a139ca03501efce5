import { useOverlays, useServices } from './AppContext.ts';
import { useAction } from './useAction.ts';

export function useCopyLink(): (url: string) => void {
  const { sharing } = useServices();
  const { showToast } = useOverlays();
  return useAction(async (url: string) => {
    await sharing.copyText(url);
    showToast({ message: 'Link copied' });
  }).run;
}
