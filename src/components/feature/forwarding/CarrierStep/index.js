import {View} from 'react-native';
import {useCarrier} from '../../../../hooks/useCarrier';
import {AppText, Button} from '../../../common';
import {Step} from '../Step';
import {styles} from './style';

export function CarrierStep() {
  const {carrier, codes, choose, editCodes} = useCarrier();
  const verb = carrier ? 'Change' : 'Choose';
  return (
    <Step
      number={1}
      done={Boolean(carrier)}
      title="Choose your carrier"
      detail={carrier?.name ?? 'Each has its own codes.'}
      link={
        <Button
          kind="link"
          label={verb}
          aria-label={`${verb} carrier`}
          onPress={choose}
        />
      }>
      {carrier && (
        <View style={styles.codes}>
          <AppText selectable variant="small" tone="muted" style={styles.words}>
            {codes ? (
              <>
                On&nbsp;<AppText tone="text">{codes.on}</AppText> · Off&nbsp;
                <AppText tone="text">{codes.off}</AppText>
              </>
            ) : (
              'No codes to dial'
            )}
          </AppText>
          <Button
            kind="link"
            label="Edit"
            aria-label="Edit codes"
            onPress={editCodes}
          />
        </View>
      )}
      {carrier?.note && (
        <AppText variant="caption" tone="highlight">
          {carrier.note}
        </AppText>
      )}
    </Step>
  );
}
