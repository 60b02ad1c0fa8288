import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { LIMITS } from '@tallybay/rules';
import { useRef, useState } from 'react';
import { useConfirm, useToast } from '../components/modals/index.js';
import { shrinkPhoto } from '../utils/invoiceFiles.js';
import { countOf } from '../utils/wording.js';
import { useIntake } from './useIntake.js';

const MOST = LIMITS.photosPerInvoice;

/** The photos of an invoice while they are being taken, starting from those `kept` for the draft `receiptId`. */
export function usePhotoTray(receiptId, kept) {
    const navigation = useNavigation();
    const confirm = useConfirm();
    const toast = useToast();
    const { readPhotos } = useIntake(receiptId);
    const [photos, setPhotos] = useState(kept);
    const [retaking, setRetaking] = useState(null);
    const [isBusy, setIsBusy] = useState(false);
    const isHandedIn = useRef(false);
    const fresh = photos.filter((photo) => !photo.ref);
    const room = retaking ? 1 : MOST - photos.length;

    usePreventRemove(fresh.length > 0, async ({ data }) => {
        const question = {
            title: `Discard ${countOf(fresh.length, 'photo')}?`,
            confirmLabel: 'Discard',
            cancelLabel: 'Keep',
            danger: true,
        };
        if (isHandedIn.current || (await confirm(question))) navigation.dispatch(data.action);
    });

    async function add(picture) {
        const photo = await shrinkPhoto(picture);
        setPhotos((all) =>
            all.includes(retaking)
                ? all.map((old) => (old === retaking ? photo : old))
                : [...all, photo].slice(0, MOST),
        );
        setRetaking(null);
    }

    async function addAll(pictures) {
        if (pictures.length > room) {
            toast(`An invoice takes at most ${MOST} photos, so ${pictures.length - room} did not fit.`, {
                tone: 'warning',
            });
        }
        let failure;
        // One at a time, since a decoded photo takes some 50 MB.
        for (const picture of pictures.slice(0, room)) {
            await add(picture).catch((error) => (failure ??= error));
        }
        if (failure) throw failure;
    }

    return {
        photos,
        room,
        isBusy,
        /** The photo that the next one replaces. It stays until then. */
        retaking,
        retake: setRetaking,

        /** `source(room)` resolves to new pictures, each `{ uri, width, height }`. */
        addFrom(source) {
            setIsBusy(true);
            return source(room)
                .then(addAll)
                .finally(() => setIsBusy(false));
        },

        remove(photo) {
            setPhotos((all) => all.filter((other) => other !== photo));
            setRetaking(null);
        },

        async handIn() {
            isHandedIn.current = true;
            await readPhotos(photos).finally(() => (isHandedIn.current = false));
        },
    };
}
