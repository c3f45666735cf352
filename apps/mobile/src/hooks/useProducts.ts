import { useQuery } from '@tanstack/react-query';
import { getProductsQuery } from '../api/getProductsQuery';
import { useAppServices } from './useAppServices';

export function useProducts() {
  return useQuery(getProductsQuery(useAppServices().api.shop));
}
