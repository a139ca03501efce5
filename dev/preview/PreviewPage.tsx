import { colorsByScheme } from '@dog-walker/design/tokens.ts';
import { mapKeys } from 'es-toolkit';
import { useEffect, useState, type ReactNode } from 'react';
import { ControlPanel } from './ControlPanel.tsx';
import { urlParameters } from './previewState.ts';
import './preview.css';

const colorVariables: Record<string, string> = mapKeys(colorsByScheme.light, (_color, role) => `--${role}`);

/** SQLite in the browser allows one tab. A later tab waits until the earlier one closes. */
function useTabLock(): boolean {
  const [hasLock, setHasLock] = useState(false);
  useEffect(() => {
    void navigator.locks.request('preview', () => new Promise(() => setHasLock(true)));
  }, []);
  return hasLock;
}

export function PreviewPage(): ReactNode {
  const [phoneWindow, setPhoneWindow] = useState<Window | null>(null);
  const hasLock = useTabLock();
  return (
    <main className="preview" style={colorVariables}>
      <div className="phone">
        {hasLock ? (
          <iframe
            title="Phone"
            src={`?phone&${urlParameters.toString()}`}
            onLoad={(event) => setPhoneWindow(event.currentTarget.contentWindow)}
          />
        ) : (
          <p>The preview is open in another tab. Close that tab, or use a private window as a second device.</p>
        )}
      </div>
      <ControlPanel phoneWindow={phoneWindow} />
    </main>
  );
}
