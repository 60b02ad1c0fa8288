import { ExtractionScreen } from '../../screens/ExtractionScreen.js';
import { InvoicePagesScreen } from '../../screens/InvoicePagesScreen.js';
import { InvoicePhotosScreen } from '../../screens/InvoicePhotosScreen.js';
import { InvoiceSourceScreen } from '../../screens/InvoiceSourceScreen.js';
import { TaxCodeScreen } from '../../screens/TaxCodeScreen.js';

export const intakeScreens = [
    { name: 'NewReceipt', component: InvoiceSourceScreen, place: 'tab' },
    { name: 'InvoicePhotos', component: InvoicePhotosScreen, place: 'stack' },
    { name: 'TaxCode', component: TaxCodeScreen, place: 'stack' },
    { name: 'Extraction', component: ExtractionScreen, place: 'stack' },
    // Dragging a zoomed page from the edge must not go back.
    {
        name: 'InvoicePages',
        component: InvoicePagesScreen,
        place: 'stack',
        options: { gestureEnabled: false },
    },
];
