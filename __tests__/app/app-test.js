import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {AppState, Linking, Share} from 'react-native';

import App from '../../App';
import {createSession} from '../../lib/editor/session';
import {
  BLUE,
  INK,
  RED,
  digest,
  noise,
  paintedCells,
  readPng,
  writePng,
} from '../support/bitmaps';
import {control, find, launch, press, seeText} from '../support/native-app';
import {DOCUMENTS, device, killProcess} from '../support/stand-ins/device';
import {idOf} from '../support/stores';

// Touches are native here, so these tests paint through the editor's session.
jest.mock('../../lib/editor/session', () =>
  require('../support/spied').spied('../../lib/editor/session', [
    'createSession',
  ]),
);

const tapCorner = (session) =>
  act(() =>
    session.run(
      ['busy', 'press', 'release', 'idle'].map((type) => ({
        type,
        cell: {x: 0, y: 0},
      })),
    ),
  );

const paintCorner = async () => {
  await press('Cat');
  await control('Fill');
  const session = createSession.mock.results.at(-1).value;
  tapCorner(session);
  return session;
};

const storedCorner = () =>
  device.files.get(`${DOCUMENTS}/art/${idOf(1)}.rgba`).readUInt32LE(0);
const reported = () =>
  JSON.parse(device.manifest.get('diagnostics') ?? '[]').map(({name}) => name);

test('without photo permission, importing offers Settings', async () => {
  device.photos.access = 'denied';
  await launch();
  await press('New', 'Import image');
  await seeText('Allow photo access in Settings to import');
  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('cancelling the picker is silent, and keeps the form', async () => {
  await launch();
  await press('New', 'Import image');
  await control('Import image');
  expect(screen.queryByText(/Settings|can't be imported/)).toBeNull();
});

test('a picked photo becomes an artwork in the editor', async () => {
  device.photos.chosen = {bytes: writePng(noise(64, 32, 2, 255))};
  await launch();
  await press('New', 'Import image');
  await control('Crop');
  await press('Create');
  await control('Fill');
  expect(
    paintedCells(createSession.mock.results.at(-1).value.bitmap()),
  ).toHaveLength(32 * 16);
});

test('an export has the unsaved stroke, and says where it went or why not', async () => {
  const share = jest.spyOn(Share, 'share');
  await launch();
  const session = await paintCorner();
  device.freeSpace = 10;
  await press('Menu', 'Export PNG', '×1', 'Export');
  await seeText('Not enough space to export');
  device.freeSpace = 1e10;
  await press('Export');
  await seeText('Saved to Photos');
  expect(digest(readPng(device.photos.saved[0].bytes))).toBe(
    digest(session.bitmap()),
  );
  expect(share).not.toHaveBeenCalled();
});

test('a failed save keeps the editor open, until "Try again" works', async () => {
  await launch();
  await paintCorner();
  device.onWrite = () => Promise.reject(new Error('Disk full'));
  await press('Back');
  await seeText("Couldn't save. Try again");
  await control('Export PNG');
  device.onWrite = () => {};
  await press('Try again', 'Back');
  await control('New');
  expect(storedCorner()).toBe(INK);
});

test('a hex that is still being typed colours the very next stroke', async () => {
  await launch();
  const session = await paintCorner();
  await press('Color');
  fireEvent.changeText(screen.getByLabelText('Hex'), 'f00');
  tapCorner(session);
  expect(session.bitmap().pixels[0]).toBe(RED);

  fireEvent.changeText(screen.getByLabelText('Hex'), '00f');
  await press('Color');
  tapCorner(session);
  expect(session.bitmap().pixels[0]).toBe(BLUE);
});

test("a slider's typed value applies at once, and gives way to a later colour", async () => {
  await launch();
  const session = await paintCorner();
  await press('Color');
  fireEvent.changeText(screen.getByLabelText('Hue value'), '012');
  expect(session.state().color.h).toBe(12);
  expect(screen.getByLabelText('Hue value').props.value).toBe('012');
  await press('Recent #FF1654');
  expect(screen.getByLabelText('Hue value').props.value).toBe('344');
});

test('going to the background saves at once', async () => {
  await launch();
  await paintCorner();
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(
      ([name, listener]) => name === 'change' && listener('inactive'),
    ),
  );
  expect(storedCorner()).toBe(INK);
});

test('a crashed screen saves the canvas, reports, and can start again', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await launch();
  const session = await paintCorner();
  await act(async () => session.setTool('no such tool'));
  await seeText('Something went wrong');
  await waitFor(() => expect(reported()).toEqual(['screen-crashed']));
  expect(storedCorner()).toBe(INK);
  await press('Try again');
  await control('Cat');
  logged.mockRestore();
});

test('a fatal error ends the app only after the canvas is saved', async () => {
  const seen = [];
  const usual = globalThis.ErrorUtils.getGlobalHandler();
  globalThis.ErrorUtils.setGlobalHandler(() =>
    seen.push(storedCorner(), ...reported()),
  );
  await launch();
  await paintCorner();
  await act(async () =>
    globalThis.ErrorUtils.getGlobalHandler()(new Error('Fatal'), true),
  );
  await waitFor(() => expect(seen).toEqual([INK, 'uncaught-error']));
  screen.unmount();
  globalThis.ErrorUtils.setGlobalHandler(usual);
});

test('data from a newer version gets a message', async () => {
  device.manifest.set('format', '{"version":2}');
  killProcess();
  render(<App />);
  expect(
    await seeText('These drawings come from a newer version'),
  ).toBeTruthy();
});

test('every other screen renders on iOS', async () => {
  await launch();
  await press("Today's Artwork");
  await seeText('Cat');
  await press('Close');
  for (const [tab, name] of [
    ['Diary', 'Next month'],
    ['Customize', 'Fill icon'],
    ['Worlds', 'Pond'],
  ]) {
    fireEvent.press(await find(() => screen.getByRole('tab', {name: tab})));
    expect(await control(name)).toBeTruthy();
  }
  await press('Customize Space', 'Play', 'Close');
  expect(await control('Rocket artwork')).toBeTruthy();
});
