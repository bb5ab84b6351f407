import { setStringAsync, StringFormat } from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getSharedPayloads, shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { createDeviceServices } from '../createDeviceServices';

jest.mock('expo-clipboard', () => ({
  ...jest.requireActual('expo-clipboard'),
  setStringAsync: jest.fn(async () => true),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-sharing', () => ({
  getSharedPayloads: jest.fn(),
  shareAsync: jest.fn(),
}));
jest.mock('expo-sqlite', () => ({}));

const { clipboard, sharing, device } = createDeviceServices();

beforeEach(() => jest.clearAllMocks());

test.each([
  ['writeText', StringFormat.PLAIN_TEXT],
  ['writeHtml', StringFormat.HTML],
])('%s writes in the %s format', async (methodName, inputFormat) => {
  await clipboard[methodName]('<b>Text</b>');
  expect(setStringAsync).toHaveBeenCalledWith('<b>Text</b>', { inputFormat });
});

test('a clipboard write that returns false rejects', async () => {
  setStringAsync.mockResolvedValueOnce(false);
  await expect(clipboard.writeText('Text')).rejects.toThrow('returned false');
});

test('shareFile passes the MIME type of the file', async () => {
  await sharing.shareFile('file:///a.pdf', 'pdf');
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///a.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' })
  );
});

test('shareFile ignores a second share while the sheet is open', async () => {
  shareAsync.mockRejectedValueOnce({ code: 'ERR_SHARING_IN_PROGRESS' });
  await expect(sharing.shareFile('file:///a.txt', 'text')).resolves.toBeUndefined();
});

test('shareFile rejects on any other failure', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Unreadable file'));
  await expect(sharing.shareFile('file:///a.txt', 'text')).rejects.toThrow('Unreadable');
});

test('shareText resolves when the sheet is dismissed', async () => {
  jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'dismissedAction' });
  await expect(sharing.shareText('Text')).resolves.toBeUndefined();
  expect(Share.share).toHaveBeenCalledWith({ message: 'Text' });
});

test('getIncomingShare reads the unresolved payloads', () => {
  getSharedPayloads.mockReturnValueOnce([{ shareType: 'text', value: 'Notes' }]);
  expect(sharing.getIncomingShare()).toEqual({ kind: 'text', text: 'Notes' });
});

test("a haptic uses the platform's API that needs no permission", () => {
  device.triggerHaptic('success');
  const isAndroid = Platform.OS === 'android';
  expect(Haptics.performAndroidHapticsAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});

test('setKeepAwake releases the tag that it activated', () => {
  device.setKeepAwake(true);
  device.setKeepAwake(false);
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls);
});
