import { MAX_SIGNATURE_LENGTH } from '@handball/shared';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { renderScreen } from '../../../__tests__/support/renderScreen';
import { SignatureScreen } from '../SignatureScreen';
import { SHEET } from '../strokes';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'TkVX') }));
jest.mock('expo-router', () => ({ router: { canGoBack: () => true, back: jest.fn() } }));
jest.mock('expo-router/react-navigation', () => ({ useHeaderHeight: () => 0 }));
jest.useFakeTimers();

const EARLIER = 'T0xE';
let store;

function touch(event, x, identifier = 1) {
    const finger = { identifier, pageX: x + 16, pageY: 150, locationX: x, locationY: 50 };
    fireEvent(screen.getByTestId('signature-pad'), event, { nativeEvent: { ...finger, changedTouches: [finger] } });
}

function drawLine(finger = 1) {
    touch('responderGrant', 20);
    touch('responderMove', 200, finger);
    touch('responderRelease', 200);
}

const save = () => act(async () => fireEvent.press(screen.getByTestId('signature-save')));
const saved = () => store.getState().settings.signaturePng;

beforeEach(async () => {
    jest.clearAllMocks();
    store = renderScreen(<SignatureScreen />, { signaturePng: EARLIER });
    await act(async () => {});
});

test('saves a PNG of the sheet’s size in pixels, and goes back', async () => {
    drawLine();
    await save();
    const [, options] = captureRef.mock.calls[0];
    expect(options).toMatchObject({ format: 'png', result: 'base64', width: SHEET.width / PixelRatio.get() });
    expect(saved()).toBe('TkVX');
    expect(router.back).toHaveBeenCalledTimes(1);
});

test('a second finger draws nothing', async () => {
    drawLine(2);
    await save();
    expect(screen.getByTestId('signature-error')).toHaveTextContent(/Sign in the white field/);
    expect(saved()).toBe(EARLIER);
});

test.each([
    ['fails', () => Promise.reject(new Error('failed')), /could not be saved/],
    ['is too large', async () => 'A'.repeat(MAX_SIGNATURE_LENGTH + 4), /too detailed/],
])('when the picture %s, the earlier signature and the drawing are kept', async (_, capture, message) => {
    captureRef.mockImplementationOnce(capture);
    drawLine();
    await save();
    expect(screen.getByTestId('signature-error')).toHaveTextContent(message);
    expect(saved()).toBe(EARLIER);
    await save();
    expect(saved()).toBe('TkVX');
});
