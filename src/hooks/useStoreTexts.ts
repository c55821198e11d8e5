import { useServices } from '@/context/ServicesContext';
import { STORE_TEXTS, type StoreTexts } from '@/presentation/store/storeTexts';

export function useStoreTexts(): StoreTexts {
  return STORE_TEXTS[useServices().healthStore.capabilities.platform];
}
