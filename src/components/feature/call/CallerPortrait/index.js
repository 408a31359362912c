import {useState} from 'react';
import {View} from 'react-native';
import {Avatar} from '../../../common';
import {styles} from './style';

const LARGEST = 172;
const SMALLEST = 64;

/** Fills the height that the rest of the screen leaves, and gives way when there is none. */
export function CallerPortrait({name}) {
  const [room, setRoom] = useState(0);
  const size = Math.min(LARGEST, room);
  const ring = [styles.ring, {padding: size * 0.075}];
  return (
    <View
      style={styles.room}
      onLayout={({nativeEvent}) => setRoom(nativeEvent.layout.height)}>
      {size >= SMALLEST && (
        <View style={[ring, styles.afloat]}>
          <View style={ring}>
            <Avatar name={name} size={size * 0.7} style={styles.face} />
          </View>
        </View>
      )}
    </View>
  );
}
