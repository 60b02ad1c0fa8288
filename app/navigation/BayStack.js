import { createStackNavigator } from '@react-navigation/stack';
import { useShift } from '../contexts/ShiftContext.js';
import { BusinessDetailsScreen } from '../screens/BusinessDetailsScreen.js';
import { CheckInScreen } from '../screens/CheckInScreen.js';
import { DeleteMyDataScreen } from '../screens/DeleteMyDataScreen.js';
import { ExtractionScreen } from '../screens/ExtractionScreen.js';
import { FigureReceiptsScreen } from '../screens/FigureReceiptsScreen.js';
import { InviteScreen } from '../screens/InviteScreen.js';
import { InvoicePagesScreen } from '../screens/InvoicePagesScreen.js';
import { InvoicePhotosScreen } from '../screens/InvoicePhotosScreen.js';
import { JoinBusinessScreen } from '../screens/JoinBusinessScreen.js';
import { LineCountScreen } from '../screens/LineCountScreen.js';
import { ManagementEmailsScreen } from '../screens/ManagementEmailsScreen.js';
import { MembersScreen } from '../screens/MembersScreen.js';
import { NewBusinessScreen } from '../screens/NewBusinessScreen.js';
import { NoBusinessScreen } from '../screens/NoBusinessScreen.js';
import { PrivacyScreen } from '../screens/PrivacyScreen.js';
import { ProductImportScreen } from '../screens/ProductImportScreen.js';
import { ReviewScreen } from '../screens/ReviewScreen.js';
import { ScannerTestScreen } from '../screens/ScannerTestScreen.js';
import { SendReportScreen } from '../screens/SendReportScreen.js';
import { SignInCodeScreen } from '../screens/SignInCodeScreen.js';
import { SuppliersScreen } from '../screens/SuppliersScreen.js';
import { TaxCodeScreen } from '../screens/TaxCodeScreen.js';
import { WelcomeScreen } from '../screens/WelcomeScreen.js';
import { BayTabs } from './BayTabs.js';

const { Navigator, Group, Screen } = createStackNavigator();

// Each screen draws its own header and scrolls inside its card.
const OWN_FRAME = { headerShown: false, cardStyle: { flex: 1 } };
// Dragging a zoomed page from the edge must not go back.
const NO_SWIPE = { gestureEnabled: false };

/** The screens open to the user at this stage of a shift. The first one listed is where the stage opens. */
export function BayStack() {
    const { stage, isManager } = useShift();

    return (
        <Navigator screenOptions={OWN_FRAME}>
            {stage === 'signed-out' && (
                <Group>
                    <Screen name="SignIn" component={WelcomeScreen} />
                    <Screen name="SignInCode" component={SignInCodeScreen} />
                </Group>
            )}
            {stage === 'no-business' && (
                <Group>
                    <Screen name="NoBusiness" component={NoBusinessScreen} />
                    <Screen name="NewBusiness" component={NewBusinessScreen} />
                    <Screen name="JoinBusiness" component={JoinBusinessScreen} />
                </Group>
            )}
            {stage === 'ready' && (
                <Group>
                    <Screen name="Tabs" component={BayTabs} />
                    <Screen name="InvoicePhotos" component={InvoicePhotosScreen} />
                    <Screen name="TaxCode" component={TaxCodeScreen} />
                    <Screen name="Extraction" component={ExtractionScreen} />
                    <Screen name="InvoicePages" component={InvoicePagesScreen} options={NO_SWIPE} />
                    <Screen name="CheckIn" component={CheckInScreen} />
                    <Screen name="LineCount" component={LineCountScreen} />
                    <Screen name="Review" component={ReviewScreen} />
                    <Screen name="SendReport" component={SendReportScreen} />
                    <Screen name="ScannerTest" component={ScannerTestScreen} />
                </Group>
            )}
            {isManager && (
                <Group>
                    <Screen name="FigureReceipts" component={FigureReceiptsScreen} />
                    <Screen name="ProductImport" component={ProductImportScreen} />
                    <Screen name="BusinessDetails" component={BusinessDetailsScreen} />
                    <Screen name="Members" component={MembersScreen} />
                    <Screen name="Invite" component={InviteScreen} />
                    <Screen name="Suppliers" component={SuppliersScreen} />
                    <Screen name="ManagementEmails" component={ManagementEmailsScreen} />
                </Group>
            )}
            {stage !== 'signed-out' && <Screen name="DeleteMyData" component={DeleteMyDataScreen} />}
            <Screen name="Privacy" component={PrivacyScreen} />
        </Navigator>
    );
}
