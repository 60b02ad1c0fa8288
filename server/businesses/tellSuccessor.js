import { transact } from '../database/transact.js';
import { composeMail } from '../mail/composeMail.js';
import { deliver } from '../mail/deliver.js';

const successorMail = ({ name }) =>
    composeMail({
        subject: `You now manage ${name}`,
        heading: `You now manage ${name}`,
        blocks: [
            { text: 'Its last manager has left, and you take over. Every receipt is still there.' },
            {
                text: 'Under Settings you can now invite colleagues, change roles and choose who gets reports.',
            },
        ],
    });

/** A job: mails the member who has taken over from the last manager. */
export async function tellSuccessor(services, { businessId, memberId }) {
    const letter = await transact(services, async ({ booksOf }) => {
        const books = booksOf(businessId);
        const member = await books.table('Member').findOne({ id: memberId, role: 'manager' });
        return member && [member.email, successorMail(await books.business())];
    });
    if (letter) await deliver(services, ...letter);
}
