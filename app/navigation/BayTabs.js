import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useShift } from '../contexts/ShiftContext.js';
import { Dock } from './Dock.js';
import { screensIn } from './screens/index.js';

const Tabs = createBottomTabNavigator();

const TABS = [
    { name: 'Receipts', title: 'Receipts', icon: 'receipt' },
    { name: 'Overview', title: 'Overview', icon: 'stats-chart' },
    { name: 'NewReceipt', title: 'New receipt', icon: 'add', raised: true },
    { name: 'BoxLinks', title: 'Box links', icon: 'cube' },
    { name: 'Settings', title: 'Settings', icon: 'settings' },
];

/** The tabs that the member's role may use. */
export function BayTabs() {
    const screens = screensIn('tab', useShift().isManager);
    return (
        <Tabs.Navigator tabBar={(props) => <Dock {...props} />} screenOptions={{ headerShown: false }}>
            {TABS.map(({ name, ...look }) => {
                const screen = screens.find((candidate) => candidate.name === name);
                return (
                    screen && (
                        <Tabs.Screen
                            key={name}
                            name={name}
                            component={screen.component}
                            options={{ ...look, ...screen.options }}
                        />
                    )
                );
            })}
        </Tabs.Navigator>
    );
}
