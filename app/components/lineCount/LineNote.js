import { LIMITS } from '@tallybay/rules';
import { Notice } from '../common/index.js';
import { Field } from '../inputs/index.js';

/** A line's note: a field while there is a `draft` to type in, and plain text otherwise. */
export function LineNote({ line, draft }) {
    if (!draft) {
        return Boolean(line.note) && <Notice icon="chatbox-ellipses" title="Note" message={line.note} />;
    }
    return (
        <Field
            label="Note"
            placeholder="Damaged, short-dated, wrong size…"
            hint="It goes into the report."
            maxLength={LIMITS.noteLength}
            multiline
            blurOnSubmit
            enterKeyHint="done"
            {...draft.field}
        />
    );
}
