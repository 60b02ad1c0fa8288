/** A cash-register slip. It names the register, not the seller, and has no number or date. */
export const grTill = {
    id: 'gr-till',
    country: 'Greece',
    read: ({ link }) =>
        link.page === 'www1.aade.gr/tameiakes/myweb/q1.php' && link.parameter('SIG') ? {} : null,
};
