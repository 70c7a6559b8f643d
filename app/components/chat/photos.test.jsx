import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { eraseAccountStorage } from '../../caching/storage';
import { openPhotoFiles } from '../../device/photoFiles';
import { startPhotoRecovery } from '../../stores/chat/photoSending';
import { isShowing } from '../../stores/navigation';
import { addRoom, happen, openRoom, post, server } from '../../testing/chatScreen';
import { press } from '../../testing/press';

jest.useFakeTimers();
jest.mock('expo-image-picker');
jest.mock('expo-linking', () => ({ openSettings: jest.fn(async () => {}) }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const PICKED = { uri: 'file:///picked.heic', width: 3000, height: 4000 };
const resize = jest.fn();

const saveScaled = jest.fn(async () => {
  const file = new File('file:///mock/cache/scaled.jpg');
  file.write('small');
  return { uri: file.uri };
});

const photosStored = () => server.rooms.get('room').messages.filter(({ kind }) => kind === 'photo');

async function choose(source) {
  press('Send a photo');
  await happen(() => press(source));
}

function openViewer(name) {
  press(name);
  const layout = { width: 400, height: 800 };
  fireEvent(screen.getByTestId('zoom-frame'), 'layout', { nativeEvent: { layout } });
}

beforeEach(async () => {
  jest.clearAllMocks();
  ImageManipulator.manipulate.mockReturnValue({
    resize,
    renderAsync: async () => ({ saveAsync: saveScaled }),
  });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [PICKED] });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [PICKED] });
  addRoom();
  await openRoom({ dependencies: { photoFiles: openPhotoFiles('me') } });
});

test.each([
  ['Choose from library', 0],
  ['Take a photo', 1],
])('%s: it shows at once, waits scaled down, and is stored once', async (source, prompts) => {
  const upload = jest.spyOn(server.dependencies.http, 'post');
  await happen(() => server.setConnected(false));
  await choose(source);
  expect(ImagePicker.requestCameraPermissionsAsync).toHaveBeenCalledTimes(prompts);
  expect(ImagePicker.launchCameraAsync).toHaveBeenCalledTimes(prompts);
  expect(screen.getByTestId('chat-photo')).toHaveProp('source', [{ uri: PICKED.uri }]);
  expect(screen.getByRole('progressbar', { name: 'Uploading the photo' })).toBeVisible();
  await waitFor(() => expect(resize).toHaveBeenCalledWith({ width: 1200 }));

  await happen(() => server.setConnected(true));
  await screen.findByLabelText('1 yet to read');
  expect(photosStored()).toHaveLength(1);
  expect(upload.mock.calls[0][1].byteLength).toBe('small'.length);
  openViewer('Photo from Me');
  expect(screen.getAllByTestId('chat-photo')).toHaveLength(2);
});

test('a picture that may be transparent is not made a JPEG, which would blacken it', async () => {
  const assets = [{ ...PICKED, mimeType: 'image/png' }];
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });
  await choose('Choose from library');
  await screen.findByLabelText('1 yet to read');
  expect(saveScaled).toHaveBeenCalledWith(expect.objectContaining({ format: 'png' }));
});

test("signing out erases the picker's copies too", async () => {
  new Directory(Paths.cache, 'ImagePicker').create({ intermediates: true });
  const copy = new File(Paths.cache, 'ImagePicker', 'table.jpg');
  copy.write('large');
  await eraseAccountStorage('someone');
  expect(copy.exists).toBe(false);
});

test('backing out sends nothing, and a picker that fails says so', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  await choose('Choose from library');
  ImagePicker.launchCameraAsync.mockRejectedValue(new Error('No camera'));
  await choose('Take a photo');
  expect(await screen.findByText(/camera could not be opened/)).toBeOnTheScreen();
  expect(screen.queryByTestId('chat-photo')).toBeNull();
});

test('a refused camera leads to the settings', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await choose('Take a photo');
  await happen(() => press('Open settings'));
  expect(openSettings).toHaveBeenCalled();
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a photo taken while Android had ended the app goes to its room, once', async () => {
  ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => {}));
  await choose('Take a photo');

  ImagePicker.getPendingResultAsync.mockResolvedValue({ assets: [PICKED] });
  await happen(() => startPhotoRecovery('me'));
  await waitFor(() => expect(photosStored()).toHaveLength(1));
  expect(isShowing({ name: 'MeetupChat', params: { meetupId: 'room' } })).toBe(true);
  await happen(() => startPhotoRecovery('me'));
  expect(ImagePicker.getPendingResultAsync).toHaveBeenCalledTimes(1);
  expect(photosStored()).toHaveLength(1);
});

test('a photo that failed loads on a tap, and a pinch zooms it in the viewer', async () => {
  await happen(() => post({ kind: 'photo', data: { width: 400, height: 800 } }));
  fireEvent(screen.getByTestId('chat-photo'), 'error', { nativeEvent: { error: 'Timed out' } });
  press(/Tap to try again/);
  openViewer('Photo from 라떼');

  const apart = (px) => ({
    nativeEvent: { touches: [-px, px].map((pageX) => ({ pageX, pageY: 0 })) },
  });
  fireEvent(screen.getByTestId('zoom'), 'responderGrant', apart(20));
  fireEvent(screen.getByTestId('zoom'), 'responderMove', apart(60));
  expect(screen.getByTestId('zoom').children[0].props.style.at(-1).transform).toContainEqual({
    scale: 3,
  });
});
