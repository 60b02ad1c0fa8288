/** The mark, on a 64-point square: four bars of a barcode, struck through like a tally of five by a tick. */
export const LOGO = {
    side: 64,
    bars: [
        { x: 12, width: 7 },
        { x: 23.5, width: 4 },
        { x: 32, width: 9 },
        { x: 45.5, width: 5 },
    ].map((bar) => ({ ...bar, y: 10, height: 44, rx: 2 })),
    tick: 'M5.5 33.5 21 44.5 58.5 19',
    tickWidth: 6,
    /** The tick clears a path this wide through the bars. */
    gapWidth: 12,
};
