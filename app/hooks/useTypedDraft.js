import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useScanGuard } from '../components/capture/index.js';
import { useToast } from '../components/modals/index.js';
import { useFailureWords } from './useFailureWords.js';

/**
 * A field that shows the `stored` text and hands what is typed to `keep` on Enter, on losing the focus and on
 * leaving the screen. Gives the `field`'s props, and `save()`, which resolves to whether all is stored.
 */
export function useTypedDraft(stored, keep) {
    const toast = useToast();
    const explain = useFailureWords();
    const unsaved = useRef(null);
    const saving = useRef(true);
    const [typed, setTyped] = useState(null);
    const [error, setError] = useState(null);

    function type(text) {
        unsaved.current = text === stored ? null : text;
        saving.current = true;
        setTyped(unsaved.current);
        setError(null);
    }

    async function store(text, onError) {
        unsaved.current = null;
        try {
            await keep(text);
            setTyped(unsaved.current);
            return true;
        } catch (failure) {
            unsaved.current ??= text;
            onError(explain(failure));
            return false;
        }
    }

    function save(onError = setError) {
        if (unsaved.current !== null) saving.current = store(unsaved.current, onError);
        return saving.current;
    }

    const saveOnLeaving = useEffectEvent(() =>
        save((message) => toast(`Not changed. ${message}`, { tone: 'danger' })),
    );
    useEffect(() => () => void saveOnLeaving(), []);

    const guard = useScanGuard({
        value: typed ?? stored,
        onChangeText: type,
        onSubmit: () => save(),
        onBlur: () => save(),
    });
    return { field: { ...guard, error }, save: () => save(), discard: () => type(stored) };
}
