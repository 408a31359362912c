import {request} from '../client';
import {queryKeys} from '../queryKeys';

export const noticesQuery = {
  queryKey: queryKeys.notices,
  queryFn: async ({signal}) => (await request('listNotices', {signal})).notices,
  meta: {persist: true},
};

export const dismissNotices = ids => request('dismissNotices', {body: {ids}});
