import { CheckInScreen } from '../../screens/CheckInScreen.js';
import { LineCountScreen } from '../../screens/LineCountScreen.js';

export const receivingScreens = [
    { name: 'CheckIn', component: CheckInScreen, place: 'stack' },
    { name: 'LineCount', component: LineCountScreen, place: 'stack' },
];
