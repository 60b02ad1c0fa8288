import { DeliveriesScreen } from '../../screens/DeliveriesScreen.js';
import { ReviewScreen } from '../../screens/ReviewScreen.js';

export const deliveryScreens = [
    { name: 'Receipts', component: DeliveriesScreen, place: 'tab' },
    { name: 'Review', component: ReviewScreen, place: 'stack' },
];
