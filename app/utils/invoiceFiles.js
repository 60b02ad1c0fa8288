import { LIMITS } from '@tallybay/rules';
import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { StorageFault } from '../store/faults.js';
import { ShownError } from './ShownError.js';

const PDF = 'application/pdf';
const MEGABYTE = 2 ** 20;
// Any lower, and JPEG's ringing starts to join the letters of small print.
const JPEG_QUALITY = 0.85;
// A picture is decoded whole before it is shrunk, and a larger one would take more memory than a phone gives.
const MOST_MEGAPIXELS = 110;

const keep = (files, file) => files.keep(file).catch((cause) => Promise.reject(new StorageFault(cause)));

function sizeProblem(size) {
    if (size === 0) return 'This file is empty.';
    const megabytes = Math.ceil((size / MEGABYTE) * 10) / 10;
    return size > LIMITS.fileBytes
        ? `This PDF is ${megabytes} MB, and the most is ${LIMITS.fileBytes / MEGABYTE} MB. Photograph its pages instead.`
        : null;
}

/** Lets the user choose a PDF. Null if they did not. */
export async function pickPdf() {
    const { assets } = await getDocumentAsync({ type: PDF, base64: false }).catch((cause) => {
        throw new ShownError('That file could not be opened. Save it to the phone first.', { cause });
    });
    const problem = assets && sizeProblem(assets[0].size);
    if (problem) throw new ShownError(problem);
    return assets?.[0] ?? null;
}

export async function keepPdf(files, { uri, name }) {
    const ref = await keep(files, { uri, name, type: PDF });
    // On Android, a cloud drive may not tell the picker a file's size.
    const problem = sizeProblem(ref.size);
    if (!problem) return ref;
    await files.discard(ref);
    throw new ShownError(problem);
}

/** The pictures that the user chose. Older pickers ignore `most`, so there may be more. */
export async function pickPictures(most) {
    const { assets } = await launchImageLibraryAsync({
        allowsMultipleSelection: most > 1,
        selectionLimit: most,
        orderedSelection: true,
    }).catch((cause) => {
        throw new ShownError('That picture could not be opened.', { cause });
    });
    return assets ?? [];
}

/** An upright JPEG within the long edge that the reader takes, whatever the picture's format. */
export async function shrinkPhoto(picture) {
    const megapixels = Math.ceil((picture.width * picture.height) / 1e6);
    if (megapixels > MOST_MEGAPIXELS) {
        throw new ShownError(
            `That picture is ${megapixels} megapixels, and the most is ${MOST_MEGAPIXELS}. Photograph the page here instead.`,
        );
    }
    const context = ImageManipulator.manipulate(picture.uri);
    const images = [];
    try {
        // The size that a camera or picker reports may be from before the picture was turned upright.
        images.push(await context.renderAsync());
        const [{ width, height }] = images;
        if (Math.max(width, height) > LIMITS.photoLongEdge) {
            images.push(
                await context
                    .resize({ [width > height ? 'width' : 'height']: LIMITS.photoLongEdge })
                    .renderAsync(),
            );
        }
        return await images.at(-1).saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    } catch (cause) {
        throw new ShownError(
            'That picture could not be opened. It may be damaged, so photograph the page here.',
            {
                cause,
            },
        );
    } finally {
        for (const held of [context, ...images]) held.release();
    }
}

/** Refs for the photos, of which those with a `ref` are kept already. */
export const keepPhotos = (files, photos) =>
    Promise.all(
        photos.map(
            ({ ref, uri }, place) =>
                ref ?? keep(files, { uri, name: `page-${place + 1}.jpg`, type: 'image/jpeg' }),
        ),
    );
