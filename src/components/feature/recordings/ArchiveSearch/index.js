import {useWindowDimensions, View} from 'react-native';
import {useSheet} from '../../../../hooks/useSheet';
import {useTags} from '../../../../hooks/useTags';
import {describePeriod, KINDS} from '../../../../utils/archive/filters';
import {Chip, IconButton, SearchField} from '../../../common';
import {styles} from './style';

const WIDE_ENOUGH = 375;

export function ArchiveSearch({
  text,
  setText,
  filters,
  setFilters,
  query,
  placeholder,
  withTags = true,
}) {
  const {width, fontScale} = useWindowDimensions();
  const openSheet = useSheet();
  const tag = useTags().tags.find(({id}) => id === filters.tagId);
  const applied = [
    {
      label: describePeriod(filters),
      icon: 'calendar-blank-outline',
      cleared: {from: '', to: ''},
    },
    {
      label: KINDS[filters.kind]?.label,
      icon: 'phone-outline',
      cleared: {kind: ''},
    },
    {label: tag?.name, icon: 'tag-outline', cleared: {tagId: ''}},
  ].filter(({label}) => label);

  return (
    <View>
      <SearchField
        label="Search recordings"
        placeholder={
          placeholder ??
          (width / fontScale < WIDE_ENOUGH
            ? 'Search recordings'
            : 'Search names, numbers, words')
        }
        busy={query.isPlaceholderData && query.isFetching}
        value={text}
        onChangeText={setText}
        trailing={
          <IconButton
            icon="tune-variant"
            label="Filters"
            iconSize={22}
            tone={applied.length > 0 ? 'accent' : 'muted'}
            onPress={() =>
              openSheet('filters', {
                title: 'Filters',
                filters,
                withTags,
                onApply: setFilters,
              })
            }
          />
        }
      />
      <View style={styles.applied}>
        {applied.map(({cleared, ...chip}) => (
          <Chip
            key={chip.icon}
            selected
            onRemove={() => setFilters({...filters, ...cleared})}
            {...chip}
          />
        ))}
      </View>
    </View>
  );
}
