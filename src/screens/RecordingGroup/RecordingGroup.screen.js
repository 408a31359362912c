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
import {SelectionBar} from '../../components/feature/recordings/SelectionBar';
import {useRecordingGroup} from '../../hooks/useRecordingGroup';
import {useSelection} from '../../hooks/useSelection';
import {useTagMenu} from '../../hooks/useTagMenu';
import {countOf} from '../../utils/archive/wording';
import {styles} from './RecordingGroup.style';

function About({name, count, avatar, numbers = []}) {
  return (
    <View style={styles.about}>
      <Avatar brand size={56} {...avatar} />
      <View style={styles.words}>
        <AppText heading variant="title" numberOfLines={3}>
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
  const {tag, about, all, ...list} = useRecordingGroup(route.params);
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
          </>
        }
        empty={
          <EmptyState
            icon="waveform"
            title="No recordings here"
            message={
              tag && 'Open a recording and tap “Add tag” to put it here.'
            }
          />
        }
      />
      <MiniPlayer floating />
    </Page>
  );
}
