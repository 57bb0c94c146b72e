import {useQuery} from '@tanstack/react-query';
import {useServices} from '../../contexts/ServicesContext';
import type {Product} from '../../model/entitlement/plan';
import {loadProducts} from '../../services/billing/purchasing';
import {DEVICE_QUERY_KEY} from '../queryClient';

export interface ProductCatalog {
  /** Empty while loading, and when the store is unavailable. */
  products: Product[];
  isLoading: boolean;
  reloadProducts: () => void;
}

export function useProducts(): ProductCatalog {
  const services = useServices();
  const {
    data: products = [],
    isFetching,
    refetch,
  } = useQuery({
    queryKey: [DEVICE_QUERY_KEY, 'products'],
    queryFn: () => loadProducts(services),
  });
  return {
    products,
    isLoading: isFetching && products.length === 0,
    reloadProducts: refetch,
  };
}
