import { SendReportScreen } from '../../screens/SendReportScreen.js';

export const managerScreens = [{ name: 'SendReport', component: SendReportScreen, place: 'stack' }];
