import { array, boolean, number, object, string } from 'yup';

// Building blocks of response schemas. A field is always present unless marked optional.
export const text = string().defined();
export const flag = boolean().defined();
export const decimal = number().defined();
export const integer = decimal.integer();
export const uuid = text.meta({ jsonSchema: { format: 'uuid' } });
export const time = text.meta({ jsonSchema: { format: 'date-time' } });
export const day = text.meta({ jsonSchema: { format: 'date' } });

export const enumOf = values => text.oneOf(values);
export const nullableEnumOf = values =>
  text.oneOf([...values, null]).nullable();
export const objectOf = fields => object(fields).default(undefined).defined();
export const arrayOf = item => array(item).defined();
export const pageOf = item =>
  objectOf({ items: arrayOf(item), nextCursor: text.nullable() });
