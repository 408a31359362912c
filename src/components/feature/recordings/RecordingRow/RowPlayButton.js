import {useSelector} from 'react-redux';
import {formatDuration} from '#contract';
import {useCallerName} from '../../../../hooks/useAddressBook';
import {useOnline} from '../../../../hooks/useOnline';
import {usePlayStatus} from '../../../../hooks/usePlayer';
import {selectDownloaded} from '../../../../stores/slices/downloads';
import {PlayButton} from '../../player/PlayButton';
import {styles} from './style';

export function RowPlayButton({recording, player: {play, pause}, atSec}) {
  const {id, remoteE164} = recording;
  const name = useCallerName(remoteE164);
  const downloaded = useSelector(state => selectDownloaded(state, id));
  const reachable = useOnline() || downloaded;
  return (
    <PlayButton
      kind="peach"
      size={32}
      iconSize={20}
      status={usePlayStatus(id)}
      of={atSec ? `${name} from ${formatDuration(atSec)}` : name}
      onPlay={() => play(atSec)}
      onPause={pause}
      style={!reachable && styles.unreachable}
    />
  );
}
