import { createMatch, SENIOR_PRESET } from '@handball/shared';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { renderScreen } from '../../../__tests__/support/renderScreen';
import { ExportButton } from '../ExportButton';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/report.pdf' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
jest.useFakeTimers();

const SETUP = { homeName: 'Lions', awayName: 'Otters', homeColor: '#ffffff', awayColor: '#000000', presetSnapshot: SENIOR_PRESET };
const MATCH = createMatch(SETUP, true, { now: 0, device: 'phone', newId: () => 'id' });
const SIGNED = { isPaid: true, signaturePng: 'AAAA' };

const tap = (testId) => act(async () => fireEvent.press(screen.getByTestId(testId)));

async function tapExport(settings) {
    const store = renderScreen(<ExportButton match={MATCH} />, settings);
    await tap('export-pdf');
    return store;
}

beforeEach(() => jest.clearAllMocks());

test('prints an A4 file with the signature in it, and shares it', async () => {
    const store = await tapExport(SIGNED);
    expect(printToFileAsync).toHaveBeenCalledWith(
        expect.objectContaining({ width: 595, height: 842, html: expect.stringMatching(/Lions.*data:image\/png;base64,AAAA/s) })
    );
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/report.pdf', expect.objectContaining({ mimeType: 'application/pdf' }));
    expect(store.getState().notice).toBeNull();
});

test.each([
    ['printing', printToFileAsync],
    ['sharing', shareAsync],
])('says so when %s fails, and can be tried again', async (_, step) => {
    step.mockRejectedValueOnce(new Error('failed'));
    const store = await tapExport(SIGNED);
    expect(store.getState().notice).toEqual({ text: 'Report could not be created' });
    await tap('export-pdf');
    expect(printToFileAsync).toHaveBeenCalledTimes(2);
});

test('a second tap while the file is being made does nothing', async () => {
    printToFileAsync.mockReturnValueOnce(new Promise(() => {}));
    await tapExport(SIGNED);
    await tap('export-pdf');
    expect(printToFileAsync).toHaveBeenCalledTimes(1);
});

test('without a signature it offers to sign first', async () => {
    await tapExport({ isPaid: true });
    await tap('confirm');
    expect(router.push).toHaveBeenCalledWith('/signature');
    expect(printToFileAsync).not.toHaveBeenCalled();
});

test('on the free tier it leads to Upgrade', async () => {
    await tapExport({ ...SIGNED, isPaid: false });
    expect(router.push).toHaveBeenCalledWith('/upgrade');
    expect(printToFileAsync).not.toHaveBeenCalled();
});
