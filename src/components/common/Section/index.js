import {Children} from 'react';
import {View} from 'react-native';
import {AppText} from '../core/AppText';
import {Card} from '../core/Card';
import {styles} from './style';

export function Section({title, children, style}) {
  return (
    <View style={[styles.section, style]}>
      {title && (
        <AppText heading variant="strong" style={styles.title}>
          {title}
        </AppText>
      )}
      <Card style={styles.rows}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}
