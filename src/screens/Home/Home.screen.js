import {useState} from 'react';
import {Page, Segmented} from '../../components/common';
import {TabHeader} from '../../components/common/TabHeader';
import {BalanceWarning} from '../../components/feature/billing/BalanceWarning';
import {Notices} from '../../components/feature/notices/Notices';
import {RecorderToggle} from '../../components/feature/recorder/RecorderToggle';
import {ArchiveBanner} from '../../components/feature/recordings/ArchiveBanner';
import {ArchiveList} from '../../components/feature/recordings/ArchiveList';
import {ArchiveSearch} from '../../components/feature/recordings/ArchiveSearch';
import {EmptyArchive} from '../../components/feature/recordings/EmptyArchive';
import {SelectionBar} from '../../components/feature/recordings/SelectionBar';
import {useArchiveSearch} from '../../hooks/useArchiveSearch';
import {useArchiveView} from '../../hooks/useArchiveView';
import {useSelection} from '../../hooks/useSelection';

const VIEWS = [
  {value: 'recent', label: 'Recent'},
  {value: 'caller', label: 'By caller'},
  {value: 'tag', label: 'By tag'},
];

export function HomeScreen() {
  const [view, setView] = useState('recent');
  const {search, clear, ...searchBox} = useArchiveSearch();
  const {shown, all, ...list} = useArchiveView(view, search);
  const selection = useSelection();

  // All of this scrolls with the list, which leaves a small phone to the rows.
  const top = (
    <>
      <ArchiveBanner query={list.query} />
      {!search && (
        <>
          <RecorderToggle />
          <BalanceWarning />
          <Notices />
        </>
      )}
      <ArchiveSearch {...searchBox} query={list.query} />
      {!search && (
        <Segmented
          label="Browse"
          options={VIEWS}
          value={view}
          onChange={setView}
        />
      )}
    </>
  );

  return (
    <Page
      scroll={false}
      header={
        selection.active ? (
          <SelectionBar selection={selection} all={all} />
        ) : (
          <TabHeader />
        )
      }>
      <ArchiveList
        {...list}
        selection={selection}
        header={top}
        empty={
          <EmptyArchive
            view={search ? 'search' : shown}
            onClearSearch={clear}
          />
        }
      />
    </Page>
  );
}
