import type { ReactElement } from 'react';
import type { PreviewDevice } from '../deviceProtocol';
import { useDeviceState } from './deviceState';
import {
  PermissionDialog,
  ShareDialog,
  SystemSettingsDialog,
} from './SystemDialogs';

/** What the operating system draws over the app: the home screen, notifications and dialogs. */
export function SystemOverlay({
  runCommand,
}: Pick<PreviewDevice, 'runCommand'>): ReactElement {
  const state = useDeviceState();
  const visibleNotifications = state.displayedNotifications.filter(
    ({ id }) =>
      !state.isInForeground || !state.backgroundNotificationIds.includes(id),
  );
  const openApp = (): Promise<void> =>
    runCommand({ type: 'setForeground', isInForeground: true });

  return (
    <>
      {!state.isInForeground && (
        <div className="home-screen">
          <button onClick={openApp}>Open Frimas</button>
        </div>
      )}
      <div className="notifications" data-transient={state.isInForeground}>
        {visibleNotifications.map(({ id, title, body }) => (
          <button
            key={id}
            onClick={() => runCommand({ type: 'openNotification', id })}
          >
            <strong>{title}</strong>
            {body}
          </button>
        ))}
      </div>
      {state.requestedPermission && (
        <PermissionDialog name={state.requestedPermission} />
      )}
      {state.sharedItem && <ShareDialog item={state.sharedItem} />}
      {state.areSystemSettingsOpen && (
        <SystemSettingsDialog settings={state.settings} onClose={openApp} />
      )}
    </>
  );
}
