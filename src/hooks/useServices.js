import {useContext} from 'react';
import {ServicesContext} from '../context/ServicesContext';

/** `{callService, billingService, serverUrl}`. With no store, `billingService` is null. */
export const useServices = () => useContext(ServicesContext);
