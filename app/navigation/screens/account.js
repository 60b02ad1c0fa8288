import { BusinessDetailsScreen } from '../../screens/BusinessDetailsScreen.js';
import { DeleteMyDataScreen } from '../../screens/DeleteMyDataScreen.js';
import { InviteScreen } from '../../screens/InviteScreen.js';
import { JoinBusinessScreen } from '../../screens/JoinBusinessScreen.js';
import { ManagementEmailsScreen } from '../../screens/ManagementEmailsScreen.js';
import { MembersScreen } from '../../screens/MembersScreen.js';
import { NewBusinessScreen } from '../../screens/NewBusinessScreen.js';
import { NoBusinessScreen } from '../../screens/NoBusinessScreen.js';
import { OfficeScreen } from '../../screens/OfficeScreen.js';
import { PrivacyScreen } from '../../screens/PrivacyScreen.js';
import { ScannerTestScreen } from '../../screens/ScannerTestScreen.js';
import { SignInCodeScreen } from '../../screens/SignInCodeScreen.js';
import { SuppliersScreen } from '../../screens/SuppliersScreen.js';
import { WelcomeScreen } from '../../screens/WelcomeScreen.js';

export const accountScreens = [
    { name: 'SignIn', component: WelcomeScreen, place: 'signed-out' },
    { name: 'SignInCode', component: SignInCodeScreen, place: 'signed-out' },
    { name: 'NoBusiness', component: NoBusinessScreen, place: 'no-business' },
    { name: 'NewBusiness', component: NewBusinessScreen, place: 'no-business' },
    { name: 'JoinBusiness', component: JoinBusinessScreen, place: 'no-business' },
    { name: 'Settings', component: OfficeScreen, place: 'tab' },
    { name: 'BusinessDetails', component: BusinessDetailsScreen, place: 'stack', managerOnly: true },
    { name: 'Members', component: MembersScreen, place: 'stack', managerOnly: true },
    { name: 'Invite', component: InviteScreen, place: 'stack', managerOnly: true },
    { name: 'Suppliers', component: SuppliersScreen, place: 'stack', managerOnly: true },
    { name: 'ManagementEmails', component: ManagementEmailsScreen, place: 'stack', managerOnly: true },
    { name: 'ScannerTest', component: ScannerTestScreen, place: 'stack' },
    { name: 'Privacy', component: PrivacyScreen, place: ['signed-out', 'stack'] },
    { name: 'DeleteMyData', component: DeleteMyDataScreen, place: ['no-business', 'stack'] },
];
