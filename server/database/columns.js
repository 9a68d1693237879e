// Shorthands for the column shapes that migrations repeat.
export const key = (column) => column.primaryKey();
export const required = (column) => column.notNull();
export const zero = (column) => column.notNull().defaultTo(0);
export const belongsTo = (table) => (column) => column.notNull().references(`${table}.id`);
export const mayBelongTo = (table) => (column) => column.references(`${table}.id`);
