import {View} from 'react-native';
import {useCallerName} from '../../../../hooks/useAddressBook';
import {useUsage} from '../../../../hooks/useUsage';
import {describeUsage} from '../../../../utils/usageWords';
import {
  AppText,
  Button,
  ErrorState,
  LoadingState,
  Section,
} from '../../../common';
import {styles} from './style';

function UsageLine({entry}) {
  const {title, detail, change} = describeUsage(
    entry,
    useCallerName(entry.call?.remoteE164),
  );
  return (
    <View accessible style={styles.line}>
      <View style={styles.words}>
        <AppText variant="small" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" tone="muted">
          {detail}
        </AppText>
      </View>
      <AppText
        variant="small"
        weight="semibold"
        tone={entry.type === 'purchase' ? 'highlight' : 'text'}
        style={styles.change}>
        {change}
      </AppText>
    </View>
  );
}

export function UsageList() {
  const {entries, showMore, loadingMore, failed, error, retry} = useUsage();
  return (
    <Section title="Recent usage">
      {!entries &&
        (failed ? (
          <ErrorState error={error} onRetry={retry} />
        ) : (
          <LoadingState />
        ))}
      {entries?.length === 0 && (
        <AppText variant="small" tone="muted" style={styles.line}>
          Your calls and purchases will be listed here.
        </AppText>
      )}
      {entries?.map(entry => (
        <UsageLine key={entry.id} entry={entry} />
      ))}
      {showMore && (
        <Button
          kind="link"
          label="Show earlier usage"
          busy={loadingMore}
          onPress={showMore}
        />
      )}
    </Section>
  );
}
