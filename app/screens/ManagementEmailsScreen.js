import { ActionButton, RoundButton } from '../components/buttons/index.js';
import { Card, IconRow, RowGroup } from '../components/cards/index.js';
import { EmptyBay, Page, SlimHeader } from '../components/common/index.js';
import { ADDRESS_INPUT, Field } from '../components/inputs/index.js';
import { useShift } from '../contexts/ShiftContext.js';
import { useManagementEmails } from '../hooks/useManagementEmails.js';
import { useSinglePress } from '../hooks/useSinglePress.js';
import { breakable } from '../utils/people.js';

function AddressRow({ address, onRemove }) {
    const [remove] = useSinglePress(() => onRemove(address));
    return (
        <IconRow
            label={breakable(address)}
            right={<RoundButton icon="trash-outline" label={`Remove ${address}`} onPress={remove} />}
        />
    );
}

export function ManagementEmailsScreen() {
    const { user } = useShift().profile;
    const { addresses, typed, error, type, add, isAdding, remove } = useManagementEmails();
    return (
        <Page
            header={<SlimHeader title="Management e-mails" />}
            footer={<ActionButton label="Add address" icon="add" busy={isAdding} onPress={add} />}
        >
            <Card>
                <Field
                    {...ADDRESS_INPUT}
                    hint="You can paste several at once."
                    value={typed}
                    error={error}
                    onChangeText={type}
                    enterKeyHint="done"
                    onSubmitEditing={add}
                />
            </Card>
            {addresses.length ? (
                <RowGroup
                    title="Filled in on every report"
                    note="The sender can still change the recipients of each report."
                >
                    {addresses.map((address) => (
                        <AddressRow key={address} address={address} onRemove={remove} />
                    ))}
                </RowGroup>
            ) : (
                <EmptyBay
                    picture="invoice"
                    title="Who should hear of shortages?"
                    message="These addresses are filled in on every report, beside the supplier’s."
                    action={{
                        label: 'Use my own address',
                        kind: 'secondary',
                        compact: true,
                        onPress: () => type(user.email),
                    }}
                />
            )}
        </Page>
    );
}
