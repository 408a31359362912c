import {FlashList} from '@shopify/flash-list';
import {useEffect, useMemo, useState} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {useFollowPlayback} from '../../../../hooks/useFollowPlayback';
import {useNotes} from '../../../../hooks/useNotes';
import {useOnline} from '../../../../hooks/useOnline';
import {usePlayStatus} from '../../../../hooks/usePlayer';
import {buildTimeline} from '../../../../utils/archive/timeline';
import {Banner, Segmented} from '../../../common';
import {MiniPlayer} from '../../player/MiniPlayer';
import {PlayerCard} from '../../player/PlayerCard';
import {ArchiveBanner} from '../../recordings/ArchiveBanner';
import {Summary} from '../Summary';
import {PANES} from './panes';
import {styles} from './style';

// With this much of the window left over, the player stays and only the pane scrolls.
const ROOM_TO_PIN = 420;
const USUAL_PLAYER_END = 300;
const CONTROLS_HEIGHT = 70;
const NO_AUDIO = {
  processing: {
    icon: 'timer-sand',
    title: 'Processing.',
    message: 'The audio appears here in a moment.',
  },
  failed: {
    kind: 'danger',
    icon: 'alert-circle-outline',
    title: 'No audio was saved.',
    message: 'The call’s notes and details are kept.',
  },
};
const KEEP_NO_POSITION = {disabled: true};

const idOf = ({id}) => id;
const typeOf = item => (item.paused ? 'pause' : 'entry');

export function DetailBody({recording, detail, transcript, find, openAtSec}) {
  const {height} = useWindowDimensions();
  const [chosenPane, setPaneName] = useState(PANES[0].value);
  const paneName = find.active ? 'transcript' : chosenPane;
  const [playerEnd, setPlayerEnd] = useState(USUAL_PLAYER_END);
  const pinned = find.active || height - playerEnd >= ROOM_TO_PIN;
  const [pastPlayer, setPastPlayer] = useState(false);
  const elsewhere = usePlayStatus(recording.id) === 'idle';
  const online = useOnline();
  const {writeNote} = useNotes(recording.id);

  const timeline = useMemo(
    () => buildTimeline({...detail.data, ...transcript.data}),
    [detail.data, transcript.data],
  );
  const {list, currentId, onLoad} = useFollowPlayback({
    recordingId: recording.id,
    timeline,
    openAtSec,
    shown: paneName === 'transcript' && !find.active,
    free: pinned || pastPlayer,
  });
  const foundAt = timeline.findIndex(({id}) => id === find.turnId);
  useEffect(() => {
    if (foundAt >= 0) {
      list.current.scrollToIndex({index: foundAt, viewPosition: 0.2});
    }
  }, [list, foundAt]);

  const {
    before,
    items = [],
    draw,
    after,
  } = PANES.find(({value}) => value === paneName).build({
    recording,
    detail,
    transcript,
    timeline,
    currentId: find.turnId ?? currentId,
    mark: find.mark,
    online,
    writeNote,
  });

  function showPane(name) {
    if (pinned) {
      list.current.scrollToOffset({offset: 0});
    }
    setPaneName(name);
  }

  const top = (
    <View style={styles.top}>
      <View
        onLayout={({nativeEvent}) => setPlayerEnd(nativeEvent.layout.height)}>
        <ArchiveBanner query={detail} detail="" style={styles.banner} />
        <Summary recording={recording} announced={detail.data?.announced} />
        {recording.sizeBytes > 0 ? (
          <PlayerCard recording={recording} detail={detail.data} />
        ) : (
          <Banner {...(NO_AUDIO[recording.state] ?? NO_AUDIO.failed)} />
        )}
      </View>
      <Segmented
        label="Show"
        options={PANES}
        value={paneName}
        onChange={showPane}
      />
    </View>
  );
  const onCard = !pinned && styles.cardSides;

  return (
    <>
      {pinned && !find.active && <View style={styles.gutter}>{top}</View>}
      <View style={[styles.fill, pinned && styles.gutter]}>
        <View style={pinned ? styles.card : styles.fill}>
          <FlashList
            ref={list}
            data={items}
            keyExtractor={idOf}
            getItemType={typeOf}
            renderItem={({item}) => <View style={onCard}>{draw(item)}</View>}
            maintainVisibleContentPosition={KEEP_NO_POSITION}
            keyboardShouldPersistTaps="handled"
            onLoad={onLoad}
            onScroll={({nativeEvent}) =>
              setPastPlayer(
                !pinned &&
                  nativeEvent.contentOffset.y > playerEnd - CONTROLS_HEIGHT,
              )
            }
            contentContainerStyle={pinned ? undefined : styles.scrolling}
            ListHeaderComponent={
              <>
                {!pinned && top}
                <View style={[styles.start, onCard, !pinned && styles.cardTop]}>
                  {before}
                </View>
              </>
            }
            ListFooterComponent={
              <View style={[styles.end, onCard, !pinned && styles.cardBottom]}>
                {after}
              </View>
            }
          />
        </View>
      </View>
      {(elsewhere || pastPlayer || find.active) && <MiniPlayer floating />}
    </>
  );
}
