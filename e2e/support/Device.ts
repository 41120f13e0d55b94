import type { Page } from '@playwright/test';
import type {
  DeviceCommand,
  DeviceSettings,
  DeviceState,
} from '../../dev/preview/deviceProtocol';

/** One simulated phone: the app's page, and the controls outside it. */
export class Device {
  readonly pageErrors: string[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', error =>
      this.pageErrors.push(error.stack || error.message),
    );
  }

  async waitUntilStarted(): Promise<void> {
    await this.page.waitForFunction(() => 'previewDevice' in window);
  }

  runCommand(command: DeviceCommand): Promise<void> {
    return this.page.evaluate(
      value => window.previewDevice.runCommand(value),
      command,
    );
  }

  getState(): Promise<DeviceState> {
    return this.page.evaluate(() => window.previewDevice.getState());
  }

  updateSettings(settings: Partial<DeviceSettings>): Promise<void> {
    return this.runCommand({ type: 'updateSettings', settings });
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.updateSettings({ isOffline });
  }

  setForeground(isInForeground: boolean): Promise<void> {
    return this.runCommand({ type: 'setForeground', isInForeground });
  }

  setCameraPicture(bytes: Buffer, mimeType = 'image/jpeg'): Promise<void> {
    return this.runCommand({
      type: 'setCameraPicture',
      dataUrl: `data:${mimeType};base64,${bytes.toString('base64')}`,
    });
  }

  openNotification(id: string): Promise<void> {
    return this.runCommand({ type: 'openNotification', id });
  }

  async restartApp(): Promise<void> {
    await this.page.reload();
    await this.waitUntilStarted();
  }
}
