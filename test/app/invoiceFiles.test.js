import { Zoomable } from '@tallybay/app/components/invoicePages/Zoomable.js';
import { keepPdf, pickPdf, shrinkPhoto } from '@tallybay/app/utils/invoiceFiles.js';
import { render, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({}));

const PICKED = { uri: 'file:///cache/DocumentPicker/1.pdf', name: 'March.pdf', size: null };

test('a PDF whose size the picker does not know is measured once kept, and leaves nothing behind', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [PICKED] });
    const ref = { id: 'kept', size: 12 * 2 ** 20 };
    const files = { keep: async () => ref, discard: jest.fn() };
    await expect(keepPdf(files, await pickPdf())).rejects.toThrow('This PDF is 12 MB');
    expect(files.discard).toHaveBeenCalledWith(ref);
});

test('a cancelled picker gives nothing, and a failing one or a full disk says so', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await pickPdf()).toBeNull();
    getDocumentAsync.mockRejectedValue(new Error('FileNotFoundException'));
    await expect(pickPdf()).rejects.toThrow('could not be opened');
    await expect(keepPdf({ keep: () => Promise.reject(new Error('ENOSPC')) }, PICKED)).rejects.toThrow(
        'storage is full',
    );
});

test('a picture too large for a phone’s memory is refused before it is decoded', async () => {
    await expect(shrinkPhoto({ uri: 'file:///cache/1.png', width: 14_000, height: 14_000 })).rejects.toThrow(
        'That picture is 196 megapixels',
    );
});

test('a page’s gestures attach without Reanimated', async () => {
    const size = { width: 300, height: 400 };
    render(<Zoomable label="Page 1" size={size} frame={size} />);
    expect(await screen.findByLabelText('Page 1')).toBeOnTheScreen();
});
