import { Keyboard } from 'react-native';
import type { TabProps } from '../../navigation/routes';
import { PoseList } from './PoseList';

export function PosesScreen({ navigation }: TabProps<'Poses'>) {
  return (
    <PoseList
      title="Poses"
      onChoose={(entry) => {
        Keyboard.dismiss();
        navigation.navigate('PoseDetail', { entryId: entry.id });
      }}
    />
  );
}
