import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {View} from 'react-native';
import {useTags} from '../../../../hooks/useTags';
import {
  filtersForm,
  KINDS,
  NO_FILTERS,
  recentPeriods,
} from '../../../../utils/archive/filters';
import {AppText, Button, FormText, SheetBody} from '../../../common';
import {ChipChoices} from '../ChipChoices';
import {styles} from './style';

const MOST_TAGS = 30;

const Group = ({label, choices}) => (
  <View>
    <AppText heading variant="small" weight="medium" tone="muted">
      {label}
    </AppText>
    <ChipChoices label={label} choices={choices} />
  </View>
);

const DayField = props => (
  <FormText
    placeholder="YYYY-MM-DD"
    autoComplete="off"
    keyboardType="numbers-and-punctuation"
    style={styles.day}
    {...props}
  />
);

export function FiltersSheet({title, filters, withTags, onApply, close}) {
  const {control, handleSubmit, setValue, watch} = useForm({
    defaultValues: filters,
    resolver: zodResolver(filtersForm),
  });
  const periods = recentPeriods();
  const [typingDates, setTypingDates] = useState(
    Boolean(
      filters.to ||
      (filters.from && periods.every(({from}) => from !== filters.from)),
    ),
  );
  const mostUsedTags = useTags()
    .tags.filter(({count}) => count > 0)
    .sort((a, b) => b.count - a.count)
    .slice(0, MOST_TAGS);

  function choice(field, value, label) {
    const checked = watch(field) === value;
    return {
      label,
      checked,
      onPress: () => setValue(field, checked ? '' : value),
    };
  }

  function period({label, from = '', typed = false}) {
    const checked = typed
      ? typingDates
      : !typingDates && watch('from') === from;
    function onPress() {
      setTypingDates(typed && !checked);
      setValue('from', checked ? '' : from);
      setValue('to', '');
    }
    return {label, checked, onPress};
  }

  function apply(chosen) {
    onApply(chosen);
    close();
  }

  return (
    <SheetBody title={title}>
      <Group
        label="Date"
        choices={[...periods, {label: 'Other dates', typed: true}].map(period)}
      />
      {typingDates && (
        <View style={styles.days}>
          <DayField control={control} name="from" label="First day" />
          <DayField control={control} name="to" label="Last day" />
        </View>
      )}
      <Group
        label="Call"
        choices={Object.entries(KINDS).map(([kind, {label}]) =>
          choice('kind', kind, label),
        )}
      />
      {withTags && mostUsedTags.length > 0 && (
        <Group
          label="Tag"
          choices={mostUsedTags.map(({id, name}) => choice('tagId', id, name))}
        />
      )}
      <Button label="Show recordings" onPress={() => handleSubmit(apply)()} />
      <Button
        kind="quiet"
        label="Clear filters"
        onPress={() => apply(NO_FILTERS)}
      />
    </SheetBody>
  );
}
