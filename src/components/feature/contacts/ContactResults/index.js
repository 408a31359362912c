import {FlashList} from '@shopify/flash-list';
import {useMemo} from 'react';
import {Platform, ScrollView} from 'react-native';
import {useAddressBook} from '../../../../hooks/useAddressBook';
import {usePermission} from '../../../../hooks/usePermission';
import {EmptyState, Section} from '../../../common';
import {ContactCard} from '../ContactCard';
import {ContactsRow} from '../ContactsRow';
import {styles} from './style';

const FROM_THE_TOP = {disabled: true};

function NoResults({query, count}) {
  const {status, ask} = usePermission('contacts');
  if (status === 'denied' || status === 'blocked') {
    return (
      <EmptyState
        icon="account-lock-outline"
        title="Saidso cannot see your contacts"
        message="Allow access to call people by name. Names stay on this phone."
        action={{
          label: status === 'blocked' ? 'Open settings' : 'Allow contacts',
          onPress: ask,
        }}
      />
    );
  }
  if (Platform.OS === 'web' && count === 0) {
    return (
      <Section title="This browser has no contacts yet">
        <ContactsRow />
      </Section>
    );
  }
  return (
    <EmptyState
      icon="account-search-outline"
      title="No contacts found"
      message={`Nobody matches “${query.trim()}”.`}
    />
  );
}

export function ContactResults({query, onChoose}) {
  const {search, count} = useAddressBook();
  const found = useMemo(() => search(query), [search, query]);

  return found.length === 0 ? (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}>
      <NoResults query={query} count={count} />
    </ScrollView>
  ) : (
    <FlashList
      data={found}
      keyExtractor={contact => contact.id}
      renderItem={({item}) => (
        <ContactCard contact={item} onChoose={onChoose} style={styles.card} />
      )}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FROM_THE_TOP}
      contentContainerStyle={styles.list}
    />
  );
}
