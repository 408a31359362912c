import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useSheet} from '../../../../hooks/useSheet';
import {countryOf, tidyOwnNumber} from '../../../../utils/ownNumber';
import {AppText, FormText, Icon, Touchable} from '../../../common';
import {styles} from './style';

const COUNTRIES = {
  US: {label: 'United States', example: '(415) 555-0142'},
  CA: {label: 'Canada', example: '(416) 555-0142'},
};

export function NumberField({control, name, onSubmit}) {
  const openSheet = useSheet();
  const [picked, setPicked] = useState({country: 'US', text: ''});
  // Both countries dial +1, so the area code corrects an earlier pick.
  const text = useWatch({control, name});
  const typed = countryOf(text);
  const country =
    typed in COUNTRIES && text !== picked.text ? typed : picked.country;

  async function pick() {
    const chosen = await openSheet('menu', {
      title: 'Country',
      message: 'Saidso works with US and Canadian mobile numbers.',
      options: Object.entries(COUNTRIES).map(([value, {label}]) => ({
        value,
        label,
        selected: value === country,
      })),
    });
    setPicked({country: chosen ?? country, text});
  }

  return (
    <FormText
      control={control}
      name={name}
      label="Mobile number"
      hint="We text you a code that signs you in, or starts your free trial."
      placeholder={COUNTRIES[country].example}
      autoComplete="tel"
      autoFocus
      inputMode="tel"
      submitBehavior="submit"
      format={tidyOwnNumber}
      onSubmitEditing={onSubmit}
      leading={
        <Touchable
          aria-label={`Country: ${COUNTRIES[country].label}, ${country} +1`}
          onPress={pick}
          style={styles.picker}>
          <AppText variant="strong">{country} +1</AppText>
          <Icon name="chevron-down" size={20} tone="muted" />
        </Touchable>
      }
    />
  );
}
