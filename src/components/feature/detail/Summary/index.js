import {View} from 'react-native';
import {formatNumber} from '#contract';
import {useAddressBook} from '../../../../hooks/useAddressBook';
import {useDates} from '../../../../hooks/useClock';
import {useRename} from '../../../../hooks/useRecordingActions';
import {useTagActions} from '../../../../hooks/useTagActions';
import {useTagPicker} from '../../../../hooks/useTagPicker';
import {useTagsOf} from '../../../../hooks/useTags';
import {kindOf} from '../../../../utils/archive/wording';
import {AppText, Chip, Icon, Touchable} from '../../../common';
import {styles} from './style';

function TagStrip({recording}) {
  const {removeTag} = useTagActions();
  const pickTags = useTagPicker();
  return (
    <View style={styles.tags}>
      {useTagsOf(recording).map(tag => (
        <Chip
          key={tag.id}
          selected
          label={tag.name}
          onRemove={() => removeTag(tag, [recording])}
        />
      ))}
      <Chip icon="plus" label="Add tag" onPress={() => pickTags([recording])} />
    </View>
  );
}

export function Summary({recording, announced}) {
  const {title, remoteE164, startedAt, voicemail} = recording;
  const {formatDayAndClock} = useDates();
  const rename = useRename(recording);
  const name = useAddressBook().nameFor(remoteE164);
  const number = formatNumber(remoteE164);
  const heading = title || name || number;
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
      <View style={styles.line}>
        {title && name ? (
          <>
            <AppText variant="small" numberOfLines={1} style={styles.shrinking}>
              {name}
            </AppText>
            <AppText variant="small">·</AppText>
          </>
        ) : null}
        {heading !== number && (
          <AppText variant="small" style={styles.whole}>
            {number}
          </AppText>
        )}
      </View>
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
