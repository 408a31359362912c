import {View} from 'react-native';
import {
  AppText,
  Avatar,
  EmptyState,
  IconButton,
  Page,
  StackHeader,
} from '../../components/common';
import {MiniPlayer} from '../../components/feature/player/MiniPlayer';
import {ArchiveBanner} from '../../components/feature/recordings/ArchiveBanner';
import {ArchiveList} from '../../components/feature/recordings/ArchiveList';
import {ArchiveSearch} from '../../components/feature/recordings/ArchiveSearch';
import {EmptyArchive} from '../../components/feature/recordings/EmptyArchive';
import {SelectionBar} from '../../components/feature/recordings/SelectionBar';
import {useArchiveSearch} from '../../hooks/useArchiveSearch';
import {useNarrow} from '../../hooks/useNarrow';
import {useRecordingGroup} from '../../hooks/useRecordingGroup';
import {useSelection} from '../../hooks/useSelection';
import {useTagMenu} from '../../hooks/useTagMenu';
import {countOf} from '../../utils/archive/wording';
import {styles} from './RecordingGroup.style';

function About({name, count, avatar, numbers = []}) {
  const variant = useNarrow() ? 'heading' : 'title';
  return (
    <View style={styles.about}>
      <Avatar brand size={56} {...avatar} />
      <View style={styles.words}>
        <AppText heading variant={variant} numberOfLines={4}>
          {name}
        </AppText>
        {count !== undefined && (
          <AppText variant="small">{countOf(count, 'recording')}</AppText>
        )}
        {numbers.length > 0 && (
          <AppText variant="caption" tone="muted">
            {numbers.join(' · ')}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function RecordingGroupScreen({navigation, route}) {
  const {search, clear, ...searchBox} = useArchiveSearch();
  const {tag, about, all, ...list} = useRecordingGroup(route.params, search);
  const selection = useSelection();
  const showMenu = useTagMenu({onDeleted: navigation.goBack});

  const header = selection.active ? (
    <SelectionBar selection={selection} all={all} />
  ) : (
    <StackHeader title={about.kind}>
      {tag && (
        <IconButton
          icon="dots-vertical"
          label="Tag options"
          onPress={() => showMenu(tag)}
        />
      )}
    </StackHeader>
  );

  return (
    <Page scroll={false} header={header}>
      <ArchiveList
        {...list}
        selection={selection}
        header={
          <>
            <ArchiveBanner query={list.query} />
            {about.name && <About {...about} />}
            {(search || about.count > 1) && (
              <ArchiveSearch
                {...searchBox}
                query={list.query}
                placeholder="Search these calls"
                withTags={!tag}
              />
            )}
          </>
        }
        empty={
          search ? (
            <EmptyArchive view="search" onClearSearch={clear} />
          ) : (
            <EmptyState
              icon="waveform"
              title="No recordings here"
              message={
                tag && 'Open a recording and tap “Add tag” to put it here.'
              }
            />
          )
        }
      />
      <MiniPlayer floating />
    </Page>
  );
}
