import { notFound } from '../http/errors.js';
import { ChangeSet } from '../sync/ChangeSet.js';

/**
 * One business's records within one transaction. This is the one place where queries are scoped to a
 * business: features reach business tables only through it.
 */
export class Books {
    #work;

    /** What this transaction changed; it is published to the phones on commit. */
    changes = new ChangeSet();

    constructor(work, businessId) {
        this.#work = work;
        this.businessId = businessId;
    }

    /** A model's queries, confined to this business. */
    table(name) {
        const { businessId } = this;
        const { transaction, models } = this.#work;
        const model = models[name];
        const scoped = (where, options) => ({ ...options, where: { ...where, businessId }, transaction });
        return {
            findAll: (where, options) => model.findAll(scoped(where, options)),
            findOne: (where, options) => model.findOne(scoped(where, options)),
            count: (where) => model.count(scoped(where)),
            create: (values, options) => model.create({ ...values, businessId }, { ...options, transaction }),
            bulkCreate: (rows, options) =>
                model.bulkCreate(
                    rows.map((row) => ({ ...row, businessId })),
                    { returning: false, ...options, transaction },
                ),
            update: async (values, where) =>
                (await model.update(values, scoped(where, { returning: true })))[1] ?? [],
            destroy: (where) => model.destroy(scoped(where)),
        };
    }

    /** Runs SQL that names the business as `$businessId`. */
    sql(text, bind) {
        if (!text.includes('$businessId')) throw new Error('A query on business tables must use $businessId');
        return this.#work.sql(text, { ...bind, businessId: this.businessId });
    }

    /** The Business. With `lock`, other writers wait, so that two phones never make one record twice. */
    async business({ lock = false } = {}) {
        const { transaction, models } = this.#work;
        const business = await models.Business.findByPk(this.businessId, {
            transaction,
            lock: lock && transaction.LOCK.NO_KEY_UPDATE,
        });
        if (!business) throw notFound('business');
        return business;
    }
}
