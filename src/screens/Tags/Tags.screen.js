import {Button, EmptyState, Page} from '../../components/common';
import {TabHeader} from '../../components/common/TabHeader';
import {ArchiveBanner} from '../../components/feature/recordings/ArchiveBanner';
import {QueryList} from '../../components/feature/recordings/QueryList';
import {TagRow} from '../../components/feature/tags/TagRow';
import {useTagActions} from '../../hooks/useTagActions';
import {useTags} from '../../hooks/useTags';
import {styles} from './Tags.style';

const renderTag = ({item}) => <TagRow tag={item} />;

export function TagsScreen() {
  const {tags, query} = useTags({refetchOnMount: true});
  const {promptNewTag} = useTagActions();

  return (
    <Page
      scroll={false}
      header={<TabHeader />}
      footer={<Button icon="plus" label="New tag" onPress={promptNewTag} />}>
      <QueryList
        items={tags}
        query={query}
        renderItem={renderTag}
        loadingLabel="Loading tags…"
        header={
          <ArchiveBanner
            query={query}
            detail="Tag edits will sync later."
            style={styles.banner}
          />
        }
        empty={
          <EmptyState
            icon="tag-outline"
            title="No tags yet"
            message="Tags gather the calls of one client, case or story, to find and export together."
          />
        }
      />
    </Page>
  );
}
