import { appStateService } from '../appState';
import { contactsService } from '../contacts';
import { locationService } from '../location';
import { createNotificationsService } from '../notifications';
import { photosService } from '../photos';

const mockRequestPermission = jest.fn<Promise<{ granted: boolean }>, []>();
const mockGetPermission = jest.fn<Promise<{ granted: boolean }>, []>();
const mockRead = jest.fn();
const mockResize = jest.fn();

jest.mock('expo-contacts', () => ({
  requestPermissionsAsync: () => mockRequestPermission(),
  Contact: { getAllDetails: () => mockRead() },
  ContactField: {},
}));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: () => mockGetPermission(),
  requestForegroundPermissionsAsync: () => mockRequestPermission(),
  getLastKnownPositionAsync: async () => null,
  getCurrentPositionAsync: () => mockRead(),
  Accuracy: {},
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: () => mockRequestPermission(),
  launchCameraAsync: () => mockRead(),
  launchImageLibraryAsync: () => mockRead(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => ({ resize: mockResize }) },
  SaveFormat: {},
}));
jest.mock('expo-notifications', () => ({
  requestPermissionsAsync: () => mockRequestPermission(),
  setNotificationHandler() {},
}));

beforeEach(() => {
  mockGetPermission.mockResolvedValue({ granted: false });
  mockRequestPermission.mockResolvedValue({ granted: true });
  mockResize.mockReturnValue({
    renderAsync: async () => ({ saveAsync: async () => ({ uri: 'file:///resized.jpg' }) }),
  });
});

describe.each([
  ['contacts', () => contactsService.listContacts()],
  ['location', () => locationService.getPosition()],
  ['the camera', () => photosService.pickPhoto('camera', 512)],
])('%s', (_name, readService) => {
  test('is not read after a denial', async () => {
    mockRequestPermission.mockResolvedValue({ granted: false });

    expect(await readService()).toEqual({ status: 'denied' });
    expect(mockRead).not.toHaveBeenCalled();
  });

  test('is unavailable when the permission request fails', async () => {
    mockRequestPermission.mockRejectedValue(new Error('No such feature'));

    expect(await readService()).toEqual({ status: 'unavailable' });
  });

  test('is unavailable when the read fails', async () => {
    mockRead.mockRejectedValue(new Error('The service is off'));

    expect(await readService()).toEqual({ status: 'unavailable' });
  });
});

test('granted contacts are listed without those that have no number', async () => {
  mockRead.mockResolvedValue([
    { id: '1', fullName: '동생', phones: [{ number: '010-0000-0102' }] },
    { id: '2', fullName: 'Newsletter', phones: [] },
  ]);

  expect(await contactsService.listContacts()).toEqual({
    status: 'granted',
    value: [{ id: '1', name: '동생', phoneNumbers: ['010-0000-0102'] }],
  });
});

test('a granted location gives coordinates', async () => {
  mockRead.mockResolvedValue({ coords: { latitude: 37.5, longitude: 127 } });

  expect(await locationService.getPosition()).toEqual({
    status: 'granted',
    value: { lat: 37.5, lng: 127 },
  });
});

test('a location permission that is already granted is not requested again', async () => {
  mockGetPermission.mockResolvedValue({ granted: true });

  await locationService.getPosition();

  expect(mockRequestPermission).not.toHaveBeenCalled();
});

test.each([
  [4000, 512],
  [300, 300],
  [0, 512],
])('a photo %i pixels wide is uploaded %i pixels wide', async (width, expectedWidth) => {
  mockRead.mockResolvedValue({ assets: [{ uri: 'file:///original.heic', width }] });

  const result = await photosService.pickPhoto('camera', 512);

  expect(mockResize).toHaveBeenCalledWith({ width: expectedWidth });
  expect(result).toMatchObject({
    value: { formPart: { uri: 'file:///resized.jpg', type: 'image/jpeg' } },
  });
});

test('the gallery opens without the camera permission', async () => {
  mockRead.mockResolvedValue({ canceled: true, assets: null });

  expect(await photosService.pickPhoto('gallery', 512)).toEqual({ status: 'granted', value: null });
  expect(mockRequestPermission).not.toHaveBeenCalled();
});

test.each([
  ['granted', async () => ({ granted: true })],
  ['denied', async () => ({ granted: false })],
  ['unavailable', () => Promise.reject(new Error('No such feature'))],
])('a notification permission request can end as %s', async (expected, request) => {
  mockRequestPermission.mockImplementation(request);

  expect(await createNotificationsService().requestPermission()).toBe(expected);
});

test('a permission dialog counts as system UI until it closes', async () => {
  mockRequestPermission.mockResolvedValue({ granted: false });

  const request = contactsService.listContacts();

  expect(appStateService.isSystemUiOpen()).toBe(true);
  await request;
  expect(appStateService.isSystemUiOpen()).toBe(false);
});
