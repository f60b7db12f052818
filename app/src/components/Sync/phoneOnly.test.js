// The parts of Settings that the browser build leaves out.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import { Provider } from 'react-redux';
import { syncer } from '../../services/sync/syncer.js';
import { createPortfolio } from '../../services/library/edits';
import { store } from '../../store/store.js';
import { WidgetSection } from '../Settings/WidgetSection.js';
import { EnterSyncCode } from './EnterSyncCode.js';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));
jest.mock('../../services/sync/syncer.js', () => ({
  syncer: { link: jest.fn(), cycle: jest.fn() },
}));

const show = (part) => render(<Provider store={store}>{part}</Provider>);

function startScanning({ granted }) {
  useCameraPermissions.mockReturnValue([{ granted }]);
  show(<EnterSyncCode />);
  fireEvent.press(screen.getByText('Scan QR code'));
}

test('the camera tries each QR code once, explains a wrong one, and links with the right one', async () => {
  startScanning({ granted: true });
  const see = (data) =>
    act(async () => screen.getByLabelText('Camera').props.onBarcodeScanned({ data }));
  syncer.link.mockRejectedValueOnce(new Error('Not a sync code.'));
  await see('a menu');
  await see('a menu');
  expect(screen.getByText('Not a sync code.')).toBeVisible();
  await see('THE CODE');
  expect(syncer.link.mock.calls.map(([code]) => code)).toEqual(['a menu', 'THE CODE']);
  expect(screen.getByText('Devices linked')).toBeVisible();
});

test('without the camera, the dialog says how to go on', () => {
  startScanning({ granted: false });
  expect(screen.getByText(/or type the code instead/)).toBeVisible();
  expect(screen.queryByLabelText('Camera')).toBeNull();
});

test("the widget's portfolio is the first until another is chosen", () => {
  store.dispatch(createPortfolio({ name: 'Tech' }));
  const banks = store.dispatch(createPortfolio({ name: 'Banks' }));
  show(<WidgetSection />);
  fireEvent.press(screen.getByText('Tech'));
  fireEvent.press(screen.getByRole('radio', { name: 'Banks' }));
  expect(store.getState().device.widgetPortfolioId).toBe(banks);
});
