import {EmptyState, Page} from '../../components/common';

export function CrashScreen({resetErrorBoundary}) {
  return (
    <Page>
      <EmptyState
        icon="alert-circle-outline"
        title="Saidso ran into a problem"
        message="Your recordings are safe on the server."
        action={{label: 'Try again', onPress: () => resetErrorBoundary()}}
      />
    </Page>
  );
}
