import {useFocusEffect} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {reloadPlan} from '../api/billing';
import {useAccount} from './useAccount';

/** Undefined until the account has loaded. */
export const usePlan = () => useAccount().data?.plan;

export function useFreshPlanOnFocus() {
  const queryClient = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      reloadPlan(queryClient);
    }, [queryClient]),
  );
}
