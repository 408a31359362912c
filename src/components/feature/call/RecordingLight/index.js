import {View} from 'react-native';
import {useAnnouncement} from '../../../../hooks/useAnnouncement';
import {AppText, Icon} from '../../../common';
import {styles} from './style';

const LIGHTS = {
  on: {label: 'Recording', icon: 'record', tone: 'danger'},
  paused: {label: 'Recording paused', icon: 'pause', tone: 'highlight'},
  failed: {label: 'Not recording', icon: 'alert-circle', tone: 'danger'},
};

/** Says only what the server has confirmed, and nothing while it is out of reach. */
export function RecordingLight({call}) {
  const known = call.phase === 'active' && !call.reconnecting;
  const light = known ? LIGHTS[call.recording] : undefined;
  useAnnouncement(light?.label);
  return (
    <View role="status" style={styles.place}>
      {light && (
        <View style={styles.pill}>
          <Icon name={light.icon} size={16} tone={light.tone} />
          <AppText variant="small" weight="semibold" style={styles.label}>
            {light.label}
          </AppText>
        </View>
      )}
    </View>
  );
}
