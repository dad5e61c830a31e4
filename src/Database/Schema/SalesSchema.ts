export const SALES_SCHEMA = ``;
