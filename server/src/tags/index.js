import {taggingRoutes} from './tagging.js';
import {tagRoutes} from './tags.js';

export const createTags = context => ({
  handlers: {...tagRoutes(context), ...taggingRoutes(context)},
});
