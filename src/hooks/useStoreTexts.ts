import { STORE_TEXTS, type StoreTexts } from '@/constants/storeTexts';
import { useServices } from '@/context/ServicesContext';

export function useStoreTexts(): StoreTexts {
  return STORE_TEXTS[useServices().healthStore.capabilities.platform];
}
