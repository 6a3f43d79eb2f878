import { useDevice } from '../contexts/DeviceContext';
import { useFamily } from '../contexts/FamilyContext';
import { useParentStore } from '../contexts/ParentStoreContext';
import { type Billing, createBilling, standInStore } from '../services/billing';

/** Null where there is no store to buy from. */
export function useBilling(): Billing | null {
  const store = useParentStore();
  const { appStore } = useDevice();
  const port = useFamily().service.standIn ? standInStore(store.api) : appStore;
  return port && createBilling(port, store);
}
