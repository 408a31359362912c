import {View} from 'react-native';
import {useDeleteRecordings} from '../../../../hooks/useDeleteRecordings';
import {useTagPicker} from '../../../../hooks/useTagPicker';
import {useZipExport} from '../../../../hooks/useZipExport';
import {AppText, IconButton} from '../../../common';
import {styles} from './style';

/** Takes the header's place while recordings are being ticked. `all` is given when the whole list is loaded. */
export function SelectionBar({selection, all}) {
  const {recordings, end} = selection;
  const pickTags = useTagPicker();
  const exportZip = useZipExport();
  const confirmDelete = useDeleteRecordings();
  const actions = [
    {icon: 'tag-outline', label: 'Tag selected', run: pickTags},
    {
      icon: 'share-variant-outline',
      label: 'Export selected',
      run: () => exportZip({recordings}),
    },
    {
      icon: 'trash-can-outline',
      label: 'Delete selected',
      tone: 'danger',
      run: confirmDelete,
    },
  ];

  return (
    <View style={styles.bar}>
      <IconButton icon="close" label="Stop selecting" onPress={end} />
      <AppText role="status" variant="strong" style={styles.count}>
        {`${recordings.length} selected`}
      </AppText>
      {all && (
        <IconButton
          icon="check-all"
          label="Select all"
          onPress={() => selection.select(all)}
        />
      )}
      {actions.map(({run, ...button}) => (
        <IconButton
          key={button.icon}
          disabled={recordings.length === 0}
          onPress={async () => (await run(recordings)) && end()}
          {...button}
        />
      ))}
    </View>
  );
}
