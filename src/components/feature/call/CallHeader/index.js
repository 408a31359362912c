import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {secondsInto} from '../../../../hooks/useCallClock';
import {useNotes} from '../../../../hooks/useNotes';
import {IconButton} from '../../../common';
import {RecordingLight} from '../RecordingLight';
import {styles} from './style';

export function CallHeader({call}) {
  const navigation = useNavigation();
  const {writeNote} = useNotes(call.recordingId);
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-down"
        label="Minimize call"
        iconSize={28}
        onPress={() => navigation.goBack()}
      />
      <RecordingLight call={call} />
      <View style={styles.corner}>
        {call.recordingId && (
          <IconButton
            icon="note-edit-outline"
            label="Write a note"
            onPress={() => writeNote({atSec: secondsInto(call)})}
          />
        )}
      </View>
    </View>
  );
}
