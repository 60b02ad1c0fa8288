import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useShift } from '../contexts/ShiftContext.js';
import { BoxLinksScreen } from '../screens/BoxLinksScreen.js';
import { DeliveriesScreen } from '../screens/DeliveriesScreen.js';
import { InvoiceSourceScreen } from '../screens/InvoiceSourceScreen.js';
import { OfficeScreen } from '../screens/OfficeScreen.js';
import { OverviewScreen } from '../screens/OverviewScreen.js';
import { Dock } from './Dock.js';

const { Navigator, Screen } = createBottomTabNavigator();

const TABS = [
    { name: 'Receipts', component: DeliveriesScreen, title: 'Receipts', icon: 'receipt' },
    { name: 'Overview', component: OverviewScreen, title: 'Overview', icon: 'stats-chart', forManager: true },
    { name: 'NewReceipt', component: InvoiceSourceScreen, title: 'New receipt', icon: 'add', raised: true },
    { name: 'BoxLinks', component: BoxLinksScreen, title: 'Box links', icon: 'cube', forManager: true },
    { name: 'Settings', component: OfficeScreen, title: 'Settings', icon: 'settings' },
];

/** The tabs that the member's role may use. */
export function BayTabs() {
    const { isManager } = useShift();
    const tabs = TABS.filter(({ forManager }) => isManager || !forManager);

    return (
        <Navigator tabBar={(props) => <Dock {...props} />} screenOptions={{ headerShown: false }}>
            {tabs.map(({ name, component, title, icon, raised }) => (
                <Screen key={name} name={name} component={component} options={{ title, icon, raised }} />
            ))}
        </Navigator>
    );
}
