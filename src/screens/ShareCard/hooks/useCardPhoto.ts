import { useEffect, useState } from 'react';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import type { PickedPhoto } from '@/types/services';

interface CardPhoto {
  photo: PickedPhoto | null;
  /** Resolves false when the athlete chose none, which keeps the current one. */
  choosePhoto: () => Promise<boolean>;
  /** Removes a photo that cannot be drawn, and says so. */
  rejectPhoto: () => void;
}

/** Holds the athlete's photo. Its copy is deleted when it is replaced or the screen closes. */
export function useCardPhoto(): CardPhoto {
  const { pickPhoto, haptics } = useServices();
  const showToast = useShowToast();
  const [photo, setPhoto] = useState<PickedPhoto | null>(null);
  const [isPicking, setIsPicking] = useState(false);

  // The next launch deletes a copy that cannot be deleted now.
  useEffect(() => () => void photo?.dispose().catch(() => undefined), [photo]);

  const reportFailure = (): void => {
    haptics.playError();
    showToast('That photo couldn’t be opened. Try another one.');
  };

  const choosePhoto = async (): Promise<boolean> => {
    if (isPicking) return false;
    setIsPicking(true);
    const pickedPhoto = await pickPhoto().catch(reportFailure);
    setIsPicking(false);
    if (pickedPhoto) setPhoto(pickedPhoto);
    return Boolean(pickedPhoto);
  };

  const rejectPhoto = (): void => {
    setPhoto(null);
    reportFailure();
  };

  return { photo, choosePhoto, rejectPhoto };
}
