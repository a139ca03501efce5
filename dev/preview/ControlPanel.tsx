import { PRODUCT_NAME } from '@dog-walker/design/productName.ts';
import type { DeviceConditions } from '@dog-walker/fakes/deviceControls.ts';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { activity, controls } from './previewState.ts';

interface ChoiceProps<Name extends keyof DeviceConditions> {
  label: string;
  name: Name;
  /** The value of the condition for each option label. */
  options: Record<string, DeviceConditions[Name]>;
}

function ConditionChoice<Name extends keyof DeviceConditions>({ label, name, options }: ChoiceProps<Name>): ReactNode {
  const currentValue = useStore(controls, (conditions) => conditions[name]);
  return (
    <fieldset>
      <legend>{label}</legend>
      <div>
        {Object.entries(options).map(([optionLabel, value]) => (
          <button
            key={optionLabel}
            aria-pressed={value === currentValue}
            onClick={() => controls.setState({ [name]: value })}
          >
            {optionLabel}
          </button>
        ))}
      </div>
    </fieldset>
  );
}

/** `phoneWindow` is null until the app has loaded and listens for events. */
export function ControlPanel({ phoneWindow }: { phoneWindow: Window | null }): ReactNode {
  const { description, url } = useStore(activity);
  return (
    <aside className="panel">
      <h1>{PRODUCT_NAME}</h1>
      <p>The phone app in a browser, with the real server and simulated hardware.</p>
      <button
        className="action primary"
        disabled={!phoneWindow}
        onClick={() => phoneWindow?.dispatchEvent(new Event('openDemoAccount'))}
      >
        Open the demo account
      </button>
      <div className="actions">
        <a className="action" href={process.env.EXPO_PUBLIC_INBOX_URL} target="_blank" rel="noreferrer">
          Mail inbox
        </a>
        <button className="action" onClick={() => phoneWindow?.location.reload()}>
          Restart the app
        </button>
      </div>
      <ConditionChoice label="Connection" name="isOnline" options={{ Online: true, Offline: false }} />
      <ConditionChoice
        label="Device unlock"
        name="unlockResult"
        options={{ Succeeds: 'unlocked', Fails: 'failed', 'No screen lock': 'noScreenLock' }}
      />
      <ConditionChoice
        label="Location"
        name="location"
        options={{
          Allowed: 'allowed',
          'Not asked': 'notAsked',
          Approximate: 'approximate',
          Denied: 'denied',
          Blocked: 'blocked',
          'Switched off': 'servicesOff',
          'No fix': 'noFix',
        }}
      />
      <details>
        <summary>More conditions</summary>
        <ConditionChoice
          label="Purchase"
          name="purchaseResult"
          options={{ Completes: 'purchased', Cancelled: 'cancelled', Pending: 'pending', Declined: 'failed' }}
        />
        <ConditionChoice label="Mail account" name="hasMailAccount" options={{ 'Set up': true, None: false }} />
        <ConditionChoice
          label="Notifications"
          name="areNotificationsAllowed"
          options={{ Allowed: true, Denied: false }}
        />
        <ConditionChoice label="Camera" name="isCameraAllowed" options={{ Allowed: true, Denied: false }} />
        <ConditionChoice label="Contacts" name="areContactsAllowed" options={{ Allowed: true, Denied: false }} />
      </details>
      {description !== '' && (
        <p className="activity">
          From the phone:{' '}
          <a href={url} target="_blank" rel="noreferrer">
            {description}
          </a>
        </p>
      )}
    </aside>
  );
}
