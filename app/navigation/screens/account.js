import { JoinBusinessScreen } from '../../screens/JoinBusinessScreen.js';
import { NewBusinessScreen } from '../../screens/NewBusinessScreen.js';
import { NoBusinessScreen } from '../../screens/NoBusinessScreen.js';
import { PrivacyScreen } from '../../screens/PrivacyScreen.js';
import { SignInCodeScreen } from '../../screens/SignInCodeScreen.js';
import { WelcomeScreen } from '../../screens/WelcomeScreen.js';

export const accountScreens = [
    { name: 'SignIn', component: WelcomeScreen, place: 'signed-out' },
    { name: 'SignInCode', component: SignInCodeScreen, place: 'signed-out' },
    { name: 'NoBusiness', component: NoBusinessScreen, place: 'no-business' },
    { name: 'NewBusiness', component: NewBusinessScreen, place: 'no-business' },
    { name: 'JoinBusiness', component: JoinBusinessScreen, place: 'no-business' },
    { name: 'Privacy', component: PrivacyScreen, place: ['signed-out', 'stack'] },
];
