import {ScrollView, View} from 'react-native';
import {formatNumber} from '#contract';
import {useAddressBook} from '../../../../hooks/useAddressBook';
import {useRename} from '../../../../hooks/useRecordingActions';
import {useTagActions} from '../../../../hooks/useTagActions';
import {useTagPicker} from '../../../../hooks/useTagPicker';
import {useTagsOf} from '../../../../hooks/useTags';
import {formatDayAndClock} from '../../../../utils/archive/dates';
import {kindOf} from '../../../../utils/archive/wording';
import {AppText, Chip, Icon, Touchable} from '../../../common';
import {styles} from './style';

function TagStrip({recording}) {
  const {removeTag} = useTagActions();
  const pickTags = useTagPicker();
  return (
    <View style={styles.line}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.tags}>
        {useTagsOf(recording).map(tag => (
          <Chip
            key={tag.id}
            selected
            label={tag.name}
            onRemove={() => removeTag(tag, [recording])}
            style={styles.tag}
          />
        ))}
      </ScrollView>
      <Chip icon="plus" label="Add tag" onPress={() => pickTags([recording])} />
    </View>
  );
}

export function Summary({recording, announced}) {
  const {title, remoteE164, startedAt, voicemail} = recording;
  const rename = useRename(recording);
  const name = useAddressBook().nameFor(remoteE164);
  const [heading, ...caller] = [title, name, formatNumber(remoteE164)].filter(
    Boolean,
  );
  const facts = [
    voicemail && 'Voicemail',
    formatDayAndClock(startedAt),
    announced && 'Announcement played',
  ];

  return (
    <View>
      <Touchable
        aria-label={`Rename ${heading}`}
        onPress={rename}
        style={styles.title}>
        <AppText variant="title" numberOfLines={2} style={styles.shrinking}>
          {heading}
        </AppText>
        <Icon name="pencil-outline" size={18} tone="muted" />
      </Touchable>
      {caller.length > 0 && (
        <AppText variant="small" numberOfLines={2}>
          {caller.join(' · ')}
        </AppText>
      )}
      <View style={[styles.line, styles.facts]}>
        <Icon name={kindOf(recording).icon} size={14} tone="muted" />
        <AppText variant="caption" tone="muted" style={styles.shrinking}>
          {facts.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <TagStrip recording={recording} />
    </View>
  );
}
