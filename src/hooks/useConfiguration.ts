import {
  matchQuery,
  type Query,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {use} from 'react';
import {ConfigurationContext} from '../contexts/ConfigurationContext';
import {useServices} from '../contexts/ServicesContext';
import type {Configuration} from '../model/settings/configuration';
import {loadConfiguration} from '../services/settings/loadConfiguration';
import {DATABASE_QUERY_KEY} from './queryClient';

const CONFIGURATION_QUERY_KEY = [DATABASE_QUERY_KEY, 'configuration'];

export function isConfigurationQuery(query: Query): boolean {
  return matchQuery({queryKey: CONFIGURATION_QUERY_KEY}, query);
}

/** For the app root, which provides the result to `useConfiguration`. */
export function useConfigurationQuery(): UseQueryResult<Configuration> {
  const services = useServices();
  return useQuery({
    queryKey: CONFIGURATION_QUERY_KEY,
    queryFn: () => loadConfiguration(services),
  });
}

/** Each field keeps its identity until its value changes. */
export function useConfiguration(): Configuration {
  const configuration = use(ConfigurationContext);
  if (configuration === null) {
    throw new Error('useConfiguration was called outside ConfigurationContext');
  }
  return configuration;
}
