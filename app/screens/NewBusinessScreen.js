import { useWatch } from 'react-hook-form';
import { ActionButton } from '../components/buttons/index.js';
import { Notice, Page, SlimHeader } from '../components/common/index.js';
import { BusinessFields } from '../components/onboarding/index.js';
import { useAccountChange } from '../hooks/useAccountChange.js';
import { useBusinessForm } from '../hooks/useBusinessForm.js';
import { useCarefulBack } from '../hooks/useCarefulBack.js';
import { useResumePoint } from '../hooks/useResume.js';
import { foundBusiness } from '../services/business.js';
import { placeOfPhone } from '../utils/places.js';

export function NewBusinessScreen({ route }) {
    const found = useAccountChange(foundBusiness);
    const details = useBusinessForm({ name: '', vatNumber: '', ...placeOfPhone(), ...route.params }, found);
    useResumePoint(useWatch({ control: details.form.control }));
    useCarefulBack(details.form.formState.isDirty);

    return (
        <Page
            header={<SlimHeader title="Create a business" />}
            footer={
                <ActionButton
                    label="Create business"
                    icon="checkmark"
                    busy={details.isSaving}
                    onPress={details.submit}
                />
            }
        >
            <BusinessFields {...details} />
            <Notice
                icon="shield-checkmark"
                title="You will be its manager"
                message="You can invite your team and change these details later, in Settings."
            />
        </Page>
    );
}
