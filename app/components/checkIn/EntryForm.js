import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useFailureWords } from '../../hooks/useFailureWords.js';
import { useSinglePress } from '../../hooks/useSinglePress.js';
import { font, typeScale } from '../../utils/tokens.js';
import { ActionButton } from '../buttons/index.js';
import { useScanGuard } from '../capture/index.js';
import { Field } from '../inputs/index.js';
import { useSheetTyping } from '../modals/index.js';

/** One large field and its button, for a sheet. If `onEnter(text)` throws, the message shows under the field. */
export function EntryForm({ initial = '', action, onEnter, keepsPastes, ...fieldProps }) {
    const explain = useFailureWords();
    const [text, setText] = useState(initial);
    const [error, setError] = useState(null);
    useSheetTyping(text !== initial);
    const [submit, busy] = useSinglePress(async () => {
        try {
            await onEnter(text);
        } catch (failure) {
            setError(explain(failure));
        }
    });

    function type(typed) {
        setText(typed);
        setError(null);
    }

    const guard = useScanGuard({ value: text, onChangeText: type, onSubmit: submit, keepsPastes });
    return (
        <>
            <Field
                autoFocus
                selectTextOnFocus={Boolean(initial)}
                autoCorrect={false}
                enterKeyHint="done"
                error={error}
                inputStyle={styles.large}
                {...fieldProps}
                {...guard}
            />
            <ActionButton label={action} busy={busy} onPress={submit} />
        </>
    );
}

const styles = StyleSheet.create({
    large: { fontFamily: font.semibold, fontSize: typeScale.heading.fontSize },
});
