import { useNavigation } from '@react-navigation/native';
import { useShift } from '../../contexts/ShiftContext.js';
import { formatDay } from '../../utils/dates.js';
import { Notice } from '../common/index.js';

/** Reminds the user of an open deletion request, and draws nothing without one. */
export function DeletionNotice() {
    const { deletionRequest } = useShift().profile;
    const navigation = useNavigation();
    if (!deletionRequest) return null;
    return (
        <Notice
            tone="warning"
            icon="hourglass"
            title={`Your data will be deleted on ${formatDay(deletionRequest.dueAt)}`}
            action={{ label: 'See or cancel', onPress: () => navigation.navigate('DeleteMyData') }}
        />
    );
}
