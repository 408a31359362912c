import {useMutation} from '@tanstack/react-query';
import {useCallRefusal} from './useCallRefusal';
import {useServices} from './useServices';

export function useAnswerCall() {
  const {callService} = useServices();
  const explain = useCallRefusal();
  const {mutate, isPending} = useMutation({
    mutationFn: () => callService.answer(),
    onError(refusal) {
      explain(refusal, mutate);
    },
  });
  return {answer: () => mutate(), answering: isPending};
}
