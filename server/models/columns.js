import { DataTypes } from 'sequelize';

// Sequelize writes into a column's definition, so each use needs an object of its own.
export const key = (type = DataTypes.UUID) => ({ type, primaryKey: true });

export const ownId = () => ({ ...key(), defaultValue: DataTypes.UUIDV4 });

export const flag = () => ({ type: DataTypes.BOOLEAN, defaultValue: false });

export const texts = () => ({ type: DataTypes.ARRAY(DataTypes.TEXT), defaultValue: [] });

export const revision = () => ({ type: DataTypes.INTEGER, defaultValue: 1 });

/** PostgreSQL hands NUMERIC over as text; the rules and the API take numbers. */
export const quantity = () => ({
    type: DataTypes.DECIMAL,
    get(name) {
        const value = this.getDataValue(name);
        return value == null ? null : Number(value);
    },
});
