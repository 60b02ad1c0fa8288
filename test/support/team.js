/** A client's own Member. */
export async function memberOf(client) {
    const { user, members } = await client.get('/me');
    return members.find(({ userId }) => userId === user.id);
}

/** The roles in a client's business, in the order of joining. */
export const rolesIn = async (client) => (await client.get('/me')).members.map(({ role }) => role);
