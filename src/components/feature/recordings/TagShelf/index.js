import {useMemo} from 'react';
import {View} from 'react-native';
import {useGoTo} from '../../../../hooks/useGoTo';
import {useRecordings} from '../../../../hooks/useRecordings';
import {ROUTES} from '../../../../navigator/config/routeNames';
import {countOf} from '../../../../utils/archive/wording';
import {AppText, Icon, Touchable} from '../../../common';
import {RecordingRow} from '../RecordingRow';
import {ROW_HEIGHT, styles} from './style';

const SHOWN = 3;

/** A tag with its newest recordings; its heading opens the rest. */
export function TagShelf({tag: {id, name, count}, selection}) {
  const goTo = useGoTo();
  const search = useMemo(() => ({filters: {tagId: id}, limit: SHOWN}), [id]);
  const {recordings, query} = useRecordings(search);
  // Holding the room keeps the list from asking for every tag at once.
  const room = query.isLoading && {
    minHeight: Math.min(count, SHOWN) * ROW_HEIGHT,
  };

  return (
    <View role="group" aria-label={name}>
      <Touchable
        onPress={() => goTo(ROUTES.RecordingGroup, {tagId: id})}
        style={styles.heading}>
        <Icon name="tag-outline" size={18} tone="highlight" />
        <AppText variant="strong" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
        <AppText variant="small" tone="highlight">
          {countOf(count, 'recording')}
        </AppText>
        <Icon name="chevron-right" size={20} tone="highlight" />
      </Touchable>
      <View style={room}>
        {recordings.slice(0, SHOWN).map((recording, place) => (
          <RecordingRow
            key={place}
            dated
            recording={recording}
            selection={selection}
          />
        ))}
      </View>
    </View>
  );
}
