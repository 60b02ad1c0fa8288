import { calendarDate } from '../fields.js';

const HOST = 'ekasa.financnasprava.sk';
const ONLINE = /^[OV]-[\da-f]{32}$/i;
const OFFLINE = /^([\da-f]{8}(?:-[\da-f]{8}){4}):(\d+):(\d{12}):(\d+):(-?\d+(?:[.,]\d+)?)$/i;

/** An eKasa receipt: its id, or the facts that find it when the register was offline. */
export const skEkasa = {
    id: 'sk-ekasa',
    country: 'Slovakia',
    isServiceHost: (host) => host === HOST,
    read({ text }) {
        if (ONLINE.test(text)) return { reference: { host: HOST, receiptId: text } };
        const [, okp, register, time, number, total] = OFFLINE.exec(text) ?? [];
        if (!okp) return null;
        const [year, month, day, ...clock] = time.match(/\d\d/g);
        return {
            invoiceNumber: number,
            invoiceDate: calendarDate(`20${year}`, month, day),
            reference: {
                host: HOST,
                okp,
                cashRegisterCode: register,
                issueDateFormatted: `${day}.${month}.20${year} ${clock.join(':')}`,
                receiptNumber: Number(number),
                totalAmount: Number(total.replace(',', '.')),
            },
        };
    },
};
