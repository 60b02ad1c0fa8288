import { useTeaching } from '../../../hooks/useTeaching.js';
import { ActionButton } from '../../buttons/index.js';
import { Sheet } from '../../modals/index.js';
import { Choice } from './Choice.js';
import { firstSteps } from './firstSteps.js';
import { laterSteps } from './laterSteps.js';

const STEPS = { ...firstSteps, ...laterSteps };

/** Asks what a scan that matched no line is, remembers the answer and counts the scan. */
export function UnknownCodeSheet(props) {
    const teaching = useTeaching(props);
    const { choices, children, ...sheetProps } = STEPS[teaching.step.name](teaching);
    const footer = teaching.back && (
        <ActionButton label="Back" icon="chevron-back" kind="quiet" tone="neutral" onPress={teaching.back} />
    );
    return (
        <Sheet onClose={props.onClose} footer={footer} {...sheetProps}>
            {children ?? choices.map((choice) => <Choice key={choice.label} {...choice} />)}
        </Sheet>
    );
}
