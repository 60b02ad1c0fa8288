/** Greek letters that look like Latin ones are read as those, and told apart later by the rest of their word. */
export const TWINS = { latin: 'ABEZHIKMNOPTYXo', greek: 'ΑΒΕΖΗΙΚΜΝΟΡΤΥΧο' };

/** What the recogniser can see at a step along a strip. The first is "nothing new". */
export const SIGNS = [
    '',
    ...' 0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyzßŁłØø',
    ...'ΓΔΘΛΞΠΣΦΨΩαβγδεζηθικλμνξπρςστυφχψω',
    ...`.,:;-_/|()[]<>=+*%&#@'"!?°€£$`,
];

/** Those that the published recogniser knows well. */
export const PLAIN_SIGNS = SIGNS.filter((sign) => sign <= '~');

/** What a sign can carry: nothing, or an acute, grave, circumflex, tilde, diaeresis, dot, caron, ring, cedilla or ogonek. */
export const ACCENTS = ['', ...'\u0301\u0300\u0302\u0303\u0308\u0307\u030c\u030a\u0327\u0328'];

/** Turns log odds into chances, in place. */
export function toChances(values) {
    let [highest, total] = [-Infinity, 0];
    for (let at = 0; at < values.length; at++) highest = Math.max(highest, values[at]);
    for (let at = 0; at < values.length; at++) total += values[at] = Math.exp(values[at] - highest);
    for (let at = 0; at < values.length; at++) values[at] /= total;
    return values;
}
