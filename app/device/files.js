import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const keptFolder = () => new Directory(Paths.document, 'kept');
const sharedFolder = () => new Directory(Paths.cache, 'shared');
/** Where the camera, the pickers and the resizer leave their copies. */
const scratchFolders = () =>
    ['Camera', 'DocumentPicker', 'ImagePicker', 'ImageManipulator'].map(
        (name) => new Directory(Paths.cache, name),
    );

// Invoice numbers end up in names, and hold slashes. The end is kept because the extension is there.
const safeName = (name) => name.replace(/[\s/\\:*?"<>|#%[\]{}^`]+/g, '-').slice(-80);

// A ref holds no path, because iOS moves the app's folder on update. iOS takes an image
// without an extension for a PNG resource, so the type supplies one.
const fileOf = ({ id, type }) => new File(keptFolder(), safeName(`${id}.${type.split('/').pop()}`));

function remove(entry) {
    if (entry.exists) entry.delete();
}

async function store(ref, fill) {
    keptFolder().create({ idempotent: true });
    const file = fileOf(ref);
    try {
        await fill(file);
    } catch (error) {
        remove(file);
        throw error;
    }
    return { ...ref, size: file.size };
}

/** The app's own files, each known by a ref `{ id, name, type, size }` that can be stored as JSON. */
export const files = {
    /** Copies a picked file out of the cache, which the system may empty at any time. */
    keep: ({ uri, name, type }) =>
        store({ id: randomUUID(), name, type }, (file) => new File(uri).copy(file)),

    keepBytes: ({ id = randomUUID(), name, type, bytes }) =>
        store({ id, name, type }, (file) => file.write(bytes)),

    async uriOf(ref) {
        const file = fileOf(ref);
        return file.exists ? file.uri : null;
    },

    /** What React Native's FormData takes in place of a Blob. */
    async formPart(ref) {
        const uri = await files.uriOf(ref);
        if (!uri) throw new Error('The file is no longer on this phone.');
        return { uri, name: ref.name, type: ref.type };
    },

    readBytes: async (uri) => new File(uri).bytes(),

    discard: async (ref) => remove(fileOf(ref)),

    discardAll: async () => [keptFolder(), sharedFolder(), ...scratchFolders()].forEach(remove),

    async share({ name, type, bytes }) {
        // The file outlives the share sheet, since the chosen app may read it later.
        sharedFolder().create({ idempotent: true });
        const file = new File(sharedFolder(), safeName(name));
        remove(file);
        file.write(bytes);
        await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
    },
};
