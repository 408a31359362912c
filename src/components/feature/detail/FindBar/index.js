import {View} from 'react-native';
import {AppText, IconButton, TextField} from '../../../common';
import {styles} from './style';

/** Takes the header's place while words are sought in a transcript. */
export function FindBar({find: {text, setText, count, current, step, close}}) {
  return (
    <View style={styles.bar}>
      <IconButton icon="close" label="Stop finding" onPress={close} />
      <TextField
        role="searchbox"
        aria-label="Find in transcript"
        placeholder="Find words"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        enterKeyHint="next"
        // Browsers know only the older of these two.
        blurOnSubmit={false}
        submitBehavior="submit"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => step(1)}
        trailing={
          <AppText
            role="status"
            variant="caption"
            tone="muted"
            style={styles.count}>
            {text.trim() && (count ? `${current + 1} of ${count}` : 'None')}
          </AppText>
        }
        style={styles.field}
      />
      <IconButton
        icon="chevron-up"
        label="Previous match"
        disabled={count === 0}
        onPress={() => step(-1)}
      />
      <IconButton
        icon="chevron-down"
        label="Next match"
        disabled={count === 0}
        onPress={() => step(1)}
      />
    </View>
  );
}
