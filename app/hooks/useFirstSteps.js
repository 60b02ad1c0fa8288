import { useShift } from '../contexts/ShiftContext.js';
import { usePreference } from './usePreference.js';

/** `[marks, mark]`: what this phone knows of the business's checklist, such as `hasInvited` and `isHidden`. */
export function useFirstSteps() {
    const { id } = useShift().profile.business;
    const [byBusiness, setByBusiness] = usePreference('firstSteps');
    const marks = byBusiness?.[id] ?? {};
    return [marks, (name) => setByBusiness({ ...byBusiness, [id]: { ...marks, [name]: true } })];
}
