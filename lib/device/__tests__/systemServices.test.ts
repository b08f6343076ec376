import * as Brightness from 'expo-brightness';
import { getDocumentAsync } from 'expo-document-picker';
import * as Linking from 'expo-linking';
import * as ScreenCapture from 'expo-screen-capture';
import { shareAsync } from 'expo-sharing';
import * as WebBrowser from 'expo-web-browser';
import { Platform, Share } from 'react-native';

import { appStateService } from '../appState';
import { browserService } from '../browser';
import { createBrightnessService } from '../display';
import { filesService } from '../files';
import { linksService } from '../links';
import { sharingService } from '../sharing';
import { createSystemService } from '../system';

const mockWrite = jest.fn();

jest.mock('expo-application', () => ({
  getAndroidId: () => 'android-id',
  getIosIdForVendorAsync: async () => 'ios-id',
}));
jest.mock('expo-brightness');
jest.mock('expo-document-picker');
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function createFile(directory: string, name: string) {
    return { uri: `${directory}/${name}`, create() {}, write: mockWrite };
  },
}));
jest.mock('expo-linking');
jest.mock('expo-screen-capture');
jest.mock('expo-sharing');
jest.mock('expo-web-browser');

const isAndroid = Platform.OS === 'android';

test("the device identifier is the platform's own", async () => {
  const { deviceId } = await createSystemService().getDeviceInfo();

  expect(deviceId).toBe(`${Platform.OS}-id`);
});

test("the app switcher's snapshot is protected by the platform's own means", async () => {
  await createSystemService().protectSnapshot();

  expect(
    isAndroid
      ? ScreenCapture.preventScreenCaptureAsync
      : ScreenCapture.enableAppSwitcherProtectionAsync,
  ).toHaveBeenCalled();
});

test('brightness is restored even if that is requested before it was raised', async () => {
  const levels: unknown[] = [];
  jest.mocked(Brightness.getBrightnessAsync).mockResolvedValue(0.3);
  jest
    .mocked(Brightness.setBrightnessAsync)
    .mockImplementation(async (level) => void levels.push(level));
  jest
    .mocked(Brightness.restoreSystemBrightnessAsync)
    .mockImplementation(async () => void levels.push('system'));
  const brightness = createBrightnessService();

  await Promise.all([brightness.maximize(), brightness.restore()]);

  expect(levels).toEqual([1, isAndroid ? 'system' : 0.3]);
});

test('a picked file gets the MIME type that Android needs for an upload', async () => {
  const asset = { uri: 'file:///a.xlsx', name: 'a.xlsx', lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });

  const file = await filesService.pickFile('application/zip');

  expect(file?.formPart).toEqual({ uri: asset.uri, name: asset.name, type: 'application/zip' });
});

test('a cancelled file picker gives no file', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await filesService.pickFile('application/zip')).toBeNull();
});

test('a dismissed share sheet is reported', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  expect(await sharingService.shareText('link')).toBe('dismissed');
});

test('only on Android does a share sheet count as open after its request has resolved', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharingService.shareText('link');

  expect(appStateService.isSystemUiOpen()).toBe(isAndroid);
});

test('a shared file is written to the cache first', async () => {
  const bytes = new Uint8Array([1, 2]);

  await sharingService.shareFile({ name: 'a.xlsx', mimeType: 'application/zip', bytes });

  expect(mockWrite).toHaveBeenCalledWith(bytes);
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/a.xlsx', { mimeType: 'application/zip' });
});

test.each([
  [{ type: 'success', url: 'hanjan://done?token=1' } as const, 'hanjan://done?token=1'],
  [{ type: WebBrowser.WebBrowserResultType.CANCEL }, null],
])('an auth session that ends with %j gives %s', async (result, expected) => {
  jest.mocked(WebBrowser.openAuthSessionAsync).mockResolvedValue(result);

  expect(await browserService.openAuthSession('http://127.0.0.1', 'hanjan://done')).toBe(expected);
});

test('the link that launched the app is reported on subscription', () => {
  jest.mocked(Linking.getLinkingURL).mockReturnValue('hanjan://g/abc');
  const listener = jest.fn();

  linksService.subscribe(listener);

  expect(listener).toHaveBeenCalledWith('hanjan://g/abc');
});
