import {z} from 'zod';
import {Refusal} from '#contract';

export const quantityField = z.int().min(1).default(1);

export function demand(condition, message) {
  if (!condition) {
    throw new Refusal('bad_receipt', message);
  }
}
