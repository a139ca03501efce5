import { useOverlays, useServices } from '../../hooks/AppContext.ts';
import { useAction } from '../../hooks/useAction.ts';

export function useCopyLink(): (url: string) => void {
  const { sharing } = useServices();
  const { showToast } = useOverlays();
  return useAction(async (url: string) => {
    await sharing.copyText(url);
    showToast({ message: 'Link copied' });
  }).run;
}
