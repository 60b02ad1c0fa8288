const ignoring = (ignore) => ({
    icon: 'eye-off',
    tone: 'neutral',
    label: 'Ignore',
    detail: 'Count nothing',
    onPress: ignore,
});

/** The questions with which the Unknown code sheet opens. Each takes what `useTeaching` gives. */
export const firstSteps = {
    options: ({ code, likely, product, go, addExtra, ignore }) => ({
        title: 'Unknown code',
        subtitle: code,
        choices: [
            {
                icon: 'barcode',
                label: 'Match to a line',
                detail: 'It is the barcode of a single item',
                onPress: () => go('unitLine'),
            },
            {
                icon: 'cube',
                tone: 'warning',
                label: 'Link as a box',
                detail:
                    likely && code.length === 14
                        ? `Likely a case of ${likely.description}`
                        : 'It holds several pieces',
                onPress: () => go('boxLine'),
            },
            {
                icon: 'add-circle',
                tone: 'extra',
                label: 'Record as extra',
                detail: product ? `Known as ${product.description}` : 'It is not on the invoice',
                onPress: addExtra,
            },
            ignoring(ignore),
        ],
    }),

    strayBox: ({ boxLink, pieces, product, go, addExtra, ignore }) => ({
        title: 'This box is not on the invoice',
        subtitle: `${boxLink.piecesPerBox} × ${product?.description ?? 'an unnamed product'}`,
        choices: [
            {
                icon: 'add-circle',
                tone: 'extra',
                label: 'Add as an extra line',
                detail: `Count ${pieces} that were not invoiced`,
                onPress: addExtra,
            },
            {
                icon: 'cube',
                tone: 'warning',
                label: 'Link it to a line',
                detail: 'It holds something that is invoiced',
                onPress: () => go('boxLine'),
            },
            ignoring(ignore),
        ],
    }),

    pieceOrCase: ({ likely, teach, linkBox, ignore }) => ({
        title: 'One piece, or a case?',
        subtitle: likely.description,
        choices: [
            { icon: 'barcode', label: 'One piece', detail: 'Each scan adds 1', onPress: () => teach(likely) },
            {
                icon: 'cube',
                tone: 'warning',
                label: `A case of ${likely.packSize}`,
                detail: `Each scan adds ${likely.packSize}`,
                onPress: () => linkBox(likely, likely.packSize),
            },
            ignoring(ignore),
        ],
    }),
};
