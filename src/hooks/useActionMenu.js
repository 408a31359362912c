import {useSheet} from './useSheet';
import {useToast} from './useToast';

/** Offers `{label, icon, run}` actions, leaving out the false ones, and runs the chosen one. */
export function useActionMenu() {
  const openSheet = useSheet();
  const {showError} = useToast();

  return async (title, actions) => {
    const offered = actions.filter(Boolean);
    const chosen = await openSheet('menu', {
      title,
      options: offered.map(({run, ...option}, value) => ({...option, value})),
    });
    try {
      await offered[chosen]?.run();
    } catch (error) {
      showError(error);
    }
  };
}
