import {markedRuns} from '../../../../utils/archive/wording';
import {AppText} from '../../../common';
import {styles} from './style';

/** A passage with its found words marked. It goes inside an AppText. */
export const MarkedText = ({passage, marks}) =>
  markedRuns({passage, marks}).map(({start, text, marked}) =>
    marked ? (
      <AppText key={start} testID="found" tone="onAccent" style={styles.mark}>
        {text}
      </AppText>
    ) : (
      text
    ),
  );
