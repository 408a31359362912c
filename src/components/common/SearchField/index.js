import {Icon} from '../core/Icon';
import {IconButton} from '../core/IconButton';
import {Spinner} from '../core/Spinner';
import {TextField} from '../core/TextField';
import {styles} from './style';

export function SearchField({label, busy, trailing, ...props}) {
  return (
    <TextField
      role="searchbox"
      aria-label={label ?? props.placeholder}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      leading={
        busy ? (
          <Spinner style={styles.lens} />
        ) : (
          <Icon name="magnify" size={22} tone="muted" style={styles.lens} />
        )
      }
      trailing={
        <>
          {props.value ? (
            <IconButton
              icon="close-circle"
              label="Clear search"
              iconSize={20}
              tone="muted"
              onPress={() => props.onChangeText('')}
            />
          ) : null}
          {trailing}
        </>
      }
      {...props}
    />
  );
}
