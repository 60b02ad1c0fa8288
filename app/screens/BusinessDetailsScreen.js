import { useState } from 'react';
import { ActionButton } from '../components/buttons/index.js';
import { Notice, Page, SlimHeader } from '../components/common/index.js';
import { useToast } from '../components/modals/index.js';
import { BusinessFields } from '../components/onboarding/index.js';
import { useShift } from '../contexts/ShiftContext.js';
import { useAccountChange } from '../hooks/useAccountChange.js';
import { useBusinessForm } from '../hooks/useBusinessForm.js';
import { useCarefulBack } from '../hooks/useCarefulBack.js';
import { editBusiness } from '../services/business.js';
import { differingFields } from '../store/actions/lines.js';

export function BusinessDetailsScreen() {
    const { name, vatNumber, country, timeZone } = useShift().profile.business;
    const [asOpened] = useState({ name, vatNumber, country, timeZone });
    const edit = useAccountChange(editBusiness);
    const toast = useToast();

    const details = useBusinessForm(asOpened, async (fields) => {
        await edit(differingFields(asOpened, fields));
        toast('Business details saved');
        leave();
    });
    const { leave } = useCarefulBack(details.form.formState.isDirty);

    return (
        <Page
            header={<SlimHeader title="Business details" />}
            footer={
                <ActionButton
                    label="Save"
                    icon="checkmark"
                    busy={details.isSaving}
                    onPress={details.submit}
                />
            }
        >
            <BusinessFields {...details} withTimeZone />
            <Notice message="Reports carry this name and VAT number. Their times, and the days in Overview, follow the time zone." />
        </Page>
    );
}
