import { useEffect, useState } from 'react';
import type { BillingProduct } from '../../services/billing';
import type { ServiceResult } from '../../services/serviceResult';
import { fetchProducts } from '../../store/billingActions';
import { useAppContext } from '../hooks/useAppContext';

/** `productsResult` is null while the store is being asked. */
export function useProducts() {
  const context = useAppContext();
  const [productsResult, setProductsResult] = useState<ServiceResult<BillingProduct[]> | null>(null);

  useEffect(() => {
    if (!productsResult) {
      fetchProducts(context).then(setProductsResult);
    }
  }, [context, productsResult]);

  return { productsResult, reloadProducts: () => setProductsResult(null) };
}
