import { formatDay } from '../../utils/dates.js';
import { breakable } from '../../utils/people.js';
import { RowGroup } from '../cards/index.js';
import { ChoiceRow } from '../inputs/index.js';

/** Lets the last manager choose who takes over. `team` comes from `useTeam`. */
export function HeirChoice({ team: { others, heir }, onChoose }) {
    if (!heir) return null;
    return (
        <RowGroup title="You are the last manager. Who takes over?">
            {others.map(({ id, email, joinedAt }) => (
                <ChoiceRow
                    key={id}
                    label={breakable(email)}
                    detail={`Joined on ${formatDay(joinedAt)}`}
                    isChosen={id === heir.id}
                    onPress={() => onChoose(id)}
                />
            ))}
        </RowGroup>
    );
}
