import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import type { SystemLinks } from '@/types/services';

/** Returns a function that opens a system screen, and shows a toast when that fails. */
export function useOpenLink(): (linkName: keyof SystemLinks) => void {
  const { links } = useServices();
  const showToast = useShowToast();
  return (linkName) => {
    links[linkName]().catch(() => showToast('That screen didn’t open. Follow the steps instead.'));
  };
}
