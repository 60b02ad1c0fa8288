import { BoxLinksScreen } from '../../screens/BoxLinksScreen.js';
import { FigureReceiptsScreen } from '../../screens/FigureReceiptsScreen.js';
import { OverviewScreen } from '../../screens/OverviewScreen.js';
import { ProductImportScreen } from '../../screens/ProductImportScreen.js';
import { SendReportScreen } from '../../screens/SendReportScreen.js';

export const managerScreens = [
    { name: 'SendReport', component: SendReportScreen, place: 'stack' },
    { name: 'Overview', component: OverviewScreen, place: 'tab', managerOnly: true },
    { name: 'BoxLinks', component: BoxLinksScreen, place: 'tab', managerOnly: true },
    { name: 'FigureReceipts', component: FigureReceiptsScreen, place: 'stack', managerOnly: true },
    { name: 'ProductImport', component: ProductImportScreen, place: 'stack', managerOnly: true },
];
