import {useQuery} from '@tanstack/react-query';
import {accountQuery} from '../api/account';

/** The query of `{user, recorderLine, plan}`. */
export const useAccount = () => useQuery(accountQuery);
