import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {useUnsavedText} from '../../../../hooks/useSheet';
import {editedCodesSchema} from '../../../../utils/forwardingCodes';
import {Button, FormText, SheetBody} from '../../../common';

export function CarrierCodesSheet({title, codes, lineE164, close, dismiss}) {
  const {control, formState, handleSubmit} = useForm({
    defaultValues: codes ?? {on: '', off: ''},
    resolver: zodResolver(editedCodesSchema(lineE164)),
  });
  useUnsavedText(formState.isDirty);
  const save = handleSubmit(edited => close(edited));
  const input = {
    control,
    inputMode: 'tel',
    autoComplete: 'off',
    onSubmitEditing: save,
  };

  return (
    <SheetBody
      title={title}
      message="Enter the codes that your carrier gives for forwarding all calls.">
      <FormText name="on" label="Code to turn on" {...input} />
      <FormText name="off" label="Code to turn off" {...input} />
      <Button label="Save codes" onPress={save} />
      <Button kind="quiet" label="Cancel" onPress={dismiss} />
    </SheetBody>
  );
}
