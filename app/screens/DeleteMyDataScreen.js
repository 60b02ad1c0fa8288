import { ActionButton } from '../components/buttons/index.js';
import { Notice, Page, SlimHeader } from '../components/common/index.js';
import { Consequences } from '../components/deletion/index.js';
import { StepCard } from '../components/onboarding/index.js';
import { HeirChoice } from '../components/settings/index.js';
import { useShift } from '../contexts/ShiftContext.js';
import { useDeletion } from '../hooks/useDeletion.js';
import { formatDay, formatTime } from '../utils/dates.js';
import { breakable } from '../utils/people.js';
import { countOf } from '../utils/wording.js';

const timing = (days) =>
    days
        ? {
              icon: 'hourglass',
              title: `You get ${countOf(days, 'day')} to change your mind`,
              message: 'We mail you now, and when it is done.',
          }
        : {
              tone: 'warning',
              title: 'This happens at once',
              message: 'It cannot be undone. We write to you when it is done.',
          };

export function DeleteMyDataScreen() {
    const { user, business, deletionGraceDays } = useShift().profile;
    const { request, team, chooseHeir, download, ask, cancel } = useDeletion();

    const footer = (
        <>
            <ActionButton
                label="Download my data"
                icon="download"
                kind="secondary"
                compact
                onPress={download}
            />
            {request ? (
                <ActionButton label="Cancel the deletion" icon="arrow-undo" onPress={cancel} />
            ) : (
                <ActionButton label="Delete my data" icon="trash" kind="danger" onPress={ask} />
            )}
        </>
    );
    // The key brings the page back to its top when the request is made or cancelled.
    return (
        <Page
            key={request?.id}
            header={<SlimHeader title="Delete my data" subtitle={user.email} />}
            footer={footer}
        >
            {request ? (
                <StepCard
                    icon="hourglass"
                    tone="warning"
                    title={`Deletion on ${formatDay(request.dueAt)}`}
                    message={`You can keep working, and cancel, until ${formatTime(request.dueAt)} that day.`}
                >
                    {team.heir && (
                        <Notice
                            icon="shield-checkmark"
                            message={`${breakable(team.heir.email)} will then become the manager.`}
                        />
                    )}
                </StepCard>
            ) : (
                <Notice {...timing(deletionGraceDays)} />
            )}
            <Consequences endedBusiness={team.endsBusiness && business} />
            {!request && <HeirChoice team={team} onChoose={chooseHeir} />}
        </Page>
    );
}
