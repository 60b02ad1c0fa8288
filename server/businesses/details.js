import { invalid } from '../http/errors.js';
import { presentBusiness } from './present.js';
import { checkedVatNumber } from './vatNumbers.js';

export async function updateBusiness({ business, books, transaction }, fields) {
    await business.update(fields, { transaction });
    books.changes.profile();
    return presentBusiness(business, 'manager');
}

export function editBusiness(call) {
    const { business, body, prepared: timeZone } = call;
    const { isVatConfirmed, ...fields } = body;
    if ('timeZone' in body) {
        if (!timeZone) throw invalid('That time zone is not known. Choose a city nearby.');
        fields.timeZone = timeZone;
    }
    if ('vatNumber' in body || 'country' in body) {
        fields.vatNumber = checkedVatNumber({ ...business.get(), ...body });
    }
    return updateBusiness(call, fields);
}
