import { accountModels } from './accounts.js';
import { catalogueModels } from './catalogue.js';
import { receiptModels } from './receipts.js';
import { reportModels } from './reports.js';

export function defineModels(sequelize) {
    const models = { ...accountModels(), ...catalogueModels(), ...receiptModels(), ...reportModels() };
    for (const [name, columns] of Object.entries(models)) {
        sequelize.define(name, columns, { underscored: true, timestamps: false });
    }
}
