import {View} from 'react-native';
import {AppText, Card, Gradient, Icon} from '../../../common';
import {styles} from './style';

/** `link` sits beside the words; `children` go below them. */
export function Step({number, done, title, detail, link, children}) {
  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <View
          accessible
          role="img"
          aria-label={`Step ${number}${done ? ', done' : ''}`}
          style={styles.badge}>
          {done && <Gradient />}
          {done ? (
            <Icon name="check" size={18} tone="onAccent" />
          ) : (
            <AppText
              allowFontScaling={false}
              variant="small"
              weight="semibold"
              tone="highlight">
              {number}
            </AppText>
          )}
        </View>
        <View aria-live="polite" style={styles.words}>
          <AppText heading variant="strong">
            {title}
          </AppText>
          <AppText variant="small" tone="muted">
            {detail}
          </AppText>
        </View>
        {link ? <View style={styles.link}>{link}</View> : null}
      </View>
      {children}
    </Card>
  );
}
