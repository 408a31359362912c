import {createPool} from './pool.js';
import {lineRoutes} from './routes.js';
import {createLineService} from './service.js';

/** The numbers to which carriers forward users' calls. */
export function createLines(context) {
  const service = createLineService(context);
  const {lineOf, assign, retire, routeCall, isRecorderLine} = service;
  return {
    lineOf,
    assign,
    retire,
    routeCall,
    isRecorderLine,
    ...createPool(context, service),
    handlers: lineRoutes(service),
  };
}
