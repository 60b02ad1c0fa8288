/** The mark, on a 64-point square: four bars of a barcode, struck through like a tally of five. */
export const LOGO = {
    side: 64,
    bars: [
        { x: 11.5, width: 8 },
        { x: 24, width: 4.5 },
        { x: 33, width: 9.5 },
        { x: 47, width: 5.5 },
    ].map((bar) => ({ ...bar, y: 9, height: 46, rx: 2.25 })),
    strike: 'M5 42.5 59 21.5',
    strikeWidth: 5.5,
    /** The strike clears a path this wide through the bars. */
    gapWidth: 10.5,
};
