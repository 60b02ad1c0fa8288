import { useNavigation } from '@react-navigation/native';
import { useShift } from '../../contexts/ShiftContext.js';
import { useCatalogue } from '../../hooks/useStore.js';
import { IconRow, RowGroup } from '../cards/index.js';

/** What a manager looks after. A receiver sees only which business this is. */
export function BusinessRows() {
    const { profile, isManager } = useShift();
    const { business, members } = profile;
    const suppliers = useCatalogue('suppliers');
    const navigation = useNavigation();
    const open = (route) => () => navigation.navigate(route);
    const vat = `VAT ${business.vatNumber}`;

    if (!isManager) {
        return (
            <RowGroup title="Business">
                <IconRow icon="storefront" label={business.name} detail={vat} />
            </RowGroup>
        );
    }
    return (
        <RowGroup title="Business">
            <IconRow
                icon="storefront"
                label="Business details"
                detail={vat}
                onPress={open('BusinessDetails')}
            />
            <IconRow icon="people" label="Members" value={members.length} onPress={open('Members')} />
            <IconRow icon="person-add" label="Invite a colleague" onPress={open('Invite')} />
            <IconRow
                icon="business"
                label="Suppliers"
                value={suppliers?.length}
                onPress={open('Suppliers')}
            />
            <IconRow
                icon="mail"
                label="Management e-mails"
                value={business.managementEmails.length}
                onPress={open('ManagementEmails')}
            />
            <IconRow
                icon="cloud-upload"
                label="Import products"
                detail="Barcodes from a CSV file"
                onPress={open('ProductImport')}
            />
        </RowGroup>
    );
}
