import { useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import { useFileExport } from '@/hooks/useFileExport';
import type { MapSize } from '@/types/routeMap';
import type { ExportFile } from '@/types/services';

export type CardJobName = 'share' | 'save';

const FAILURE_SENTENCES: Record<CardJobName, string> = {
  share: 'The card couldn’t be shared.',
  save: 'The card couldn’t be saved.',
};

interface CardExport {
  runningJobName: CardJobName | null;
  isPhotoAccessDenied: boolean;
  exportCard: (jobName: CardJobName, fileName: string, sizePx: MapSize) => void;
  cancelExport: () => void;
  dismissDenial: () => void;
}

export function useCardExport(cardRef: RefObject<View | null>): CardExport {
  const { exportFiles, haptics } = useServices();
  const showToast = useShowToast();
  const { runningJobName, runExport, cancelExport } = useFileExport<CardJobName>(showToast);
  const [isPhotoAccessDenied, setIsPhotoAccessDenied] = useState(false);

  const saveFile = async (file: ExportFile): Promise<void> => {
    if ((await exportFiles.saveToPhotos(file)) === 'saved') {
      haptics.playConfirmation();
      showToast('Saved to your photos');
    } else {
      haptics.playError();
      setIsPhotoAccessDenied(true);
    }
  };

  const exportCard = (jobName: CardJobName, fileName: string, sizePx: MapSize): void => {
    void runExport({
      name: jobName,
      createFile: () => exportFiles.capturePngFile(fileName, cardRef, sizePx),
      deliverFile: jobName === 'save' ? saveFile : undefined,
      failureSentence: FAILURE_SENTENCES[jobName],
    });
  };

  const dismissDenial = (): void => setIsPhotoAccessDenied(false);
  return { runningJobName, isPhotoAccessDenied, exportCard, cancelExport, dismissDenial };
}
