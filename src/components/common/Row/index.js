import {View} from 'react-native';
import {AppText} from '../core/AppText';
import {Icon} from '../core/Icon';
import {ToggleTrack} from '../core/ToggleTrack';
import {Touchable} from '../core/Touchable';
import {styles} from './style';

function RowContent({icon, leading, title, detail, danger}) {
  return (
    <>
      {leading}
      {icon && <Icon name={icon} tone={danger ? 'danger' : 'highlight'} />}
      <View style={styles.words}>
        <AppText variant="strong" tone={danger ? 'danger' : 'text'}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="caption" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
    </>
  );
}

/** `trailing` sits beside the pressable part, so it can be a control of its own. */
export function Row({
  icon,
  leading,
  title,
  detail,
  danger,
  trailing,
  endMark = !trailing && <Icon name="chevron-right" tone="muted" />,
  style,
  ...props
}) {
  const content = <RowContent {...{icon, leading, title, detail, danger}} />;
  return (
    <View style={[styles.row, style]}>
      {props.onPress ? (
        <Touchable style={styles.main} {...props}>
          {content}
          {endMark}
        </Touchable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

export function ToggleRow({value, undecided, onChange, ...props}) {
  return (
    <Row
      role="switch"
      aria-label={props.title}
      aria-checked={Boolean(value)}
      accessibilityHint={props.detail}
      endMark={<ToggleTrack value={value} undecided={undecided} />}
      onPress={() => onChange(!value)}
      {...props}
    />
  );
}
