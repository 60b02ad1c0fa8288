import { DAY, HOUR, MINUTE } from '../http/rateLimits.js';

const FOR_ADDRESS = 'Too many codes were asked for this address. Use the latest one, or try again {when}.';
const FROM_NETWORK = 'Too many tries came from this network. Try again {when}, or use mobile data.';

export const CODES_PER_ADDRESS = [
    { name: 'codes', points: 5, seconds: 15 * MINUTE, message: FOR_ADDRESS },
    { name: 'codes-daily', points: 20, seconds: DAY, message: FOR_ADDRESS },
];

// A whole shift signs in behind one router, and a mobile network puts many shops behind one address.
export const MAILS_PER_CLIENT = { name: 'client-mails', points: 1000, seconds: HOUR, message: FROM_NETWORK };

export const WRONG_GUESSES_PER_CLIENT = {
    name: 'client-guesses',
    points: 500,
    seconds: HOUR,
    wrongCodes: ['code_wrong', 'invite_unknown'],
    message: FROM_NETWORK,
};
