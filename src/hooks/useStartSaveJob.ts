import { useNavigation } from '@react-navigation/native';
import { useServices } from '@/context/ServicesContext';
import type { StackNavigation } from '@/navigation/routeParams';
import type { SaveRequest } from '@/saveJob/saveJob';

/** Returns a function that starts a job and opens its progress above the current screen. */
export function useStartSaveJob(): (request: SaveRequest) => void {
  const navigation = useNavigation<StackNavigation>();
  const { runner } = useServices();
  return (request) => {
    void runner.startJob(request);
    navigation.navigate('SaveResult');
  };
}
