import {View} from 'react-native';
import {AppText, Icon, IconButton, Touchable} from '../../../common';
import {styles} from './style';

/** A turn or a note: a small heading, its text and its menu. */
export function Entry({
  lead,
  tone,
  aside,
  bookmarked,
  text,
  current,
  onPress,
  menuLabel,
  onMenu,
}) {
  return (
    <View style={[styles.entry, current && styles.current]}>
      <Touchable
        aria-current={current || undefined}
        onPress={onPress}
        onLongPress={onMenu}
        style={styles.body}>
        <View style={styles.heading}>
          <AppText
            variant="caption"
            weight="semibold"
            tone={tone}
            numberOfLines={1}
            style={styles.lead}>
            {lead}
          </AppText>
          <AppText variant="caption" tone="muted" style={styles.aside}>
            {aside}
          </AppText>
          {bookmarked && (
            <View role="img" aria-label="Bookmarked">
              <Icon name="bookmark" size={14} tone="accent" />
            </View>
          )}
        </View>
        {text ? <AppText variant="small">{text}</AppText> : null}
      </Touchable>
      <IconButton
        icon="dots-horizontal"
        label={menuLabel}
        size={20}
        iconSize={18}
        tone="muted"
        onPress={onMenu}
        style={styles.menu}
      />
    </View>
  );
}
