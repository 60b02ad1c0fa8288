import { accountScreens } from './account.js';
import { deliveryScreens } from './deliveries.js';
import { intakeScreens } from './intake.js';
import { managerScreens } from './manager.js';
import { receivingScreens } from './receiving.js';

// Each entry is `{ name, component, place, managerOnly?, options? }`; `place` may be a list.
const SCREENS = [
    ...accountScreens,
    ...deliveryScreens,
    ...receivingScreens,
    ...intakeScreens,
    ...managerScreens,
];

/** The screens open to this role in a place: `signed-out`, `no-business`, `tab` or `stack`. */
export function screensIn(place, isManager) {
    return SCREENS.filter(
        (screen) => [screen.place].flat().includes(place) && (isManager || !screen.managerOnly),
    );
}
