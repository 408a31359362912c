import {View} from 'react-native';
import {useDates} from '../../../../hooks/useClock';
import {AppText, Button} from '../../../common';
import {CallerRow} from '../CallerRow';
import {QueryList} from '../QueryList';
import {RecordingRow} from '../RecordingRow';
import {TagShelf} from '../TagShelf';
import {styles} from './style';

function DayHeading({day, first, selection}) {
  const {formatDay} = useDates();
  return (
    <View style={styles.day}>
      <AppText heading variant="strong" style={styles.dayName}>
        {formatDay(day)}
      </AppText>
      {first && !selection.active && (
        <Button
          kind="link"
          label="Select"
          onPress={() => selection.select([])}
        />
      )}
    </View>
  );
}

// An item is of the first kind whose field it has.
const DRAW = {
  day: ({day}, selection, index) => (
    <DayHeading day={day} first={index === 0} selection={selection} />
  ),
  callId: (recording, selection) => (
    <RecordingRow recording={recording} selection={selection} />
  ),
  numbers: group => <CallerRow group={group} />,
  name: (tag, selection) => <TagShelf tag={tag} selection={selection} />,
};
const typeOf = item => Object.keys(DRAW).find(field => field in item);
const renderItem = ({item, index, extraData: selection}) =>
  DRAW[typeOf(item)](item, selection, index);

/** Day headings, recordings, caller groups and tags, in any mix. */
export function ArchiveList({selection, ...props}) {
  return (
    <QueryList
      extraData={selection}
      getItemType={typeOf}
      renderItem={renderItem}
      loadingLabel="Loading recordings…"
      {...props}
    />
  );
}
