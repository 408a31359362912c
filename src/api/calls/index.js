import {request} from '../client';

export const callCheckQuery = e164 => ({
  queryKey: ['callCheck', e164],
  queryFn: ({signal}) => request('checkCall', {body: {e164}, signal}),
  gcTime: 0,
});
