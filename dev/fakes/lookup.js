import {join} from 'node:path';
import {openMexicanPlan} from '../../server/adapters/lookup/index.js';

export const MADE_UP_PLAN = join(import.meta.dirname, 'mexicanPlan.csv');
export const MEXICAN_LANDLINE = '+525555550100';
export const MEXICAN_MOBILE = '+525555550150';

export const createFakeLookup = () => openMexicanPlan({path: MADE_UP_PLAN});
