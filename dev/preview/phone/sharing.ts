import type { Sharing } from '../../../src/services/DeviceServices';
import type { SharedItem } from '../deviceProtocol';
import { updateDeviceState, waitForDeviceState } from './deviceState';
import { readFile } from './fileStore';

function openShareSheet(sharedItem: SharedItem): Promise<void> {
  updateDeviceState({ sharedItem });
  return waitForDeviceState(state => state.sharedItem === null);
}

export const sharing: Sharing = {
  shareText: text => openShareSheet({ type: 'text', text }),
  async shareFile(path, mimeType) {
    const file = await readFile(path, mimeType);
    await openShareSheet({
      type: 'file',
      fileName: file.name,
      mimeType,
      uri: URL.createObjectURL(file),
    });
  },
};
