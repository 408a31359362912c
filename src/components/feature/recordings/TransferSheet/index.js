import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {formatBytes} from '../../../../utils/archive/wording';
import {
  AppText,
  Button,
  InlineError,
  ProgressBar,
  SheetBody,
} from '../../../common';

/**
 * Shows the progress of `run({signal, report})` and closes with its result.
 * Closing the sheet stops it.
 */
export function TransferSheet({title, run, close}) {
  const [progress, setProgress] = useState(null);
  const stopper = useRef(null);
  const {mutate: start, error} = useMutation({
    mutationFn() {
      setProgress(null);
      return run({signal: stopper.current.signal, report: setProgress});
    },
    onSuccess: result => close(result),
  });

  useEffect(() => {
    stopper.current = new AbortController();
    start();
    return () => stopper.current.abort();
  }, [start]);

  return (
    <SheetBody title={title}>
      {error ? (
        <>
          <InlineError message={error.message} />
          <Button label="Try again" onPress={() => start()} />
        </>
      ) : (
        <>
          <ProgressBar
            label={title}
            value={progress ? progress.bytes / progress.of : 0}
          />
          <AppText variant="small" tone="muted">
            {progress
              ? `${formatBytes(progress.bytes)} of ${formatBytes(Math.max(progress.bytes, progress.of))}. Keep Saidso open.`
              : 'Getting ready…'}
          </AppText>
        </>
      )}
      <Button kind="quiet" label="Cancel" onPress={() => close()} />
    </SheetBody>
  );
}
