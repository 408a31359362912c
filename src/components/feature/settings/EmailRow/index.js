import {removeEmail} from '../../../../api/account';
import {useAccountChange} from '../../../../hooks/useAccountChange';
import {useSheet} from '../../../../hooks/useSheet';
import {useToast} from '../../../../hooks/useToast';
import {Row} from '../../../common';

const OPTIONS = [
  {value: 'edit', label: 'Change address', icon: 'pencil-outline'},
  {
    value: 'remove',
    label: 'Remove address',
    icon: 'trash-can-outline',
    danger: true,
  },
];
const title = 'E-mail address';

export function EmailRow({email}) {
  const openSheet = useSheet();
  const {showToast, showError} = useToast();
  const removal = useAccountChange(removeEmail, {onError: showError});

  async function open() {
    const choice = email
      ? await openSheet('menu', {title, message: email, options: OPTIONS})
      : 'edit';
    if (choice === 'remove') {
      removal.mutate();
    } else if (choice === 'edit' && (await openSheet('email', {title}))) {
      showToast('E-mail address verified');
    }
  }

  return (
    <Row
      icon="email-outline"
      title={title}
      detail={email ?? 'Add one to sign in when a text cannot reach you'}
      onPress={open}
    />
  );
}
